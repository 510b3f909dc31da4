import {
  createMedicationChoiceSchema,
  toMedicationChoiceText,
  type MedicationChoice,
  type MedicationChoiceText,
} from '@evenstep/core';
import { zodResolver } from '@hookform/resolvers/zod';
import { useForm, type UseFormReturn } from 'react-hook-form';
import { z } from 'zod';
import { useServices } from '../../services/ServicesContext.ts';

/** Returns a form that holds only the values of `MedicationFields`. */
export function useMedicationChoiceForm(
  initialChoice: MedicationChoice | null,
): UseFormReturn<{ medication: MedicationChoiceText }, unknown, { medication: MedicationChoice }> {
  const { decimalSeparator } = useServices().locale;
  return useForm({
    resolver: zodResolver(z.object({ medication: createMedicationChoiceSchema(decimalSeparator) })),
    defaultValues: { medication: toMedicationChoiceText(initialChoice, decimalSeparator) },
  });
}
