import { useCallback, useEffect } from 'react';
import { shallow } from 'zustand/shallow';
import type { ReminderPermission } from '../../services/reminders/Reminders.ts';
import { useServices } from '../../services/ServicesContext.ts';
import { useQuery, useSaveSetting, useSession } from '../session/index.ts';
import { useForegroundListener } from '../time/index.ts';
import { reminderPermissionSetting } from './reminderSettings.ts';

interface ReminderPermissionControls {
  permission: ReminderPermission | null;
  /** Shows the system prompt, or the system settings when the prompt can no longer appear. */
  allowAction: { label: string; onPress: () => Promise<void> };
  requestExactAlarms: () => Promise<void>;
}

function usePermissionRefresh(): () => Promise<void> {
  const { reminders, crashReporter } = useServices();
  const { database, signal } = useSession();
  const savePermission = useSaveSetting(reminderPermissionSetting);

  return useCallback(async () => {
    const permission = await reminders.getPermission().catch(crashReporter.recordError);
    if (!permission || signal.aborted) return;
    if (!shallow(permission, reminderPermissionSetting.loadResult(database))) {
      savePermission(permission);
    }
  }, [reminders, crashReporter, database, signal, savePermission]);
}

/** Reads the system permission into `reminderPermissionSetting` on mount and on foreground. */
export function usePermissionMonitor(): void {
  const refreshPermission = usePermissionRefresh();
  useEffect(() => void refreshPermission(), [refreshPermission]);
  useForegroundListener(refreshPermission);
}

export function useReminderPermission(): ReminderPermissionControls {
  const { reminders, crashReporter } = useServices();
  const permission = useQuery(reminderPermissionSetting);
  const refreshPermission = usePermissionRefresh();

  function refreshAfterRequest(request: Promise<void>): Promise<void> {
    return request.catch(crashReporter.recordError).then(refreshPermission);
  }

  const isBlocked = permission?.status === 'blocked';
  return {
    permission,
    allowAction: {
      label: isBlocked ? 'Open settings' : 'Allow notifications',
      onPress: () =>
        refreshAfterRequest(isBlocked ? reminders.openSettings() : reminders.requestPermission()),
    },
    requestExactAlarms: () => refreshAfterRequest(reminders.requestExactAlarms()),
  };
}
