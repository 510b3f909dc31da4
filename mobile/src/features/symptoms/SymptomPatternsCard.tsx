import type { ChartRangePreset } from '@evenstep/core';
import ChartColumn from 'lucide-react-native/icons/chart-column';
import { useState, type ReactNode } from 'react';
import { AppText, Button, Card, CardHeader, Column, Divider } from '../../design/index.ts';
import { ChartRangeSelector } from '../charts/index.ts';
import { useQuery } from '../session/index.ts';
import { useToday } from '../time/index.ts';
import { DaysSinceDoseChart } from './DaysSinceDoseChart.tsx';
import { SymptomFrequencyRow } from './SymptomFrequencyRow.tsx';
import { latestSymptomsQuery, symptomPatternsQuery } from './symptomQueries.ts';

const COLLAPSED_ROW_COUNT = 6;

export function SymptomPatternsCard(): ReactNode {
  const [preset, setPreset] = useState<ChartRangePreset>('threeMonths');
  const [selectedKey, setSelectedKey] = useState<string | null>(null);
  const [rowLimit, setRowLimit] = useState(COLLAPSED_ROW_COUNT);
  const { summaries, byDaysSinceDose } = useQuery(symptomPatternsQuery, preset, useToday());
  if (useQuery(latestSymptomsQuery, 1).length === 0) return null;

  const [mostFrequent] = summaries;
  const selected = summaries.find(({ key }) => key === selectedKey);
  return (
    <Card>
      <CardHeader
        title="Patterns"
        Icon={ChartColumn}
        trailing={<ChartRangeSelector value={preset} onChange={setPreset} />}
      />
      {mostFrequent ? (
        <>
          <Column gap="none">
            {summaries.slice(0, rowLimit).map((summary) => (
              <SymptomFrequencyRow
                key={summary.key}
                summary={summary}
                maxEntryCount={mostFrequent.entryCount}
                isSelected={summary === selected}
                onPress={() => setSelectedKey(summary === selected ? null : summary.key)}
              />
            ))}
            {summaries.length > rowLimit && (
              <Button
                variant="text"
                label={`Show ${summaries.length - rowLimit} more`}
                onPress={() => setRowLimit(Infinity)}
              />
            )}
          </Column>
          <Divider />
          <DaysSinceDoseChart
            symptomLabel={selected?.label}
            buckets={selected?.byDaysSinceDose ?? byDaysSinceDose}
          />
        </>
      ) : (
        <AppText color="mutedText">No side effects logged in this period.</AppText>
      )}
    </Card>
  );
}
