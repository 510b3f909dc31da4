import { formatCount, getSeverityLabel, type DateRange } from '@evenstep/core';
import Activity from 'lucide-react-native/icons/activity';
import type { ReactNode } from 'react';
import { AppText, Card, CardHeader, DividedList, ListRow } from '../../design/index.ts';
import { useQuery } from '../session/index.ts';
import { periodSymptomsQuery } from './medicationQueries.ts';

export function PeriodSymptomsCard({ startDate, endDate }: DateRange): ReactNode {
  const summaries = useQuery(periodSymptomsQuery, startDate, endDate);
  return (
    <Card>
      <CardHeader title="Side effects" Icon={Activity} />
      {summaries.length === 0 ? (
        <AppText color="mutedText">None logged on this level.</AppText>
      ) : (
        <DividedList>
          {summaries.map(({ key, label, dayCount, worstSeverity }) => (
            <ListRow
              key={key}
              title={label}
              subtitle={`At worst: ${getSeverityLabel(worstSeverity).toLowerCase()}`}
              value={formatCount(dayCount, 'day')}
            />
          ))}
        </DividedList>
      )}
    </Card>
  );
}
