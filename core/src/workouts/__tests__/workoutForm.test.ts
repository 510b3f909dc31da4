import { describe, expect, it } from 'vitest';
import { createWorkoutTextSchema, restoreWorkoutText } from '../../index.ts';

const METRIC = { unitSystem: 'metric', decimalSeparator: '.' };
const IMPERIAL = { unitSystem: 'imperial', decimalSeparator: '.' };

function createText({ sessionDate = '2027-01-04', ...set } = {}) {
  const sets = [{ repsText: '10', weightText: '40', storedKg: 40, ...set }];
  return { sessionDate, exercises: [{ plannedExerciseId: 'exercise-1', sets }] };
}

function parseText(overrides, format = METRIC) {
  const schema = createWorkoutTextSchema({
    format,
    latestDate: '2027-01-04',
    occupiedDates: ['2027-01-01'],
  });
  return schema.safeParse(createText(overrides));
}

describe('createWorkoutTextSchema', () => {
  it.each([
    [{ weightText: ' 42,5 ', repsText: ' 9 ' }, METRIC, { weightKg: 42.5, reps: 9 }],
    [{ repsText: '0' }, METRIC, { reps: 0 }],
    [{ weightText: '88.2' }, IMPERIAL, { weightKg: 40 }],
    [{ weightText: '90' }, IMPERIAL, { weightKg: 40.823 }],
  ])('parses %j', (overrides, format, expectedSet) => {
    expect(parseText(overrides, format).data.sets).toMatchObject([expectedSet]);
  });

  it('omits a set without reps', () => {
    expect(parseText({ repsText: ' ', weightText: '' }).data.sets).toEqual([]);
  });

  it.each([
    [{ repsText: '8.5' }, 'Enter a whole number of reps from 0 to 200.'],
    [{ repsText: 'ten' }, 'Enter a whole number of reps from 0 to 200.'],
    [{ weightText: '' }, 'Enter a weight, or 0 for none.'],
    [{ weightText: '-5' }, 'Enter only a number, such as 12.5.'],
    [{ weightText: '4000' }, 'Enter at most 1,000 kg (2,204 lb).'],
    [{ sessionDate: '2027-01-05' }, 'This can’t be in the future.'],
    [
      { sessionDate: '2027-01-01' },
      'This workout is already logged on that date. Choose another date.',
    ],
  ])('rejects %j', (overrides, message) => {
    expect(parseText(overrides).error.issues).toMatchObject([{ message }]);
  });
});

describe('restoreWorkoutText', () => {
  const defaults = createText({
    sessionDate: '2027-01-06',
    repsText: '',
    weightText: '100',
    storedKg: 45.359,
  });

  it('keeps the date and converts a set that was typed in other units', () => {
    const saved = { text: createText({ weightText: '50' }), format: METRIC };

    expect(restoreWorkoutText(defaults, saved, IMPERIAL)).toEqual(
      createText({ weightText: '110.2', storedKg: 50 }),
    );
  });

  it('uses the current date and target when no set was entered', () => {
    const saved = { text: createText({ repsText: '' }), format: METRIC };

    expect(restoreWorkoutText(defaults, saved, IMPERIAL)).toEqual(defaults);
  });
});
