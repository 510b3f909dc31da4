import { localDateSchema, toDeleteWrite } from '@evenstep/core';
import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { Controller } from 'react-hook-form';
import { doseLoggingQuery } from '../../db/treatment.ts';
import { Banner, Button } from '../../design/index.ts';
import {
  DeleteButton,
  FormNoteField,
  FormRecordTimeField,
  useAsyncAction,
} from '../forms/index.ts';
import { SheetScreen, useDiscardGuard } from '../navigation/index.ts';
import { useEditedRecord, useQuery } from '../session/index.ts';
import { DoseAmountField } from '../treatmentFields/DoseAmountField.tsx';
import type { DoseSheetParams } from './openDoseSheet.ts';
import { SiteField } from './SiteField.tsx';
import { useDoseForm } from './useDoseForm.ts';
import { useDoseSubmission } from './useDoseSubmission.ts';

export function DoseSheet(): ReactNode {
  const params = useLocalSearchParams<DoseSheetParams>();
  const editedLog = useEditedRecord('doseLog', params.id);
  const context = useQuery(doseLoggingQuery);
  const { form, date, medication, suggestedSite, applyDefaultsOfTime } = useDoseForm(
    context,
    editedLog,
    localDateSchema.safeParse(params.date).data,
  );
  const { control, formState } = form;
  const closeSheet = useDiscardGuard(formState.isDirty);
  const submitDose = useDoseSubmission(context, editedLog);
  const otherLogs = context.doseLogs.filter(({ id }) => id !== editedLog?.id);

  const submission = useAsyncAction(
    form.handleSubmit(async (fields) => {
      if (await submitDose(fields, medication)) closeSheet();
    }),
  );

  return (
    <SheetScreen title={editedLog ? 'Edit dose' : 'Log dose'} hasUnsavedChanges={formState.isDirty}>
      <DoseAmountField
        key={medication.id}
        control={control}
        name="amountText"
        label={medication.name}
        productId={medication.productId}
      />
      {medication.form === 'injection' && (
        <Controller
          control={control}
          name="site"
          render={({ field }) => (
            <SiteField
              date={date}
              otherLogs={otherLogs}
              suggestedSite={suggestedSite}
              value={field.value}
              onChange={field.onChange}
            />
          )}
        />
      )}
      <FormRecordTimeField
        control={control}
        name="time"
        label="Time"
        onTimeChange={applyDefaultsOfTime}
      />
      <FormNoteField control={control} name="note" />
      <Banner tone="danger" message={submission.errorMessage} />
      <Button label="Save dose" onPress={submission.run} />
      {editedLog && (
        <DeleteButton
          recordName="dose"
          writes={[toDeleteWrite('doseLog', editedLog.id)]}
          onDeleted={closeSheet}
        />
      )}
    </SheetScreen>
  );
}
