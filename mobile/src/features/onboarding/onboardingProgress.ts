import { findPrescription, MIN_RECORD_DATE } from '@evenstep/core';
import { findProfile } from '../../db/profiles.ts';
import { defineQuery } from '../../db/query.ts';
import { defineSetting } from '../../db/settings.ts';
import { treatmentQuery } from '../../db/treatment.ts';

/** Each step saves its answers, so onboarding resumes at this index after the app closes. */
export const onboardingStepSetting = defineSetting<number | null>('onboardingStepIndex', null);

/** Returns the index of the step to show, or null for a user who has finished. */
export const onboardingStepQuery = defineQuery(
  ['profile', ...treatmentQuery.sources, ...onboardingStepSetting.sources],
  (database) => {
    const hasPrescription =
      findPrescription(treatmentQuery.loadResult(database), MIN_RECORD_DATE) !== null;
    return hasPrescription && findProfile(database)
      ? onboardingStepSetting.loadResult(database)
      : 0;
  },
);
