import Dumbbell from 'lucide-react-native/icons/dumbbell';
import UserRound from 'lucide-react-native/icons/user-round';
import type { ReactNode } from 'react';
import { FormProvider } from 'react-hook-form';
import { Button, Card, CardHeader } from '../../design/index.ts';
import { FormTextField } from '../forms/index.ts';
import { StackScreen } from '../navigation/index.ts';
import { DemographicFields } from '../profileFields/DemographicFields.tsx';
import { FitnessFields } from '../profileFields/FitnessFields.tsx';
import { HeightField } from '../profileFields/HeightField.tsx';
import { TargetsCard } from './TargetsCard.tsx';
import { useProfileForm } from './useProfileForm.ts';
import { WeightGoalCard } from './WeightGoalCard.tsx';

export function ProfileScreen(): ReactNode {
  const { form, unitSystem, calculateTargets, submitForm } = useProfileForm();
  return (
    <StackScreen title="Profile and goals" footer={<Button label="Save" onPress={submitForm} />}>
      <FormProvider {...form}>
        <WeightGoalCard unitSystem={unitSystem} />
        <TargetsCard calculateTargets={calculateTargets} />
        <Card>
          <CardHeader Icon={UserRound} title="About you" />
          <FormTextField
            control={form.control}
            name="displayName"
            label="Name (optional)"
            hint="Shown on your provider report."
            autoComplete="name"
            autoCapitalize="words"
          />
          <HeightField unitSystem={unitSystem} />
          <DemographicFields />
        </Card>
        <Card>
          <CardHeader Icon={Dumbbell} title="Exercise" />
          <FitnessFields />
        </Card>
      </FormProvider>
    </StackScreen>
  );
}
