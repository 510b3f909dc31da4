import BellRing from 'lucide-react-native/icons/bell-ring';
import Check from 'lucide-react-native/icons/check';
import Lock from 'lucide-react-native/icons/lock';
import type { ReactNode } from 'react';
import { Banner, Card, DividedList, ListRow, SPACING, SwitchRow } from '../../design/index.ts';
import { StackScreen } from '../navigation/index.ts';
import { useQuery, useSaveSetting } from '../session/index.ts';
import { ReminderPermissionBanner } from './ReminderPermissionBanner.tsx';
import { remindersEnabledSetting } from './reminderSettings.ts';
import { ReminderTimeField } from './ReminderTimeField.tsx';
import { useReminderPermission } from './useReminderPermission.ts';

export function RemindersScreen(): ReactNode {
  const isEnabled = useQuery(remindersEnabledSetting);
  const saveIsEnabled = useSaveSetting(remindersEnabledSetting);
  const { permission, requestExactAlarms } = useReminderPermission();

  return (
    <StackScreen title="Reminders">
      <ReminderPermissionBanner />
      {isEnabled && permission?.status === 'granted' && !permission.allowsExactAlarms && (
        <Banner
          tone="info"
          message="Your phone may deliver reminders an hour or more late."
          action={{ label: 'Allow exact timing', onPress: requestExactAlarms }}
        />
      )}
      <Card style={{ paddingTop: SPACING.sm, paddingBottom: isEnabled ? SPACING.md : SPACING.sm }}>
        <SwitchRow
          title="Dose reminders"
          subtitle="On this phone"
          value={isEnabled}
          onChange={saveIsEnabled}
        />
        {isEnabled && <ReminderTimeField />}
      </Card>
      <Card style={{ paddingVertical: SPACING.sm }}>
        <DividedList>
          <ListRow
            Icon={BellRing}
            title="On each dose day"
            subtitle="And again the next day if the dose isn’t logged."
          />
          <ListRow
            Icon={Check}
            title="Log from the reminder"
            subtitle="Expand the notification and tap Log dose."
          />
          <ListRow Icon={Lock} title="Private" subtitle="It never names your medication." />
        </DividedList>
      </Card>
    </StackScreen>
  );
}
