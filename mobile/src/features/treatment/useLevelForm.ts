import {
  createLevelTextSchema,
  formatDecimalText,
  formatDose,
  formatShortDate,
  getLevelDateBounds,
  getLevelWrites,
  getPrescription,
  listReplacedLevels,
  type DoseLevel,
  type EditDateBounds,
  type LevelText,
  type LocalDate,
  type Medication,
  type RecordFields,
  type RecordWrite,
  type TreatmentHistory,
} from '@evenstep/core';
import { zodResolver } from '@hookform/resolvers/zod';
import { useEffect, useRef } from 'react';
import { useForm, useWatch, type UseFormReturn } from 'react-hook-form';
import { useDialogs } from '../../services/dialogs/useDialogs.ts';
import { useServices } from '../../services/ServicesContext.ts';
import { useStrengthConfirmation } from '../treatmentFields/useStrengthConfirmation.ts';

type LevelFields = RecordFields<'doseLevel'>;

interface LevelForm {
  form: UseFormReturn<LevelText, unknown, LevelFields>;
  /** That of the edited level, or the one in force on the chosen date. */
  medication: Medication;
  bounds: EditDateBounds;
  getWrites: (level: LevelFields) => Promise<RecordWrite[] | null>;
}

export function useLevelForm(history: TreatmentHistory, editedLevel: DoseLevel | null): LevelForm {
  const { decimalSeparator } = useServices().locale;
  const dialogs = useDialogs();
  const confirmStrength = useStrengthConfirmation();
  const bounds = getLevelDateBounds(history, editedLevel);
  const getMedication = (date: LocalDate): Medication =>
    getPrescription(history, editedLevel?.startDate ?? date).medication;

  const form = useForm<LevelText, unknown, LevelFields>({
    defaultValues: {
      amountText: formatDecimalText(editedLevel?.amountMg ?? null, decimalSeparator),
      startDate: editedLevel?.startDate ?? history.today,
      changeReason: editedLevel?.changeReason ?? null,
      note: editedLevel?.note ?? '',
    },
    resolver: (values, ...resolverArguments) =>
      zodResolver(
        createLevelTextSchema({
          medication: getMedication(values.startDate),
          bounds,
          decimalSeparator,
        }),
      )(values, ...resolverArguments),
  });
  const medication = getMedication(useWatch({ control: form.control, name: 'startDate' }));

  // An amount is not comparable across products, so a date in another course clears it.
  const medicationIdRef = useRef(medication.id);
  useEffect(() => {
    if (medicationIdRef.current !== medication.id) form.setValue('amountText', '');
    medicationIdRef.current = medication.id;
  }, [form, medication.id]);

  async function confirmReplacement(level: LevelFields): Promise<boolean> {
    const [replaced] = listReplacedLevels(history, level, editedLevel);
    if (!replaced) return true;
    const date = formatShortDate(level.startDate, history.today);
    return dialogs.confirmAction({
      title: `Replace ${formatDose(replaced.amountMg)}?`,
      message: `It also starts on ${date}. ${formatDose(level.amountMg)} will take its place.`,
      confirmLabel: 'Replace',
    });
  }

  async function getWrites(level: LevelFields): Promise<RecordWrite[] | null> {
    const isConfirmed =
      (await confirmStrength({ ...medication, amountMg: level.amountMg })) &&
      (await confirmReplacement(level));
    return isConfirmed ? getLevelWrites(history, level, editedLevel) : null;
  }

  return { form, medication, bounds, getWrites };
}
