import { useState, type ReactNode } from 'react';
import { Keyboard, View } from 'react-native';
import { useHardwareBack } from '../navigation/useHardwareBack.ts';
import { ReferralStep } from '../referral/ReferralStep.tsx';
import { PermissionsStep } from '../reminders/PermissionsStep.tsx';
import { useQuery, useSaveSetting } from '../session/index.ts';
import { BodyStep } from './BodyStep.tsx';
import { FitnessStep } from './FitnessStep.tsx';
import { MedicationStep } from './MedicationStep.tsx';
import { onboardingStepQuery, onboardingStepSetting } from './onboardingProgress.ts';

const STEPS = [MedicationStep, BodyStep, FitnessStep, ReferralStep, PermissionsStep];

export function OnboardingScreen(): ReactNode {
  const currentIndex = useQuery(onboardingStepQuery) ?? STEPS.length - 1;
  const saveStepIndex = useSaveSetting(onboardingStepSetting);
  const [furthestIndex, setFurthestIndex] = useState(currentIndex);

  function goToStep(stepIndex: number): void {
    Keyboard.dismiss();
    setFurthestIndex(Math.max(furthestIndex, stepIndex));
    saveStepIndex(stepIndex < STEPS.length ? stepIndex : null);
  }

  useHardwareBack(currentIndex > 0 ? () => goToStep(currentIndex - 1) : null);

  // Visited steps stay mounted, so that Back keeps what the user typed.
  return STEPS.slice(0, Math.max(furthestIndex, currentIndex) + 1).map((Step, stepIndex) => (
    <View
      key={stepIndex}
      style={{ flex: 1, display: stepIndex === currentIndex ? 'flex' : 'none' }}
    >
      <Step
        navigation={{
          stepIndex,
          stepCount: STEPS.length,
          goToPreviousStep: () => goToStep(stepIndex - 1),
          goToNextStep: () => goToStep(stepIndex + 1),
        }}
      />
    </View>
  ));
}
