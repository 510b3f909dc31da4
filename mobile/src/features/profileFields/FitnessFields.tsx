import {
  EQUIPMENT_LABELS,
  FITNESS_LEVEL_LABELS,
  WORKOUT_LOCATION_LABELS,
  type Equipment,
  type Profile,
} from '@evenstep/core';
import type { ReactNode } from 'react';
import { useFormContext } from 'react-hook-form';
import { toChipOptions } from '../../design/index.ts';
import { FormChipGroup, FormMultiChipGroup } from '../forms/index.ts';

export type FitnessValues = Pick<Profile, 'fitnessLevel' | 'location'> & { equipment: Equipment[] };

export function toFitnessValues({ fitnessLevel, location, equipment }: Profile): FitnessValues {
  return { fitnessLevel, location, equipment: equipment ?? [] };
}

/** Edits the `FitnessValues` of the enclosing `FormProvider`. */
export function FitnessFields(): ReactNode {
  const { control } = useFormContext<FitnessValues>();
  return (
    <>
      <FormChipGroup
        control={control}
        name="fitnessLevel"
        label="Fitness level"
        options={toChipOptions(FITNESS_LEVEL_LABELS)}
      />
      <FormChipGroup
        control={control}
        name="location"
        label="Where you work out"
        options={toChipOptions(WORKOUT_LOCATION_LABELS)}
      />
      <FormMultiChipGroup
        control={control}
        name="equipment"
        label="Equipment you can use"
        hint="Leave these off if you have none."
        options={toChipOptions(EQUIPMENT_LABELS)}
      />
    </>
  );
}
