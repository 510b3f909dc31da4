import {
  appleNonceResponseSchema,
  nameSchema,
  signInResponseSchema,
  type SignInResponse,
} from '@evenstep/core';
import { createApiClient } from '../../services/network/apiClient.ts';
import type { Services } from '../../services/Services.ts';
import { revokeToken } from '../account/revokeToken.ts';
import { saveDisplayName } from './saveDisplayName.ts';

/** Resolves to null when the user cancels. */
export async function signInWithApple(services: Services): Promise<SignInResponse | null> {
  const { appleSignIn, keyValueStore, network } = services;
  const publicApi = createApiClient(network.httpClient);
  const { nonce } = await publicApi.sendRequest({
    method: 'POST',
    path: '/auth/apple/nonce',
    responseSchema: appleNonceResponseSchema,
  });
  const credential = await appleSignIn.requestCredential(nonce);
  if (!credential) return null;

  // Apple omits the name on a retry, so the phone keeps it until the server has it.
  const { appleUserId, fullName, identityToken, authorizationCode } = credential;
  const nameKey = `appleName/${appleUserId}`;
  if (fullName) await keyValueStore.setItem(nameKey, fullName);

  const response = await publicApi.sendRequest({
    method: 'POST',
    path: '/auth/apple',
    body: { identityToken, authorizationCode, nonce },
    responseSchema: signInResponseSchema,
  });

  // No session exists yet for a 401 to end.
  const authentication = { token: response.token, onUnauthorized: () => {} };
  const api = createApiClient(network.httpClient, authentication);
  try {
    // A name that the server would reject must not block sign-in.
    const displayName = nameSchema.safeParse(await keyValueStore.getItem(nameKey)).data;
    if (displayName) await saveDisplayName(services, api, displayName);
    await keyValueStore.removeItem(nameKey);
  } catch (error) {
    revokeToken(services, api);
    throw error;
  }
  return response;
}
