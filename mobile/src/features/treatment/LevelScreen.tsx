import {
  canDeleteLevel,
  DOSE_CHANGE_REASON_LABELS,
  formatDose,
  formatShortDate,
  getPrescription,
  isSwitchLevel,
  MEDICAL_DISCLAIMER,
  toDeleteWrite,
  type DoseChangeReason,
  type TreatmentHistory,
} from '@evenstep/core';
import { router, useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { useController } from 'react-hook-form';
import { AppText, Banner, Caption, ChipGroup, toChipOptions } from '../../design/index.ts';
import { DeleteButton, FormDateField, FormNoteField } from '../forms/index.ts';
import { useEditedRecord } from '../session/index.ts';
import { DoseAmountField } from '../treatmentFields/DoseAmountField.tsx';
import { EditScreen } from './EditScreen.tsx';
import { useLevelForm } from './useLevelForm.ts';
import { useTreatmentHistory } from './useTreatmentHistory.ts';

/** A second press clears the reason, because it is optional. */
function ReasonField(): ReactNode {
  const { field } = useController<{ changeReason: DoseChangeReason | null }>({
    name: 'changeReason',
  });
  return (
    <ChipGroup
      label="Reason (optional)"
      options={toChipOptions(DOSE_CHANGE_REASON_LABELS)}
      value={field.value}
      onChange={(reason) => field.onChange(reason === field.value ? null : reason)}
    />
  );
}

function formatCurrentDose(history: TreatmentHistory): string {
  const { medication, level } = getPrescription(history, history.today);
  return `Your dose now is ${medication.name} ${formatDose(level.amountMg)}.`;
}

export function LevelScreen(): ReactNode {
  const history = useTreatmentHistory();
  const level = useEditedRecord('doseLevel', useLocalSearchParams<{ id?: string }>().id);
  const { form, medication, bounds, getWrites } = useLevelForm(history, level);

  return (
    <EditScreen
      title={level ? 'Edit dose level' : 'Change dose'}
      form={form}
      getWrites={getWrites}
      renderRemoval={(onRemoved) =>
        level &&
        canDeleteLevel(history, level) && (
          <DeleteButton
            recordName="dose level"
            message="The doses you logged stay as they are."
            writes={[toDeleteWrite('doseLevel', level.id)]}
            onDeleted={onRemoved}
          />
        )
      }
    >
      {!level && <AppText color="mutedText">{formatCurrentDose(history)}</AppText>}
      <DoseAmountField
        key={medication.id}
        control={form.control}
        name="amountText"
        label={medication.name}
        productId={medication.productId}
      />
      {level && isSwitchLevel(history, level) ? (
        <Banner
          tone="info"
          message={`This level starts with your switch on ${formatShortDate(level.startDate, history.today)}.`}
          action={{
            label: 'Edit the switch',
            onPress: () =>
              router.replace({ pathname: '/treatment/medication', params: { id: medication.id } }),
          }}
        />
      ) : (
        <FormDateField
          control={form.control}
          name="startDate"
          label="Starting"
          hint="Past or future. Logged doses don’t change."
          {...bounds}
        />
      )}
      <ReasonField />
      <FormNoteField control={form.control} name="note" />
      <Caption>{MEDICAL_DISCLAIMER}</Caption>
    </EditScreen>
  );
}
