import {
  createBodyAnswersSchema,
  getBodyAnswerWrites,
  toBodyAnswersText,
  UNIT_SYSTEM_LABELS,
  WEIGHT_UNITS,
  type BodyAnswers,
  type BodyAnswersText,
} from '@evenstep/core';
import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactNode } from 'react';
import { FormProvider, useForm, useWatch } from 'react-hook-form';
import { toChipOptions } from '../../design/index.ts';
import { useServices } from '../../services/ServicesContext.ts';
import { FormChipGroup, FormNumberField } from '../forms/index.ts';
import { DemographicFields } from '../profileFields/DemographicFields.tsx';
import { HeightField } from '../profileFields/HeightField.tsx';
import { useProfile, useWriteRecords } from '../session/index.ts';
import { useToday } from '../time/index.ts';
import { OnboardingStep, type StepProps } from './OnboardingStep.tsx';

export function BodyStep({ navigation }: StepProps): ReactNode {
  const { decimalSeparator } = useServices().locale;
  const today = useToday();
  const profile = useProfile();
  const writeRecords = useWriteRecords();

  const form = useForm<BodyAnswersText, unknown, BodyAnswers>({
    defaultValues: toBodyAnswersText({ profile, decimalSeparator, today }),
    resolver: (values, ...resolverArguments) =>
      zodResolver(
        createBodyAnswersSchema({ unitSystem: values.unitSystem, decimalSeparator, today }),
      )(values, ...resolverArguments),
  });
  const unitSystem = useWatch({ control: form.control, name: 'unitSystem' });

  const submitStep = form.handleSubmit((answers) => {
    if (writeRecords(getBodyAnswerWrites({ answers, profile, today }))) navigation.goToNextStep();
  });

  return (
    <OnboardingStep
      navigation={navigation}
      title="About you"
      description="These set your protein and calorie targets, and your BMI."
      onContinue={submitStep}
    >
      <FormProvider {...form}>
        <FormChipGroup
          control={form.control}
          name="unitSystem"
          label="Units"
          options={toChipOptions(UNIT_SYSTEM_LABELS)}
        />
        <HeightField unitSystem={unitSystem} />
        <FormNumberField
          control={form.control}
          name="currentWeight"
          label="Current weight"
          unit={WEIGHT_UNITS[unitSystem]}
        />
        <FormNumberField
          control={form.control}
          name="goalWeight"
          label="Goal weight"
          unit={WEIGHT_UNITS[unitSystem]}
        />
        <DemographicFields />
      </FormProvider>
    </OnboardingStep>
  );
}
