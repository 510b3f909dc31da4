import type { Profile } from '@evenstep/core';
import type { Database } from '../services/databaseFiles/DatabaseFiles.ts';
import { listRecords } from './records.ts';

export function findProfile(database: Database): Profile | null {
  return listRecords(database, 'profile')[0] ?? null;
}

/** For screens after the first onboarding step, which creates the profile. */
export function getProfile(database: Database): Profile {
  const profile = findProfile(database);
  if (!profile) throw new Error('Expected the profiles table to have a row');
  return profile;
}
