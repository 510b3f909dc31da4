import type { ReactNode } from 'react';
import { Banner } from '../../design/index.ts';
import { useQuery } from '../session/index.ts';
import { remindersEnabledSetting } from './reminderSettings.ts';
import { useReminderPermission } from './useReminderPermission.ts';

export function ReminderPermissionBanner(): ReactNode {
  const isEnabled = useQuery(remindersEnabledSetting);
  const { permission, allowAction } = useReminderPermission();
  if (!isEnabled || !permission || permission.status === 'granted') return null;

  return (
    <Banner
      tone="warning"
      message="Notifications are off, so you won’t get dose reminders."
      action={allowAction}
    />
  );
}
