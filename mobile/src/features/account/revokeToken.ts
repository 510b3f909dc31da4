import { AppState } from 'react-native';
import type { ApiClient } from '../../services/network/apiClient.ts';
import { ApiError, isConnectionError } from '../../services/network/ApiError.ts';
import type { Services } from '../../services/Services.ts';

/**
 * Revokes the bearer token of `api` in the background, and retries on reconnect and on foreground.
 * The retry is not persisted, because a signed-out phone must store no usable token.
 */
export function revokeToken({ network, crashReporter }: Services, api: ApiClient): void {
  const removeReconnectListener = network.addReconnectListener(() => void sendRevocation());
  const appStateSubscription = AppState.addEventListener('change', (state) => {
    if (state === 'active') void sendRevocation();
  });

  async function sendRevocation(): Promise<void> {
    try {
      await api.sendRequest({ method: 'POST', path: '/auth/sign-out' });
    } catch (error) {
      if (isConnectionError(error)) return;
      const isAlreadyRevoked = error instanceof ApiError && error.status === 401;
      if (!isAlreadyRevoked) return crashReporter.recordError(error);
    }
    removeReconnectListener();
    appStateSubscription.remove();
  }

  void sendRevocation();
}
