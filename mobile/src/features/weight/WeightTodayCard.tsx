import { formatRelativeDays, formatWeight, formatWeightProgress } from '@evenstep/core';
import Plus from 'lucide-react-native/icons/plus';
import Scale from 'lucide-react-native/icons/scale';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import {
  AppText,
  Caption,
  Card,
  CardHeader,
  Column,
  Touchable,
  useColors,
} from '../../design/index.ts';
import { useProfile, useQuery } from '../session/index.ts';
import { useToday } from '../time/index.ts';
import { openWeightSheet } from './openWeightSheet.ts';
import { WeightHeadline } from './WeightHeadline.tsx';
import { weightProgressQuery } from './weightQueries.ts';

const FIRST_ENTRY_PROMPT = 'Add your first weight';

export function WeightTodayCard(): ReactNode {
  const colors = useColors();
  const today = useToday();
  const { unitSystem } = useProfile();
  const progress = useQuery(weightProgressQuery);
  const { latest } = progress;
  const detail =
    latest &&
    (formatWeightProgress(progress, unitSystem) ??
      `Weighed ${formatRelativeDays(latest.date, today)}`);
  const label = latest
    ? `Weight, ${formatWeight(latest.weightKg, unitSystem)}, ${detail}. Add weight`
    : FIRST_ENTRY_PROMPT;

  return (
    <Touchable label={label} onPress={() => openWeightSheet()} style={styles.fill}>
      <Card style={styles.fill}>
        <CardHeader
          title="Weight"
          Icon={Scale}
          trailing={<Plus size={18} color={colors.primary} />}
        />
        {latest ? (
          <Column gap="xs" justify="space-between" style={styles.fill}>
            <WeightHeadline variant="title" weightKg={latest.weightKg} unitSystem={unitSystem} />
            <Caption>{detail}</Caption>
          </Column>
        ) : (
          <AppText color="mutedText">{FIRST_ENTRY_PROMPT}</AppText>
        )}
      </Card>
    </Touchable>
  );
}

const styles = StyleSheet.create({ fill: { flexGrow: 1 } });
