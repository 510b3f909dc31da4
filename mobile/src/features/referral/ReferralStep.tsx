import type { ReactNode } from 'react';
import { OnboardingStep, type StepProps } from '../onboarding/OnboardingStep.tsx';

export function ReferralStep({ navigation }: StepProps): ReactNode {
  return (
    <OnboardingStep
      navigation={navigation}
      title="Have a friend’s code?"
      description="You both get 30 days of Pro."
      continueLabel="Continue"
      onContinue={navigation.goToNextStep}
    />
  );
}
