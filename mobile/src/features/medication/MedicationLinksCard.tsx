import { findNearestSchedule, formatSchedule, type TreatmentHistory } from '@evenstep/core';
import { router } from 'expo-router';
import Bell from 'lucide-react-native/icons/bell';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import Pencil from 'lucide-react-native/icons/pencil';
import type { ReactNode } from 'react';
import { Card, DividedList, ListRow, SPACING } from '../../design/index.ts';
import { ReportLinkRow } from '../report/ReportLinkRow.tsx';

export function MedicationLinksCard({ history }: { history: TreatmentHistory }): ReactNode {
  const schedule = findNearestSchedule(history);
  return (
    <Card style={{ paddingVertical: SPACING.sm }}>
      <DividedList>
        <ListRow
          Icon={CalendarDays}
          title="Schedule"
          value={schedule && formatSchedule(schedule)}
          onPress={() => router.navigate('/treatment/schedule')}
        />
        <ListRow
          Icon={Pencil}
          title="Treatment history"
          onPress={() => router.navigate('/treatment')}
        />
        <ListRow Icon={Bell} title="Reminders" onPress={() => router.navigate('/reminders')} />
        <ReportLinkRow />
      </DividedList>
    </Card>
  );
}
