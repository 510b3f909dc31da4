import type { TreatmentHistory } from '@evenstep/core';
import { doseLoggingQuery } from '../../db/treatment.ts';
import { useQuery } from '../session/index.ts';
import { useToday } from '../time/index.ts';

export function useTreatmentHistory(): TreatmentHistory {
  return { ...useQuery(doseLoggingQuery), today: useToday() };
}
