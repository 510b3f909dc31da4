import type { ReactNode } from 'react';
import { Button } from '../../design/index.ts';
import { openSymptomSheet } from './openSymptomSheet.ts';

export function AddSymptomButton(): ReactNode {
  return (
    <Button
      variant="text"
      label="Add"
      accessibilityLabel="Add a side effect"
      onPress={openSymptomSheet}
    />
  );
}
