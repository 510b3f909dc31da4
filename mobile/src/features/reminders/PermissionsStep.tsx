import type { ReactNode } from 'react';
import { OnboardingStep, type StepProps } from '../onboarding/OnboardingStep.tsx';

export function PermissionsStep({ navigation }: StepProps): ReactNode {
  return (
    <OnboardingStep
      navigation={navigation}
      title="Reminders and health data"
      description="Both are optional."
      continueLabel="Finish"
      onContinue={navigation.goToNextStep}
    />
  );
}
