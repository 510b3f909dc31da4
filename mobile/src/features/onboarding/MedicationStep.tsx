import { MEDICAL_DISCLAIMER } from '@evenstep/core';
import { router } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { FormProvider, useWatch } from 'react-hook-form';
import { Banner, SwitchRow } from '../../design/index.ts';
import { SignOutButton } from '../account/SignOutButton.tsx';
import { FormDateField, FormTimeField } from '../forms/index.ts';
import { useToday } from '../time/index.ts';
import { MedicationFields } from '../treatmentFields/MedicationFields.tsx';
import { ScheduleFields } from '../treatmentFields/ScheduleFields.tsx';
import { OnboardingStep, type StepProps } from './OnboardingStep.tsx';
import { useMedicationStep } from './useMedicationStep.ts';

export function MedicationStep({ navigation }: StepProps): ReactNode {
  const today = useToday();
  const { form, saveAnswers } = useMedicationStep();
  const [hasStartedEarlier, setHasStartedEarlier] = useState(false);
  const scheduleType = useWatch({ control: form.control, name: 'schedule.scheduleType' });

  const submitStep = form.handleSubmit(async (answers) => {
    if (!(await saveAnswers(answers))) return;
    navigation.goToNextStep();
    if (hasStartedEarlier) router.navigate('/started-earlier');
  });

  return (
    <OnboardingStep
      navigation={navigation}
      title="What do you take?"
      description="Enter what your prescriber gave you. You can change it later."
      headerAction={<SignOutButton />}
      onContinue={submitStep}
    >
      <FormProvider {...form}>
        <MedicationFields
          amountLabel="Current dose"
          onProductChange={(product) =>
            form.setValue('schedule.scheduleType', product.defaultScheduleType)
          }
        />
        <ScheduleFields />
      </FormProvider>
      {scheduleType === 'interval' && (
        <FormDateField
          control={form.control}
          name="nextDoseDate"
          label="Next dose"
          minimumDate={today}
        />
      )}
      <FormTimeField control={form.control} name="reminderTime" label="Reminder time" />
      <SwitchRow
        title="I started earlier"
        subtitle="Add your earlier doses and start weight next."
        value={hasStartedEarlier}
        onChange={setHasStartedEarlier}
      />
      <Banner tone="info" message={MEDICAL_DISCLAIMER} />
    </OnboardingStep>
  );
}
