import { isDeepStrictEqual } from 'node:util';
import {
  createDoseAmountSchema,
  findMedicationProduct,
  getNextUpdatedAt,
  type Instant,
  type RecordChange,
} from '@evenstep/core';
import { formatRecordKey, type RecordKey } from './RecordStore.ts';
import type { Rejection } from './validateChange.ts';

export type Resolution =
  Rejection | { status: 'accepted' | 'duplicate' | 'superseded'; storedChange: RecordChange };

/** Stored changes by `formatRecordKey`. */
type StoredChanges = ReadonlyMap<string, RecordChange>;

interface Dose {
  medicationKey: RecordKey;
  amountMg: number;
}

function findDose(change: RecordChange | undefined): Dose | null {
  if ((change?.type !== 'doseLog' && change?.type !== 'doseLevel') || !change.fields) return null;
  const { medicationId, amountMg } = change.fields;
  return { medicationKey: { type: 'medication', id: medicationId }, amountMg };
}

/** Returns the keys of the stored changes that `resolveChange` reads for `change`. */
export function getRequiredKeys(change: RecordChange): RecordKey[] {
  const dose = findDose(change);
  return dose ? [change, dose.medicationKey] : [change];
}

// The record schema accepts any product's labelled strength, because it has no medication.
function findDoseAmountError(change: RecordChange, storedChanges: StoredChanges): string | null {
  const dose = findDose(change);
  const storedDose = findDose(storedChanges.get(formatRecordKey(change)));
  // An accepted dose stays editable after its medication changes.
  if (!dose || isDeepStrictEqual(dose, storedDose)) return null;

  const medication = storedChanges.get(formatRecordKey(dose.medicationKey));
  const productId = medication?.type === 'medication' ? medication.fields?.productId : null;
  const product = findMedicationProduct(productId ?? null);
  const { error } = createDoseAmountSchema(product ? [product] : []).safeParse(dose.amountMg);
  return error?.issues[0]?.message ?? null;
}

/** Decides between a pushed change and the stored one. Only an `accepted` change is written. */
export function resolveChange(
  change: RecordChange,
  storedChanges: StoredChanges,
  now: Instant,
): Resolution {
  const storedChange = storedChanges.get(formatRecordKey(change));
  if (storedChange && change.updatedAt <= storedChange.updatedAt) {
    const status = isDeepStrictEqual(change, storedChange) ? 'duplicate' : 'superseded';
    return { status, storedChange };
  }

  const reason = findDoseAmountError(change, storedChanges);
  if (reason) return { status: 'rejected', reason, field: 'amountMg' };

  const clampedTime = new Date(change.updatedAt < now ? change.updatedAt : now);
  const updatedAt = getNextUpdatedAt(clampedTime, storedChange?.updatedAt ?? null);
  return { status: 'accepted', storedChange: { ...change, updatedAt } };
}
