import { formatCount } from '@evenstep/core';
import type { ReactNode } from 'react';
import { Button } from '../../design/index.ts';
import { useDialogs } from '../../services/dialogs/useDialogs.ts';
import { isConnectionError } from '../../services/network/ApiError.ts';
import { useServices } from '../../services/ServicesContext.ts';
import { useAsyncAction } from '../forms/index.ts';
import { useAuth, useSession } from '../session/index.ts';

const PHOTO_WARNING = 'Any meal photos are kept only on this phone and will be deleted.';

function getWarning(unsyncedCount: number): {
  title: string;
  message: string;
  confirmLabel: string;
} {
  if (unsyncedCount === 0) {
    return {
      title: 'Sign out?',
      message: `Your records stay in your account and are removed from this phone. ${PHOTO_WARNING}`,
      confirmLabel: 'Sign out',
    };
  }
  return {
    title: `Sign out and lose ${formatCount(unsyncedCount, 'unsynced change')}?`,
    message: `What hasn’t reached your account will be lost. To keep it, stay signed in until it syncs. ${PHOTO_WARNING}`,
    confirmLabel: 'Sign out anyway',
  };
}

export function SignOutButton({ variant = 'text' }: { variant?: 'text' | 'outlined' }): ReactNode {
  const { accountId, api, syncEngine } = useSession();
  const { crashReporter } = useServices();
  const eraseSession = useAuth((state) => state.eraseSession);
  const dialogs = useDialogs();

  const signOut = useAsyncAction(async () => {
    const countUnsyncedChanges = (): number =>
      syncEngine.statusStore.getState().unsyncedChanges.length;
    if (countUnsyncedChanges() > 0) await syncEngine.requestSync();
    const warning = getWarning(countUnsyncedChanges());
    if (!(await dialogs.confirmAction({ ...warning, isDestructive: true }))) return;

    // Not awaited: signing out needs no connection, and it deletes the only copy of the token.
    api.sendRequest({ method: 'POST', path: '/auth/sign-out' }).catch((error: unknown) => {
      if (!isConnectionError(error)) crashReporter.recordError(error);
    });
    await eraseSession(accountId);
  });

  return (
    <Button variant={variant} label="Sign out" isBusy={signOut.isRunning} onPress={signOut.run} />
  );
}
