import { useCallback, useEffect } from 'react';
import { ApiError } from '../../services/network/ApiError.ts';
import { useServices } from '../../services/ServicesContext.ts';
import { useForegroundListener } from '../time/index.ts';
import { useSession } from './SessionContext.ts';
import { useAccountRequest } from './useAccount.ts';

/** Syncs the records and refreshes the account at launch, on foreground and on reconnect. */
export function useBackgroundSync(): void {
  const { network, crashReporter } = useServices();
  const { syncEngine } = useSession();
  const requestAccount = useAccountRequest();

  const refreshData = useCallback(() => {
    void syncEngine.retryRejectedChanges();
    requestAccount({ method: 'GET', path: '/account' }).catch((error: unknown) => {
      // The sync status shows a failed request, and the cached account stays in use.
      if (!(error instanceof ApiError)) crashReporter.recordError(error);
    });
  }, [syncEngine, requestAccount, crashReporter]);

  useEffect(() => {
    refreshData();
    return network.addReconnectListener(refreshData);
  }, [network, refreshData]);

  useForegroundListener(refreshData);
}
