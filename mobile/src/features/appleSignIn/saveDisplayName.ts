import {
  createEmptyProfileFields,
  getDefaultUnitSystem,
  getNextUpdatedAt,
  instantSchema,
  profileSchema,
} from '@evenstep/core';
import type { ApiClient } from '../../services/network/apiClient.ts';
import { ApiError } from '../../services/network/ApiError.ts';
import type { Services } from '../../services/Services.ts';

const storedProfileSchema = profileSchema.extend({ updatedAt: instantSchema });

/**
 * Stores `displayName` on the server unless the profile has one. For a new account it creates the
 * profile, which the first pull brings to onboarding.
 */
export async function saveDisplayName(
  { locale, getNow }: Services,
  api: ApiClient,
  displayName: string,
): Promise<void> {
  const profile = await api
    .sendRequest({ method: 'GET', path: '/profile', responseSchema: storedProfileSchema })
    .catch((error: unknown) => {
      if (error instanceof ApiError && error.body?.code === 'profile_not_found') return null;
      throw error;
    });
  if (profile?.displayName) return;

  const body = {
    ...(profile ?? createEmptyProfileFields(getDefaultUnitSystem(locale.measurementSystem))),
    displayName,
    updatedAt: getNextUpdatedAt(getNow(), profile?.updatedAt ?? null),
  };
  await api.sendRequest({ method: 'PUT', path: '/profile', body });
}
