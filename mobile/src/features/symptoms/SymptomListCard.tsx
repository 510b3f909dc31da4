import type { Symptom } from '@evenstep/core';
import NotebookPen from 'lucide-react-native/icons/notebook-pen';
import type { PropsWithChildren, ReactNode } from 'react';
import { Card, CardHeader, DividedList, SPACING } from '../../design/index.ts';
import { AddSymptomButton } from './AddSymptomButton.tsx';
import { SymptomRow } from './SymptomRow.tsx';

// Rows have their own vertical padding.
const LIST_CARD_STYLE = { gap: SPACING.xs, paddingBottom: SPACING.sm };

/** Renders `children` below the rows. */
export function SymptomListCard({
  symptoms,
  children,
}: PropsWithChildren<{ symptoms: Symptom[] }>): ReactNode {
  const hasRows = symptoms.length > 0;
  return (
    <Card style={hasRows && LIST_CARD_STYLE}>
      <CardHeader title="Side effects" Icon={NotebookPen} trailing={<AddSymptomButton />} />
      {hasRows && (
        <DividedList>
          {symptoms.map((symptom) => (
            <SymptomRow key={symptom.id} symptom={symptom} />
          ))}
        </DividedList>
      )}
      {children}
    </Card>
  );
}
