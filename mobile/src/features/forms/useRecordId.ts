import { randomUUID } from 'expo-crypto';
import { useState } from 'react';

/** Returns `existingId`, or one new id for the life of the form, so that two saves make one record. */
export function useRecordId(existingId?: string): string {
  const [newId] = useState(() => randomUUID());
  return existingId ?? newId;
}
