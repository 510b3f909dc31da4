import { toEpochDay, type DateRange } from '../dates/index.ts';

/** Inclusive epoch days. A span whose end precedes its start is empty. */
export interface DaySpan {
  startDay: number;
  endDay: number;
}

export function toDaySpan({ startDate, endDate }: DateRange): DaySpan {
  return { startDay: toEpochDay(startDate), endDay: toEpochDay(endDate) };
}

export function intersectSpans(first: DaySpan, second: DaySpan): DaySpan {
  return {
    startDay: Math.max(first.startDay, second.startDay),
    endDay: Math.min(first.endDay, second.endDay),
  };
}

export function countSpanDays({ startDay, endDay }: DaySpan): number {
  return Math.max(endDay - startDay + 1, 0);
}

/** Returns the values in day order. The cost depends on the span's length, not the map's size. */
export function listValuesInSpan<Value>(valuesByDay: Map<number, Value>, span: DaySpan): Value[] {
  const values: Value[] = [];
  for (let day = span.startDay; day <= span.endDay; day++) {
    const value = valuesByDay.get(day);
    if (value !== undefined) values.push(value);
  }
  return values;
}
