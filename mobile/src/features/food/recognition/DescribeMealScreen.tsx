import { createEmptyFoodDraft, mealTextRequestSchema } from '@evenstep/core';
import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { FormTextField } from '../../forms/index.ts';
import { StackScreen, useDiscardGuard } from '../../navigation/index.ts';
import { MealFlow, type InputStepProps } from '../editor/MealFlow.tsx';
import { RecognitionFooter } from './RecognitionFooter.tsx';
import { useMealRecognition } from './useMealRecognition.ts';

function DescriptionStep({ onResult }: InputStepProps): ReactNode {
  const { control, formState, getValues, handleSubmit } = useForm({
    resolver: zodResolver(mealTextRequestSchema),
    defaultValues: { description: '' },
  });
  const recognition = useMealRecognition(onResult);
  useDiscardGuard(formState.isDirty);

  const footer = (
    <RecognitionFooter
      recognition={recognition}
      onSubmit={handleSubmit((request) => recognition.run(request))}
      onEnterManually={() =>
        onResult({ method: 'describe', foods: [createEmptyFoodDraft(getValues('description'))] })
      }
    />
  );

  return (
    <StackScreen title="Describe a meal" footer={footer}>
      <FormTextField
        control={control}
        name="description"
        label="What did you eat?"
        placeholder="Two scrambled eggs, half a slice of toast and a small latte"
        hint="Amounts make the estimate better. You can edit it before saving."
        multiline
        numberOfLines={5}
        autoFocus
        readOnly={recognition.isRunning}
      />
    </StackScreen>
  );
}

export function DescribeMealScreen(): ReactNode {
  return <MealFlow InputStep={DescriptionStep} />;
}
