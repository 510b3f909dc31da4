import { formatDose, formatLevelChange, formatLevelSpan } from '@evenstep/core';
import { router, useIsFocused, useLocalSearchParams } from 'expo-router';
import { useEffect, type ReactNode } from 'react';
import { AppText, Banner, Button, Caption, Card, Column } from '../../design/index.ts';
import { goBack, StackScreen } from '../navigation/index.ts';
import { useQuery } from '../session/index.ts';
import { useToday } from '../time/index.ts';
import { dosePeriodsQuery } from './medicationQueries.ts';
import { PeriodComparisonCard } from './PeriodComparisonCard.tsx';
import { PeriodSymptomsCard } from './PeriodSymptomsCard.tsx';

export function DosePeriodScreen(): ReactNode {
  const today = useToday();
  const { id } = useLocalSearchParams<{ id: string }>();
  const { periods } = useQuery(dosePeriodsQuery, today);
  const index = periods.findIndex(({ level }) => level.id === id);
  const period = periods[index];
  const previousPeriod = periods[index + 1];

  // A level's id derives from its date, so moving the level also removes `id`.
  const shouldClose = useIsFocused() && !period;
  useEffect(() => {
    if (shouldClose) goBack();
  }, [shouldClose]);
  if (!period) return <StackScreen title="Dose level" />;

  const { level, medicationName, startDate, endDate } = period;
  return (
    <StackScreen
      title="Dose level"
      trailing={
        <Button
          variant="text"
          label="Edit"
          accessibilityLabel="Edit dose level"
          onPress={() => router.navigate({ pathname: '/treatment/dose', params: { id } })}
        />
      }
    >
      <Card>
        <Column gap="xs">
          <AppText variant="display">
            {formatDose(level.amountMg)} <AppText color="mutedText">{medicationName}</AppText>
          </AppText>
          <AppText>{formatLevelSpan(period, today)}</AppText>
          <Caption>{formatLevelChange(period, previousPeriod)}</Caption>
        </Column>
        {level.note ? <AppText color="mutedText">“{level.note}”</AppText> : null}
      </Card>
      {endDate === null ? (
        <Banner
          tone="info"
          message="Once this level starts, its doses, weight change and side effects appear here."
        />
      ) : (
        <>
          <PeriodComparisonCard period={period} previousPeriod={previousPeriod} />
          <PeriodSymptomsCard startDate={startDate} endDate={endDate} />
        </>
      )}
    </StackScreen>
  );
}
