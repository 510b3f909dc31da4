import {
  findUntrackedLevels,
  formatDose,
  type TreatmentHistory,
  type UntrackedLevels,
} from '@evenstep/core';
import { Redirect } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { FormProvider } from 'react-hook-form';
import { AppText, Button, Card, Divider, SPACING } from '../../design/index.ts';
import { FormDateField, useAsyncAction } from '../forms/index.ts';
import { MedicationFields } from '../treatmentFields/MedicationFields.tsx';
import { EarlierLevelFields } from './EarlierLevelFields.tsx';
import { EditScreen } from './EditScreen.tsx';
import { StartWeightFields } from './StartWeightFields.tsx';
import { useEarlierHistoryForm } from './useEarlierHistoryForm.ts';
import { useEarlierLevelList } from './useEarlierLevelList.ts';
import { useMedicationChoiceForm } from './useMedicationChoiceForm.ts';
import { useTreatmentHistory } from './useTreatmentHistory.ts';

interface StartedEarlierFormProps {
  history: TreatmentHistory;
  untracked: UntrackedLevels;
}

function StartedEarlierForm({ history, untracked }: StartedEarlierFormProps): ReactNode {
  const { medication, lastLevel, lastLevelBounds } = untracked;
  const { form, getWrites } = useEarlierHistoryForm(history, untracked);
  const levelList = useEarlierLevelList(form.control, medication);
  const medicationForm = useMedicationChoiceForm(null);
  const [isAddingMedication, setIsAddingMedication] = useState(false);

  function closeMedicationForm(): void {
    setIsAddingMedication(false);
    medicationForm.reset();
  }

  const addition = useAsyncAction<[]>(
    medicationForm.handleSubmit((choice) => {
      levelList.addMedication(choice.medication);
      closeMedicationForm();
    }),
  );

  return (
    <EditScreen
      title="I started earlier"
      form={form}
      getWrites={getWrites}
      nestedAction={isAddingMedication && <Button label="Add medication" onPress={addition.run} />}
    >
      <AppText color="mutedText">
        Add what you took before you used Evenstep. Rough dates are fine. That time shows as not
        tracked and doesn’t affect your streak.
      </AppText>
      <FormDateField
        control={form.control}
        name="lastLevelDate"
        label={`Started ${medication.name} ${formatDose(lastLevel.amountMg)} on`}
        {...lastLevelBounds}
      />
      <EarlierLevelFields levelList={levelList} />
      {isAddingMedication ? (
        <Card style={{ paddingBottom: SPACING.xs }}>
          <FormProvider {...medicationForm}>
            <MedicationFields amountLabel="Last dose you took" />
          </FormProvider>
          <Button variant="text" label="Cancel" onPress={closeMedicationForm} />
        </Card>
      ) : (
        <Button
          variant="text"
          label="I took another medication before"
          onPress={() => setIsAddingMedication(true)}
        />
      )}
      <Divider />
      <StartWeightFields firstDate={levelList.firstDate} />
    </EditScreen>
  );
}

export function StartedEarlierScreen(): ReactNode {
  const history = useTreatmentHistory();
  const [untracked] = useState(() => findUntrackedLevels(history));
  if (!untracked) return <Redirect href="/" />;
  return <StartedEarlierForm history={history} untracked={untracked} />;
}
