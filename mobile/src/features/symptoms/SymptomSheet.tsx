import {
  createSymptomTextSchema,
  getSeverityLabel,
  isSevere,
  SEVERITIES,
  SYMPTOM_TYPE_LABELS,
  toDeleteWrite,
  toSaveWrite,
  toSymptomText,
} from '@evenstep/core';
import { zodResolver } from '@hookform/resolvers/zod';
import { useLocalSearchParams } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { Button, toChipOptions } from '../../design/index.ts';
import { useServices } from '../../services/ServicesContext.ts';
import {
  DeleteButton,
  FormChipGroup,
  FormNoteField,
  FormRecordTimeField,
  FormTextField,
  useRecordId,
} from '../forms/index.ts';
import { SheetScreen, useDiscardGuard } from '../navigation/index.ts';
import { useEditedRecord, useWriteRecords } from '../session/index.ts';

const TYPE_OPTIONS = toChipOptions(SYMPTOM_TYPE_LABELS);
const SEVERITY_OPTIONS = SEVERITIES.map((value) => ({
  value,
  label: `${value} ${getSeverityLabel(value)}`,
}));

const SEVERE_HINT =
  'Nobody is alerted by this entry. Contact your prescriber about a severe side effect, or emergency services if it can’t wait.';

export function SymptomSheet(): ReactNode {
  const editedSymptom = useEditedRecord('symptom', useLocalSearchParams<{ id?: string }>().id);
  const id = useRecordId(editedSymptom?.id);
  const { getNow } = useServices();
  const writeRecords = useWriteRecords();
  const [defaultValues] = useState(() => toSymptomText(editedSymptom, getNow()));
  const { control, formState, handleSubmit } = useForm({
    defaultValues,
    resolver: zodResolver(createSymptomTextSchema(getNow)),
  });
  const [type, severity] = useWatch({ control, name: ['type', 'severity'] });
  const closeSheet = useDiscardGuard(formState.isDirty);

  const saveSymptom = handleSubmit((fields) => {
    if (writeRecords([toSaveWrite('symptom', { id, ...fields })])) closeSheet();
  });

  return (
    <SheetScreen
      title={editedSymptom ? 'Edit side effect' : 'Log a side effect'}
      hasUnsavedChanges={formState.isDirty}
    >
      <FormChipGroup
        control={control}
        name="type"
        label="What do you feel?"
        options={TYPE_OPTIONS}
      />
      {type === 'other' && (
        <FormTextField control={control} name="customText" label="Name of the side effect" />
      )}
      <FormChipGroup
        control={control}
        name="severity"
        label="How strong is it?"
        options={SEVERITY_OPTIONS}
        hint={severity !== null && isSevere(severity) ? SEVERE_HINT : undefined}
      />
      <FormRecordTimeField control={control} name="time" label="Time" />
      <FormNoteField control={control} name="note" />
      <Button label="Save side effect" onPress={saveSymptom} />
      {editedSymptom && (
        <DeleteButton
          recordName="side effect"
          writes={[toDeleteWrite('symptom', id)]}
          onDeleted={closeSheet}
        />
      )}
    </SheetScreen>
  );
}
