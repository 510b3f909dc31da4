import { REFERRAL_REWARD_DAYS } from '@evenstep/core';
import type { ReactNode } from 'react';
import { OnboardingStep, type StepProps } from '../onboarding/OnboardingStep.tsx';
import { RedeemFields } from './RedeemFields.tsx';
import { useRedeemForm } from './useRedeemForm.ts';

export function ReferralStep({ navigation }: StepProps): ReactNode {
  const form = useRedeemForm();
  return (
    <OnboardingStep
      navigation={navigation}
      title="Have a friend’s code?"
      description={`You both get ${REFERRAL_REWARD_DAYS} days of Pro.`}
      continueLabel={form.hasUnsentCode ? 'Redeem code' : 'Continue'}
      isBusy={form.isRunning}
      onContinue={form.hasUnsentCode ? form.submitCode : navigation.goToNextStep}
    >
      <RedeemFields form={form} />
    </OnboardingStep>
  );
}
