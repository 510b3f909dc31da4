import { formatCount } from '@evenstep/core';
import type { ReactNode } from 'react';
import { Button } from '../../design/index.ts';
import { useDialogs } from '../../services/dialogs/useDialogs.ts';
import { useServices } from '../../services/ServicesContext.ts';
import { useAsyncAction } from '../forms/index.ts';
import { useAuth, useSession } from '../session/index.ts';
import { revokeToken } from './revokeToken.ts';

const LOCAL_DATA_WARNING =
  'Any meal photos or unfinished workouts are only on this phone and will be deleted.';

function getWarning(unsyncedCount: number): {
  title: string;
  message: string;
  confirmLabel: string;
} {
  if (unsyncedCount === 0) {
    return {
      title: 'Sign out?',
      message: `Your records stay in your account and are removed from this phone. ${LOCAL_DATA_WARNING}`,
      confirmLabel: 'Sign out',
    };
  }
  return {
    title: `Sign out and lose ${formatCount(unsyncedCount, 'unsynced change')}?`,
    message: `What hasn’t reached your account will be lost. To keep it, stay signed in until it syncs. ${LOCAL_DATA_WARNING}`,
    confirmLabel: 'Sign out anyway',
  };
}

export function SignOutButton({ variant = 'text' }: { variant?: 'text' | 'outlined' }): ReactNode {
  const { accountId, api, syncEngine } = useSession();
  const services = useServices();
  const eraseSession = useAuth((state) => state.eraseSession);
  const dialogs = useDialogs();

  const signOut = useAsyncAction(async () => {
    const countUnsyncedChanges = (): number =>
      syncEngine.statusStore.getState().unsyncedChanges.length;
    if (countUnsyncedChanges() > 0) await syncEngine.requestSync();
    const warning = getWarning(countUnsyncedChanges());
    if (!(await dialogs.confirmAction({ ...warning, isDestructive: true }))) return;

    revokeToken(services, api);
    await eraseSession(accountId);
  });

  return (
    <Button variant={variant} label="Sign out" isBusy={signOut.isRunning} onPress={signOut.run} />
  );
}
