import type { LocalDate } from '@evenstep/core';
import { router } from 'expo-router';

/** `id` selects the log to edit; `date` is the initial date of a new log. */
export type DoseSheetParams = { id?: string; date?: LocalDate };

export function openDoseSheet(params: DoseSheetParams = {}): void {
  router.navigate({ pathname: '/log/dose', params });
}
