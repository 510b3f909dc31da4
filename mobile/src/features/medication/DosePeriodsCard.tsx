import { router } from 'expo-router';
import List from 'lucide-react-native/icons/list';
import type { ReactNode } from 'react';
import { Button, Card, CardHeader, DividedList, SPACING } from '../../design/index.ts';
import { useQuery } from '../session/index.ts';
import { useToday } from '../time/index.ts';
import { DosePeriodRow } from './DosePeriodRow.tsx';
import { dosePeriodsQuery } from './medicationQueries.ts';

const VISIBLE_STARTED_PERIOD_COUNT = 4;

export function DosePeriodsCard(): ReactNode {
  const { periods, hasSwitch } = useQuery(dosePeriodsQuery, useToday());
  const plannedCount = periods.filter(({ status }) => status === 'planned').length;
  const visiblePeriods = periods.slice(0, plannedCount + VISIBLE_STARTED_PERIOD_COUNT);
  return (
    <Card style={{ gap: SPACING.xs, paddingBottom: SPACING.sm }}>
      <CardHeader title="Each dose level" Icon={List} />
      <DividedList>
        {visiblePeriods.map((period) => (
          <DosePeriodRow key={period.level.id} period={period} showsMedication={hasSwitch} />
        ))}
      </DividedList>
      {periods.length > visiblePeriods.length ? (
        <Button
          variant="text"
          label={`See all ${periods.length} levels`}
          onPress={() => router.navigate('/treatment/levels')}
        />
      ) : (
        <Button
          variant="text"
          label="I started earlier"
          onPress={() => router.navigate('/started-earlier')}
        />
      )}
    </Card>
  );
}
