import {
  createProfileFormSchema,
  findLatestWeight,
  getChangedProfileFields,
  getNutritionTargets,
  parseValidProfileFields,
  toProfileFormText,
  type NutritionTargets,
  type ProfileEdits,
  type ProfileFormText,
  type UnitSystem,
} from '@evenstep/core';
import { zodResolver } from '@hookform/resolvers/zod';
import { useState } from 'react';
import { useForm, type UseFormReturn } from 'react-hook-form';
import { getProfile } from '../../db/profiles.ts';
import { listRecords } from '../../db/records.ts';
import { useServices } from '../../services/ServicesContext.ts';
import { useDiscardGuard } from '../navigation/index.ts';
import { useSession, useUpdateProfile } from '../session/index.ts';
import { useToday } from '../time/index.ts';
import { useWeightConfirmation } from '../weight/useWeightConfirmation.ts';

interface ProfileForm {
  form: UseFormReturn<ProfileFormText, unknown, ProfileEdits>;
  unitSystem: UnitSystem;
  /** Returns the targets that apply to `values` when the user sets none. */
  calculateTargets: (values: ProfileFormText) => NutritionTargets;
  submitForm: () => Promise<void>;
}

export function useProfileForm(): ProfileForm {
  const { database } = useSession();
  const { decimalSeparator } = useServices().locale;
  const today = useToday();
  const confirmUnusualWeight = useWeightConfirmation();
  const updateProfile = useUpdateProfile();

  // Read once, so that a sync cannot change the units of text that is already typed.
  const [profile] = useState(() => getProfile(database));
  const [weightEntries] = useState(() => listRecords(database, 'weightEntry'));
  const latestWeightKg = findLatestWeight(weightEntries)?.weightKg ?? null;
  const { unitSystem } = profile;

  const schema = createProfileFormSchema({ profile, decimalSeparator, today });
  const defaultValues = toProfileFormText({ profile, decimalSeparator, today, weightEntries });
  const form = useForm<ProfileFormText, unknown, ProfileEdits>({
    defaultValues,
    resolver: zodResolver(schema),
  });
  const leaveScreen = useDiscardGuard(form.formState.isDirty);

  function calculateTargets(values: ProfileFormText): NutritionTargets {
    const edits = parseValidProfileFields({ schema, values, defaultValues });
    const editedProfile = { ...profile, ...edits, proteinTargetG: null, calorieTargetKcal: null };
    return getNutritionTargets({ profile: editedProfile, latestWeightKg, today });
  }

  // A mistyped start weight would award a milestone, which cannot be undone.
  async function confirmStartWeight(edits: ProfileEdits): Promise<boolean> {
    const { startWeightKg: weightKg, startWeightDate: date } = edits;
    if (weightKg === null || date === null || weightKg === profile.startWeightKg) return true;
    return confirmUnusualWeight({ weightEntries, baseline: null, date, weightKg, unitSystem });
  }

  const submitForm = form.handleSubmit(async (edits) => {
    if (!(await confirmStartWeight(edits))) return;
    if (updateProfile(getChangedProfileFields(profile, edits))) leaveScreen();
  });

  return { form, unitSystem, calculateTargets, submitForm };
}
