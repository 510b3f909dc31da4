import { formatRelativeDays, getLocalDate, getSymptomLabel } from '@evenstep/core';
import type { ReactNode } from 'react';
import { AppText, Caption, Column } from '../../design/index.ts';
import { useQuery } from '../session/index.ts';
import { useToday } from '../time/index.ts';
import { SymptomListCard } from './SymptomListCard.tsx';
import { latestSymptomsQuery, symptomsOfDateQuery } from './symptomQueries.ts';

function LastSymptomSummary(): ReactNode {
  const today = useToday();
  const [symptom] = useQuery(latestSymptomsQuery, 1);
  if (!symptom)
    return <AppText color="mutedText">Feeling unwell? Note it here for your next visit.</AppText>;

  const date = getLocalDate(symptom.occurredAt, symptom.utcOffsetMinutes);
  return (
    <Column accessible gap="none">
      <AppText>None logged today</AppText>
      <Caption>{`Last: ${getSymptomLabel(symptom)}, ${formatRelativeDays(date, today)}`}</Caption>
    </Column>
  );
}

export function SymptomTodayCard(): ReactNode {
  const symptoms = useQuery(symptomsOfDateQuery, useToday());
  return (
    <SymptomListCard symptoms={symptoms}>
      {symptoms.length === 0 && <LastSymptomSummary />}
    </SymptomListCard>
  );
}
