import {
  createDefaultDoseLog,
  createDoseLogTextSchema,
  getLocalDate,
  getPrescription,
  toDeviceDateTime,
  toDoseLogText,
  toWallClock,
  type DoseLog,
  type DoseLoggingContext,
  type DoseLogText,
  type InjectionSite,
  type LocalDate,
  type Medication,
  type RecordFields,
  type RecordTime,
} from '@evenstep/core';
import { zodResolver } from '@hookform/resolvers/zod';
import { useState } from 'react';
import { useForm, useWatch, type UseFormReturn } from 'react-hook-form';
import { useServices } from '../../services/ServicesContext.ts';

interface DoseForm {
  form: UseFormReturn<DoseLogText, unknown, RecordFields<'doseLog'>>;
  date: LocalDate;
  medication: Medication;
  suggestedSite: InjectionSite | null;
  /** Moves the amount and site that the user has not changed to those of the new time. */
  applyDefaultsOfTime: (nextTime: RecordTime) => void;
}

export function useDoseForm(
  context: DoseLoggingContext,
  editedLog: DoseLog | null,
  initialDate?: LocalDate,
): DoseForm {
  const {
    getNow,
    locale: { decimalSeparator },
  } = useServices();

  function getMedication({ instant, utcOffsetMinutes }: RecordTime): Medication {
    const editedMedication = context.medications.find(({ id }) => id === editedLog?.medicationId);
    return (
      editedMedication ??
      getPrescription(context, getLocalDate(instant, utcOffsetMinutes)).medication
    );
  }

  function getDefaults(wallClock: Date): DoseLogText {
    return toDoseLogText(createDefaultDoseLog(context, wallClock), decimalSeparator);
  }

  const [defaultValues] = useState(() => {
    if (editedLog) return toDoseLogText(editedLog, decimalSeparator);
    if (!initialDate) return getDefaults(getNow());
    return getDefaults(
      toDeviceDateTime(initialDate, getPrescription(context, initialDate).medication.reminderTime),
    );
  });
  const form: DoseForm['form'] = useForm({
    defaultValues,
    resolver: (values, ...resolverArguments) =>
      zodResolver(
        createDoseLogTextSchema({
          medication: getMedication(values.time),
          decimalSeparator,
          getNow,
        }),
      )(values, ...resolverArguments),
  });
  const time = useWatch({ control: form.control, name: 'time' });
  const [filledValues, setFilledValues] = useState(defaultValues);

  function applyDefaultsOfTime(nextTime: RecordTime): void {
    if (editedLog) return;
    const nextValues = getDefaults(toWallClock(nextTime));
    const isOtherMedication = getMedication(nextTime).id !== getMedication(time).id;
    if (isOtherMedication || form.getValues('amountText') === filledValues.amountText)
      form.setValue('amountText', nextValues.amountText);
    if (isOtherMedication || form.getValues('site') === filledValues.site)
      form.setValue('site', nextValues.site);
    setFilledValues(nextValues);
  }

  return {
    form,
    date: getLocalDate(time.instant, time.utcOffsetMinutes),
    medication: getMedication(time),
    suggestedSite: editedLog ? null : filledValues.site,
    applyDefaultsOfTime,
  };
}
