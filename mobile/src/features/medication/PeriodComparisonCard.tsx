import {
  comparePeriods,
  formatDose,
  formatShortDate,
  formatWeight,
  type DatedWeight,
} from '@evenstep/core';
import ChartColumn from 'lucide-react-native/icons/chart-column';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import {
  AppText,
  Caption,
  Card,
  CardHeader,
  Column,
  DividedList,
  Row,
  SPACING,
} from '../../design/index.ts';
import { useProfile } from '../session/index.ts';
import { useToday } from '../time/index.ts';
import type { NamedDosePeriod } from './medicationQueries.ts';

const COLUMN_TITLES = ['This level', 'Previous'];

interface PeriodComparisonCardProps {
  period: NamedDosePeriod;
  previousPeriod: NamedDosePeriod | undefined;
}

export function PeriodComparisonCard({
  period,
  previousPeriod,
}: PeriodComparisonCardProps): ReactNode {
  const today = useToday();
  const { unitSystem } = useProfile();
  const { weightChange } = period;
  const periods = previousPeriod ? [period, previousPeriod] : [period];
  const formatEntry = ({ weightKg, date }: DatedWeight): string =>
    `${formatWeight(weightKg, unitSystem)} on ${formatShortDate(date, today)}`;

  return (
    <Card style={{ gap: SPACING.sm }}>
      <CardHeader title="How it went" Icon={ChartColumn} />
      <DividedList>
        {previousPeriod && (
          <Row align="flex-start" style={styles.row}>
            <Column grow />
            {periods.map(({ level, medicationName }, index) => (
              <Column key={level.id} accessible grow gap="none">
                <Caption align="right">{COLUMN_TITLES[index]}</Caption>
                <AppText
                  variant="heading"
                  align="right"
                  color={index === 0 ? 'primary' : 'mutedText'}
                >
                  {formatDose(level.amountMg)}
                </AppText>
                {period.change === 'switch' && <Caption align="right">{medicationName}</Caption>}
              </Column>
            ))}
          </Row>
        )}
        {comparePeriods(periods, unitSystem).map(({ label, values }) => (
          <Row
            key={label}
            accessible
            aria-label={`${label}: ${values.join(', previously ')}`}
            style={styles.row}
          >
            <Caption style={{ flex: 1 }}>{label}</Caption>
            {values.map((value, index) => (
              <AppText
                key={COLUMN_TITLES[index]}
                variant={index === 0 ? 'bodyStrong' : 'body'}
                color={index === 0 ? 'text' : 'mutedText'}
                align="right"
                style={styles.value}
              >
                {value}
              </AppText>
            ))}
          </Row>
        ))}
      </DividedList>
      <Caption>
        {weightChange
          ? `From ${formatEntry(weightChange.startEntry)} to ${formatEntry(weightChange.endEntry)}.`
          : 'A weight change needs two weigh-ins at least a week apart.'}
      </Caption>
    </Card>
  );
}

const styles = StyleSheet.create({
  row: { minHeight: 44, paddingVertical: SPACING.sm },
  value: { flex: 1, fontSize: 15, lineHeight: 20 },
});
