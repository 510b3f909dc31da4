import { router } from 'expo-router';
import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import type { ReactNode } from 'react';
import { AppText, Button, Card, CardHeader, DividedList } from '../../design/index.ts';
import { useQuery } from '../session/index.ts';
import { useToday } from '../time/index.ts';
import { DoseHistoryRow, getEntryKey } from './DoseHistoryRow.tsx';
import { doseHistoryQuery } from './doseQueries.ts';
import { openDoseSheet } from './openDoseSheet.ts';

const VISIBLE_ENTRY_COUNT = 4;

export function RecentDosesCard(): ReactNode {
  const { entries, medications } = useQuery(doseHistoryQuery, useToday());
  return (
    <Card>
      <CardHeader
        title="Dose history"
        Icon={CalendarCheck}
        trailing={
          <Button
            variant="text"
            label="Add"
            accessibilityLabel="Add a dose"
            onPress={openDoseSheet}
          />
        }
      />
      {entries.length === 0 ? (
        <AppText color="mutedText">
          No doses yet. Log one on Today, or add an earlier one here.
        </AppText>
      ) : (
        <DividedList>
          {entries.slice(0, VISIBLE_ENTRY_COUNT).map((entry) => (
            <DoseHistoryRow key={getEntryKey(entry)} entry={entry} medications={medications} />
          ))}
        </DividedList>
      )}
      {entries.length > VISIBLE_ENTRY_COUNT && (
        <Button
          variant="text"
          label="See all doses"
          onPress={() => router.navigate('/dose-history')}
        />
      )}
    </Card>
  );
}
