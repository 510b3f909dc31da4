import {
  findConflictingWeight,
  formatShortDate,
  formatWeight,
  type UnitSystem,
} from '@evenstep/core';
import { useDialogs } from '../../services/dialogs/useDialogs.ts';
import { useToday } from '../time/index.ts';

type WeightCheck = Parameters<typeof findConflictingWeight>[0] & { unitSystem: UnitSystem };

/** Returns a function that asks about an unusual weight, so that a typing error awards no milestone. */
export function useWeightConfirmation(): (check: WeightCheck) => Promise<boolean> {
  const dialogs = useDialogs();
  const today = useToday();

  return async ({ unitSystem, ...check }) => {
    const nearest = findConflictingWeight(check);
    if (!nearest) return true;

    const dateText = nearest.date ? `on ${formatShortDate(nearest.date, today)}` : 'at the start';
    return dialogs.confirmAction({
      title: `Is ${formatWeight(check.weightKg, unitSystem)} right?`,
      message: `It differs by more than 10% from ${formatWeight(nearest.weightKg, unitSystem)} ${dateText}.`,
      confirmLabel: 'Yes, save it',
      cancelLabel: 'Change it',
    });
  };
}
