import { createApiClient, type ApiClient } from '../../services/network/apiClient.ts';
import { useServices } from '../../services/ServicesContext.ts';

/** Returns a client for the routes that need no sign-in. */
export function usePublicApi(): ApiClient {
  return createApiClient(useServices().network.httpClient);
}
