import type { ReportFormValues } from '@evenstep/core';
import type { ReactNode } from 'react';
import { Card } from '../../design/index.ts';
import { FormNoteField, FormTextField, type ControlProps } from '../forms/index.ts';

export function VisitCard({ control }: Pick<ControlProps<ReportFormValues>, 'control'>): ReactNode {
  return (
    <Card>
      <FormTextField
        control={control}
        name="patientName"
        label="Your name"
        hint="As your clinic knows it. It’s on every page."
        autoCapitalize="words"
        autoComplete="name"
      />
      <FormNoteField
        control={control}
        name="questions"
        label="Questions for the visit (optional)"
        placeholder="What do you want to ask?"
      />
    </Card>
  );
}
