import {
  addDays,
  createEmptyProfileFields,
  deriveRecordId,
  RECORD_TYPES,
  type AccountRecords,
  type Instant,
  type LocalDate,
  type LocalTime,
  type RecordFields,
  type RecordType,
} from '@evenstep/core';

/** Collects one account's records. A `day` counts from the first day of treatment, which is 0. */
export class SampleHistory {
  readonly records = Object.fromEntries(
    RECORD_TYPES.map((type) => [type, []]),
  ) as unknown as AccountRecords;
  readonly todayDay: number;
  private readonly startDate: LocalDate;
  private readonly updatedAt: Instant;

  constructor(today: LocalDate, todayDay: number) {
    this.todayDay = todayDay;
    this.startDate = addDays(today, -todayDay);
    this.updatedAt = this.getInstant(todayDay - 1, '00:00');
  }

  getDate(day: number): LocalDate {
    return addDays(this.startDate, day);
  }

  getInstant(day: number, utcTime: LocalTime): Instant {
    return `${this.getDate(day)}T${utcTime}:00.000Z`;
  }

  /** Returns the id of the new record. */
  addRecord<Type extends RecordType>(type: Type, fields: RecordFields<Type>): string {
    const id = deriveRecordId(type, fields) ?? `${type}-${this.records[type].length + 1}`;
    this.records[type].push({ ...fields, id, updatedAt: this.updatedAt });
    return id;
  }

  addProfile(fields: Partial<RecordFields<'profile'>>): void {
    this.addRecord('profile', {
      ...createEmptyProfileFields('metric'),
      startWeightDate: fields.startWeightKg ? this.getDate(0) : null,
      ...fields,
    });
  }
}

/** Returns `firstDay` through `lastDay`, in steps of `stepDays`. */
export function listDays(firstDay: number, lastDay: number, stepDays = 1): number[] {
  const length = Math.floor((lastDay - firstDay) / stepDays) + 1;
  return Array.from({ length }, (_, index) => firstDay + index * stepDays);
}

/** Returns a deterministic value from -1 to 1 that varies irregularly with `seed`. */
export function getNoise(seed: number): number {
  return Math.sin(seed * seed * 12.9898);
}
