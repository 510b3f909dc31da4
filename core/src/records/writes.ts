import type { Instant } from '../dates/index.ts';
import {
  RECORD_TYPES,
  type AccountRecords,
  type RecordFields,
  type RecordOfType,
  type RecordType,
} from './registry.ts';

/** Saves one record, or deletes it when `fields` is null. */
export type RecordWrite = {
  [Type in RecordType]: { type: Type; id: string; fields: RecordFields<Type> | null };
}[RecordType];

/** A write with its edit time: the unit of sync. */
export type RecordChange = RecordWrite & { updatedAt: Instant };

export function toSaveWrite<Type extends RecordType>(
  type: Type,
  record: RecordFields<Type> & { id: string; updatedAt?: Instant },
): RecordWrite {
  const { id, updatedAt, ...fields } = record;
  return { type, id, fields } as unknown as RecordWrite;
}

export function toDeleteWrite(type: RecordType, id: string): RecordWrite {
  return { type, id, fields: null };
}

export function toRecordChange<Type extends RecordType>(
  type: Type,
  record: RecordOfType<Type>,
): RecordChange {
  return { ...toSaveWrite(type, record), updatedAt: record.updatedAt };
}

export function toRecordChanges(records: Partial<AccountRecords>): RecordChange[] {
  return RECORD_TYPES.flatMap((type) =>
    (records[type] ?? []).map((record) => toRecordChange(type, record)),
  );
}

/** Returns an edit time after `previousUpdatedAt`, even when the clock is behind it. */
export function getNextUpdatedAt(now: Date, previousUpdatedAt: Instant | null): Instant {
  const earliestMs = previousUpdatedAt === null ? 0 : Date.parse(previousUpdatedAt) + 1;
  return new Date(Math.max(now.getTime(), earliestMs)).toISOString();
}
