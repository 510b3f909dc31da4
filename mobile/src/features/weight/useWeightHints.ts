import {
  formatBmi,
  formatRelativeDays,
  formatWeight,
  formatWeightProgress,
  type LocalDate,
  type WeightEntry,
} from '@evenstep/core';
import { useProfile, useQuery } from '../session/index.ts';
import { useToday } from '../time/index.ts';
import { manualWeightQuery, weightPreviewQuery, weightProgressQuery } from './weightQueries.ts';

interface WeightHintInput {
  date: LocalDate;
  /** Undefined while the form is invalid. */
  typedKg: number | undefined;
  editedEntry: WeightEntry | null;
}

/** Returns the texts under the sheet's fields, which say what a save would do. */
export function useWeightHints({ date, typedKg, editedEntry }: WeightHintInput): {
  weightHint?: string;
  dateHint?: string;
} {
  const today = useToday();
  const { unitSystem } = useProfile();
  const { latest } = useQuery(weightProgressQuery);
  const preview = useQuery(weightPreviewQuery, date, typedKg, editedEntry?.id);
  const entryOfDate = useQuery(manualWeightQuery, date);

  function formatWeightHint(): string | undefined {
    if (preview) {
      const bmiText = preview.bmi !== null && `BMI ${formatBmi(preview.bmi)}`;
      return [bmiText, formatWeightProgress(preview, unitSystem)].filter(Boolean).join(' · ');
    }
    if (!latest) return undefined;
    return `Latest: ${formatWeight(latest.weightKg, unitSystem)}, ${formatRelativeDays(latest.date, today)}`;
  }

  return {
    weightHint: formatWeightHint(),
    dateHint:
      entryOfDate && entryOfDate.id !== editedEntry?.id
        ? `Saving replaces the ${formatWeight(entryOfDate.weightKg, unitSystem)} that you entered for this date.`
        : undefined,
  };
}
