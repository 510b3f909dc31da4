import {
  createEarlierHistorySchema,
  getEarlierLevelWrites,
  getEarlierWeightWrites,
  toEarlierHistoryText,
  type EarlierHistory,
  type EarlierHistoryText,
  type RecordWrite,
  type TreatmentHistory,
  type UntrackedLevels,
} from '@evenstep/core';
import { zodResolver } from '@hookform/resolvers/zod';
import { useForm, type UseFormReturn } from 'react-hook-form';
import { listRecords } from '../../db/records.ts';
import { useServices } from '../../services/ServicesContext.ts';
import { useProfile, useSession } from '../session/index.ts';
import { useStrengthConfirmation } from '../treatmentFields/useStrengthConfirmation.ts';
import { useWeightConfirmation } from '../weight/useWeightConfirmation.ts';

interface EarlierHistoryForm {
  form: UseFormReturn<EarlierHistoryText, unknown, EarlierHistory>;
  getWrites: (answers: EarlierHistory) => Promise<RecordWrite[] | null>;
}

export function useEarlierHistoryForm(
  history: TreatmentHistory,
  untracked: UntrackedLevels,
): EarlierHistoryForm {
  const { decimalSeparator } = useServices().locale;
  const { database } = useSession();
  const profile = useProfile();
  const confirmUnusualWeight = useWeightConfirmation();
  const confirmStrength = useStrengthConfirmation();
  const options = { untracked, profile, decimalSeparator, today: history.today };
  const form = useForm({
    resolver: zodResolver(createEarlierHistorySchema(options)),
    defaultValues: toEarlierHistoryText(options),
  });

  async function confirmWeight({
    startWeightKg: weightKg,
    startWeightDate: date,
  }: EarlierHistory): Promise<boolean> {
    if (weightKg === null || weightKg === profile.startWeightKg) return true;
    const weightEntries = listRecords(database, 'weightEntry');
    return confirmUnusualWeight({
      weightEntries,
      baseline: null,
      date,
      weightKg,
      unitSystem: form.getValues('unitSystem'),
    });
  }

  async function getWrites(answers: EarlierHistory): Promise<RecordWrite[] | null> {
    for (const { medication, amountMg } of answers.earlierLevels)
      if (!(await confirmStrength({ ...medication, amountMg }))) return null;
    if (!(await confirmWeight(answers))) return null;

    const weightEntries = listRecords(database, 'weightEntry');
    return [
      ...getEarlierLevelWrites(history, untracked, answers),
      ...getEarlierWeightWrites({ untracked, profile, weightEntries }, answers),
    ];
  }

  return { form, getWrites };
}
