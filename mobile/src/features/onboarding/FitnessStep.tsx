import type { ReactNode } from 'react';
import { FormProvider, useForm } from 'react-hook-form';
import { FitnessFields, toFitnessValues } from '../profileFields/FitnessFields.tsx';
import { useProfile, useUpdateProfile } from '../session/index.ts';
import { OnboardingStep, type StepProps } from './OnboardingStep.tsx';

export function FitnessStep({ navigation }: StepProps): ReactNode {
  const updateProfile = useUpdateProfile();
  const form = useForm({ defaultValues: toFitnessValues(useProfile()) });

  const submitStep = form.handleSubmit((answers) => {
    if (updateProfile(answers)) navigation.goToNextStep();
  });

  return (
    <OnboardingStep
      navigation={navigation}
      title="How do you like to exercise?"
      description="Evenstep fits your workouts to these answers."
      onContinue={submitStep}
    >
      <FormProvider {...form}>
        <FitnessFields />
      </FormProvider>
    </OnboardingStep>
  );
}
