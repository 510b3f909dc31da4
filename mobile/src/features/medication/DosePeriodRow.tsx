import { formatDose, formatLevelSpan, listPeriodFigures, type PeriodFigure } from '@evenstep/core';
import { router } from 'expo-router';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';
import {
  AppText,
  Caption,
  Column,
  Row,
  SPACING,
  Touchable,
  useColors,
} from '../../design/index.ts';
import { useProfile } from '../session/index.ts';
import { useToday } from '../time/index.ts';
import type { NamedDosePeriod } from './medicationQueries.ts';

// Fixed, so that the figures form columns across the rows.
const FIGURE_WIDTHS = [84, 88, 74];

interface DosePeriodRowProps {
  period: NamedDosePeriod;
  showsMedication: boolean;
}

export function DosePeriodRow({ period, showsMedication }: DosePeriodRowProps): ReactNode {
  const colors = useColors();
  const figures = listPeriodFigures(period, useProfile().unitSystem);
  const columnWidths = figures.length === 1 ? FIGURE_WIDTHS.slice(0, 1) : FIGURE_WIDTHS;
  const dates = formatLevelSpan(period, useToday());
  const dose = formatDose(period.level.amountMg);
  const title =
    showsMedication && period.medicationName ? `${dose} ${period.medicationName}` : dose;

  return (
    <Touchable
      label={[title, dates, ...figures.map(({ value, label }) => `${value} ${label}`)].join(', ')}
      onPress={() =>
        router.navigate({ pathname: '/treatment/period', params: { id: period.level.id } })
      }
      style={styles.row}
    >
      <Row>
        <Row grow wrap gap="none" align="baseline">
          <AppText
            variant="heading"
            style={styles.title}
            color={period.status === 'planned' ? 'mutedText' : 'text'}
          >
            {title}
          </AppText>
          <Caption style={showsMedication && styles.fullWidth}>{dates}</Caption>
        </Row>
        <ChevronRight size={18} color={colors.mutedText} />
      </Row>
      {figures.length > 0 && (
        <Row wrap align="flex-start" gap="xs">
          {columnWidths.map((width, index) => (
            <FigureColumn key={index} figure={figures[index]} width={width} />
          ))}
        </Row>
      )}
    </Touchable>
  );
}

function FigureColumn({ figure, width }: { figure?: PeriodFigure; width: number }): ReactNode {
  const { fontScale } = useWindowDimensions();
  return (
    <Column gap="none" style={{ flexGrow: 1, flexBasis: width * fontScale }}>
      <AppText variant="bodyStrong" style={styles.value}>
        {figure?.value}
      </AppText>
      <Caption>{figure?.label}</Caption>
    </Column>
  );
}

const styles = StyleSheet.create({
  row: { paddingVertical: SPACING.sm + SPACING.xs, gap: SPACING.xs },
  title: { marginRight: SPACING.sm },
  fullWidth: { width: '100%' },
  value: { fontSize: 15 },
});
