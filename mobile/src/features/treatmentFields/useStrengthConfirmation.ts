import { formatDose, isAboveHighestStrength, type MedicationChoice } from '@evenstep/core';
import { useDialogs } from '../../services/dialogs/useDialogs.ts';

/** Returns a function that asks about an amount above the product's highest strength. */
export function useStrengthConfirmation(): (
  dose: Omit<MedicationChoice, 'form'>,
) => Promise<boolean> {
  const dialogs = useDialogs();
  return async (dose) =>
    !isAboveHighestStrength(dose) ||
    dialogs.confirmAction({
      title: `Is ${formatDose(dose.amountMg)} right?`,
      message: `That’s more than the highest strength of ${dose.name}.`,
      confirmLabel: 'Yes, save it',
      cancelLabel: 'Change it',
    });
}
