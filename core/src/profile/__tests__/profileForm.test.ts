import { describe, expect, it } from 'vitest';
import { createProfile, createWeightEntry } from '../../../test/factories.ts';
import { createProfileFormSchema, getChangedProfileFields, toProfileFormText } from '../index.ts';

function parseForm(profile, typedValues, weightEntries = []) {
  const options = { profile, decimalSeparator: '.', today: '2027-01-11' } as const;
  const initialValues = toProfileFormText({ ...options, weightEntries });
  return createProfileFormSchema(options).safeParse({ ...initialValues, ...typedValues });
}

function getChanges(profile, typedValues, weightEntries = []) {
  return getChangedProfileFields(profile, parseForm(profile, typedValues, weightEntries).data);
}

describe('the profile form', () => {
  it('keeps skipped answers null', () => {
    expect(getChanges(createProfile(), {})).toEqual({});
  });

  it('keeps stored metric values that an imperial form rounds', () => {
    const profile = createProfile({
      unitSystem: 'imperial',
      heightCm: 171,
      startWeightKg: 95,
      startWeightDate: '2026-11-02',
      goalWeightKg: 80,
      equipment: ['dumbbells'],
    });

    expect(getChanges(profile, { displayName: ' Dana ' })).toEqual({ displayName: 'Dana' });
  });

  it('dates a new start weight at the first weight entry', () => {
    const weightEntries = ['2027-01-08', '2027-01-05'].map((date) => createWeightEntry({ date }));

    expect(getChanges(createProfile(), { startWeight: '96,5' }, weightEntries)).toEqual({
      startWeightKg: 96.5,
      startWeightDate: '2027-01-05',
    });
  });

  it('clears the date with the start weight', () => {
    const profile = createProfile({ startWeightKg: 95, startWeightDate: '2027-01-04' });

    expect(getChanges(profile, { startWeight: '' })).toEqual({
      startWeightKg: null,
      startWeightDate: null,
    });
  });

  it('accepts a calorie target with a grouping separator', () => {
    expect(getChanges(createProfile(), { calorieTargetKcal: '1,500' })).toEqual({
      calorieTargetKcal: 1500,
    });
  });

  it.each([
    ['proteinTargetG', '59', 'Enter a target between 60 and 250 g.'],
    ['proteinTargetG', '251', 'Enter a target between 60 and 250 g.'],
    ['calorieTargetKcal', '1199', 'Enter a target between 1,200 and 10,000 kcal.'],
    ['startWeightDate', '2027-01-12', 'Choose today or an earlier date.'],
  ])('rejects %s %s', (fieldName, text, message) => {
    expect(parseForm(createProfile(), { [fieldName]: text }).error.issues).toMatchObject([
      { path: [fieldName], message },
    ]);
  });
});
