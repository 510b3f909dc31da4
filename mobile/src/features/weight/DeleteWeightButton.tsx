import {
  isStartWeightEntry,
  toDeleteWrite,
  toStartWeightWrite,
  type WeightEntry,
} from '@evenstep/core';
import type { ReactNode } from 'react';
import { DeleteButton } from '../forms/index.ts';
import { useProfile } from '../session/index.ts';

const START_WEIGHT_MESSAGE =
  'This is your start weight. Without it, progress is measured from the earliest weight you enter.';

interface DeleteWeightButtonProps {
  entry: WeightEntry;
  onDeleted: () => void;
}

/** Also clears the profile's copy of `entry`, which would otherwise stay in charts and reports. */
export function DeleteWeightButton({ entry, onDeleted }: DeleteWeightButtonProps): ReactNode {
  const profile = useProfile();
  const isStartWeight = isStartWeightEntry(entry, profile);
  const profileWrites = isStartWeight ? [toStartWeightWrite(profile, null)] : [];
  return (
    <DeleteButton
      recordName="weight"
      message={isStartWeight ? START_WEIGHT_MESSAGE : undefined}
      writes={[toDeleteWrite('weightEntry', entry.id), ...profileWrites]}
      onDeleted={onDeleted}
    />
  );
}
