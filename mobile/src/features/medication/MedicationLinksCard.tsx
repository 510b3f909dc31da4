import { findNearestSchedule, formatSchedule, type TreatmentHistory } from '@evenstep/core';
import { router } from 'expo-router';
import Bell from 'lucide-react-native/icons/bell';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import FileText from 'lucide-react-native/icons/file-text';
import Pencil from 'lucide-react-native/icons/pencil';
import type { ReactNode } from 'react';
import { Card, DividedList, ListRow, SPACING } from '../../design/index.ts';
import { useIsPro, useProGate } from '../pro/useProGate.ts';

export function MedicationLinksCard({ history }: { history: TreatmentHistory }): ReactNode {
  const isPro = useIsPro();
  const requirePro = useProGate();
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
        <ListRow
          Icon={FileText}
          title="Provider report"
          value={isPro ? null : 'Pro'}
          onPress={() => requirePro() && router.navigate('/report')}
        />
      </DividedList>
    </Card>
  );
}
