import { createWeightEntryTextSchema, formatWeightText, WEIGHT_UNITS } from '@evenstep/core';
import { zodResolver } from '@hookform/resolvers/zod';
import { useLocalSearchParams } from 'expo-router';
import { useEffect, useState, type ReactNode } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { Banner, Button } from '../../design/index.ts';
import { useServices } from '../../services/ServicesContext.ts';
import { FormDateField, FormNumberField, useAsyncAction } from '../forms/index.ts';
import { SheetScreen, useDiscardGuard } from '../navigation/index.ts';
import { useEditedRecord, useProfile } from '../session/index.ts';
import { useToday } from '../time/index.ts';
import { DeleteWeightButton } from './DeleteWeightButton.tsx';
import { useWeightHints } from './useWeightHints.ts';
import { useWeightSubmission } from './useWeightSubmission.ts';

// `autoFocus` would focus the field while it is still off screen.
const SHEET_ANIMATION_MS = 500;

export function WeightSheet(): ReactNode {
  const editedEntry = useEditedRecord('weightEntry', useLocalSearchParams<{ id?: string }>().id);
  const { decimalSeparator } = useServices().locale;
  // Read once: a unit change that arrives by sync must not reinterpret the typed text.
  const [unitSystem] = useState(useProfile().unitSystem);
  const today = useToday();
  const fieldOptions = { unitSystem, decimalSeparator, storedKg: editedEntry?.weightKg };
  // After westward travel, a stored entry can be dated after today.
  const latestDate = editedEntry && editedEntry.date > today ? editedEntry.date : today;
  const schema = createWeightEntryTextSchema({ ...fieldOptions, latestDate });

  const { control, formState, handleSubmit, setFocus } = useForm({
    defaultValues: { weightText: formatWeightText(fieldOptions), date: editedEntry?.date ?? today },
    resolver: zodResolver(schema),
  });
  const [weightText, date] = useWatch({ control, name: ['weightText', 'date'] });
  const typedKg = schema.safeParse({ weightText, date }).data?.weightKg;
  const { weightHint, dateHint } = useWeightHints({ date, typedKg, editedEntry });

  useEffect(() => {
    if (editedEntry) return;
    const timer = setTimeout(() => setFocus('weightText'), SHEET_ANIMATION_MS);
    return () => clearTimeout(timer);
  }, [editedEntry, setFocus]);

  const closeSheet = useDiscardGuard(formState.isDirty);
  const submitWeight = useWeightSubmission(editedEntry);
  const submission = useAsyncAction(
    handleSubmit(async (input) => {
      if (await submitWeight(input)) closeSheet();
    }),
  );

  return (
    <SheetScreen
      title={editedEntry ? 'Edit weight' : 'Add weight'}
      hasUnsavedChanges={formState.isDirty}
    >
      <FormNumberField
        control={control}
        name="weightText"
        label="Weight"
        unit={WEIGHT_UNITS[unitSystem]}
        hint={weightHint}
      />
      <FormDateField
        control={control}
        name="date"
        label="Date"
        hint={dateHint}
        maximumDate={latestDate}
      />
      <Banner tone="danger" message={submission.errorMessage} />
      <Button label="Save weight" onPress={submission.run} />
      {editedEntry && <DeleteWeightButton entry={editedEntry} onDeleted={closeSheet} />}
    </SheetScreen>
  );
}
