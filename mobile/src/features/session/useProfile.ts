import { toSaveWrite, type Profile, type RecordFields } from '@evenstep/core';
import { getProfile } from '../../db/profiles.ts';
import { defineQuery } from '../../db/query.ts';
import { useSession } from './SessionContext.ts';
import { useQuery } from './useQuery.ts';
import { useWriteRecords } from './useWriteRecords.ts';

const profileQuery = defineQuery(['profile'], getProfile);

export function useProfile(): Profile {
  return useQuery(profileQuery);
}

/** Returns a function that changes the given fields of the stored profile and keeps the others. */
export function useUpdateProfile(): (fields: Partial<RecordFields<'profile'>>) => boolean {
  const { database } = useSession();
  const writeRecords = useWriteRecords();
  return (fields) => writeRecords([toSaveWrite('profile', { ...getProfile(database), ...fields })]);
}
