import {
  roundNumber,
  toKilograms,
  type RecordFields,
  type SymptomType,
  type WeightSource,
} from '@evenstep/core';
import { getNoise, type SampleHistory } from './sampleHistory.ts';

type WeightPoint = [day: number, weight: number];

function interpolateWeight(points: WeightPoint[], day: number): number {
  const previous = points.findLast(([pointDay]) => pointDay <= day);
  const next = points.find(([pointDay]) => pointDay >= day);
  if (!previous || !next) throw new Error(`day ${day} is outside the range of points`);
  if (previous[0] === next[0]) return previous[1];

  const fraction = (day - previous[0]) / (next[0] - previous[0]);
  return previous[1] + (next[1] - previous[1]) * fraction + getNoise(day) * 0.2;
}

/** Adds a weight on each of `days`, interpolated between `points` in the profile's unit. */
export function addWeights(
  history: SampleHistory,
  input: { days: number[]; points: WeightPoint[]; source?: WeightSource },
): void {
  const unitSystem = history.records.profile[0]?.unitSystem ?? 'metric';
  for (const day of input.days) {
    history.addRecord('weightEntry', {
      date: history.getDate(day),
      weightKg: toKilograms(roundNumber(interpolateWeight(input.points, day), 1), unitSystem),
      source: input.source ?? 'manual',
    });
  }
}

export function addSymptoms(
  history: SampleHistory,
  type: SymptomType,
  severityByDay: Record<number, number>,
  overrides: Partial<RecordFields<'symptom'>> = {},
): void {
  for (const [day, severity] of Object.entries(severityByDay)) {
    history.addRecord('symptom', {
      type,
      customText: null,
      severity,
      occurredAt: history.getInstant(
        Number(day),
        `${10 + (history.records.symptom.length % 9)}:30`,
      ),
      utcOffsetMinutes: 0,
      note: null,
      ...overrides,
    });
  }
}

export function addHealthDays(
  history: SampleHistory,
  days: number[],
  overrides: Partial<RecordFields<'healthDaily'>> = {},
): void {
  for (const day of days) {
    history.addRecord('healthDaily', {
      date: history.getDate(day),
      steps: Math.round(6450 + getNoise(day) * 2400),
      sleepMinutes: Math.round(425 + getNoise(day + 1) * 45),
      hrvMs: Math.round(42 + getNoise(day + 2) * 8),
      hrvMethod: 'sdnn',
      restingHr: Math.round(68 + getNoise(day + 3) * 3),
      ...overrides,
    });
  }
}
