import { SEX_LABELS, type Sex } from '@evenstep/core';
import type { ReactNode } from 'react';
import { useFormContext } from 'react-hook-form';
import { toChipOptions } from '../../design/index.ts';
import { FormChipGroup, FormTextField } from '../forms/index.ts';

const SEX_OPTIONS = [...toChipOptions(SEX_LABELS), { value: null, label: 'Rather not say' }];

/** Edits `birthYear` and `sex` of the enclosing `FormProvider`. */
export function DemographicFields(): ReactNode {
  const { control } = useFormContext<{ birthYear: string; sex: Sex | null }>();
  return (
    <>
      <FormTextField
        control={control}
        name="birthYear"
        label="Birth year (optional)"
        inputMode="numeric"
      />
      <FormChipGroup
        control={control}
        name="sex"
        label="Sex (optional)"
        hint="These two make your calorie target more accurate."
        options={SEX_OPTIONS}
      />
    </>
  );
}
