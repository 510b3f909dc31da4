import { useDialogs } from '../../services/dialogs/useDialogs.ts';
import { useServices } from '../../services/ServicesContext.ts';
import { useAsyncAction, type AsyncAction } from '../forms/index.ts';
import { deletionRequestSetting } from '../session/deletionRequest.ts';
import { useAuth, useSaveSetting, useSession } from '../session/index.ts';

export function useAccountDeletion(): AsyncAction<[]> {
  const { accountId, api, signal } = useSession();
  const { getNow } = useServices();
  const eraseSession = useAuth((state) => state.eraseSession);
  const saveRequestTime = useSaveSetting(deletionRequestSetting);
  const dialogs = useDialogs();

  return useAsyncAction(async () => {
    const isConfirmed = await dialogs.confirmAction({
      title: 'Delete your account?',
      message: 'All your records will be erased. This can’t be undone.',
      confirmLabel: 'Delete',
      isDestructive: true,
    });
    if (!isConfirmed) return;

    saveRequestTime(getNow().toISOString());
    try {
      await api.sendRequest({ method: 'DELETE', path: '/account' });
    } catch (error) {
      // A 401 has closed the screen that would show the error.
      if (signal.aborted) {
        dialogs.showMessage(
          'You were signed out',
          'We couldn’t confirm the deletion. If you sign in and still see your records, delete the account again.',
        );
      }
      throw error;
    }
    await eraseSession(accountId);
    dialogs.showMessage(
      'Account deleted',
      'Your records were erased from our server and this phone.',
    );
  });
}
