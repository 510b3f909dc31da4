import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import type { PropsWithChildren, ReactNode } from 'react';
import {
  AppText,
  Button,
  Caption,
  Column,
  IconButton,
  MIN_TOUCH_SIZE,
  ProgressBar,
  Row,
  Screen,
  SPACING,
} from '../../design/index.ts';

interface StepNavigation {
  stepIndex: number;
  stepCount: number;
  goToPreviousStep: () => void;
  /** After the last step, this finishes onboarding. */
  goToNextStep: () => void;
}

export interface StepProps {
  navigation: StepNavigation;
}

interface OnboardingStepProps extends StepProps, PropsWithChildren {
  title: string;
  description: string;
  continueLabel?: string;
  isBusy?: boolean;
  onContinue: () => unknown;
  /** Replaces Skip, in a step that is required. */
  headerAction?: ReactNode;
}

/** The frame of one step: progress, Back, Skip and Continue. */
export function OnboardingStep({
  navigation,
  continueLabel = 'Continue',
  ...props
}: OnboardingStepProps): ReactNode {
  const { stepIndex, stepCount } = navigation;
  const progressText = `Step ${stepIndex + 1} of ${stepCount}`;
  const header = (
    <Column gap="xs" style={{ paddingHorizontal: SPACING.md, paddingVertical: SPACING.sm }}>
      <Row
        gap="none"
        style={{ minHeight: MIN_TOUCH_SIZE, marginLeft: stepIndex > 0 ? -SPACING.sm : 0 }}
      >
        {stepIndex > 0 && (
          <IconButton label="Back" Icon={ArrowLeft} onPress={navigation.goToPreviousStep} />
        )}
        <Caption style={{ flex: 1 }}>{progressText}</Caption>
        {props.headerAction ?? (
          <Button variant="text" label="Skip" onPress={navigation.goToNextStep} />
        )}
      </Row>
      <ProgressBar label="Setup progress" fraction={(stepIndex + 1) / stepCount} />
    </Column>
  );

  return (
    <Screen
      header={header}
      footer={<Button label={continueLabel} isBusy={props.isBusy} onPress={props.onContinue} />}
    >
      <Column gap="xs">
        <AppText role="heading" variant="title">
          {props.title}
        </AppText>
        <AppText color="mutedText">{props.description}</AppText>
      </Column>
      {props.children}
    </Screen>
  );
}
