import { describe, expect, test } from 'vitest';
import {
  createHeightSchema,
  createOptionalWeightSchema,
  createWeightSchema,
  formatHeightText,
  formatWeightText,
} from '../index.ts';

const METRIC = { unitSystem: 'metric', decimalSeparator: '.' };
const IMPERIAL = { unitSystem: 'imperial', decimalSeparator: '.' };

describe('weight field', () => {
  test.each([
    ['80.5', METRIC, 80.5],
    ['42,5', METRIC, 42.5],
    [' 80 kg ', METRIC, 80],
    ['80KG', METRIC, 80],
    ['176', IMPERIAL, 79.832],
    ['176 lbs', IMPERIAL, 79.832],
  ])('converts "%s"', (text, options, expectedKg) => {
    expect(createWeightSchema(options).parse(text)).toBe(expectedKg);
  });

  test.each([
    ['', METRIC, 'Enter a weight.'],
    ['176 lb', METRIC, 'Enter a number in kg, such as 80.5.'],
    ['kg', METRIC, 'Enter a number in kg, such as 80.5.'],
    ['805', METRIC, 'Enter a weight between 20 and 500 kg.'],
    ['17', IMPERIAL, 'Enter a weight between 45 and 1,102 lb.'],
  ])('rejects "%s"', (text, options, message) => {
    expect(createWeightSchema(options).safeParse(text).error?.issues).toMatchObject([{ message }]);
  });

  test('a cleared optional field is null', () => {
    expect(createOptionalWeightSchema({ ...METRIC, storedKg: 80 }).parse(' ')).toBeNull();
  });

  test('unchanged text keeps the stored value', () => {
    expect(createWeightSchema({ ...IMPERIAL, storedKg: 86.7 }).parse('191.1')).toBe(86.7);
  });

  test('80 to 700 lb is displayed as typed after a save in the other unit', () => {
    const poundSchema = createWeightSchema(IMPERIAL);
    const texts = Array.from({ length: 6201 }, (_, index) => String((800 + index) / 10));
    const displayedTexts = texts.map((text) => {
      const metricField = { ...METRIC, storedKg: poundSchema.parse(text) };
      const storedKg = createWeightSchema(metricField).parse(formatWeightText(metricField));
      return formatWeightText({ ...IMPERIAL, storedKg });
    });
    expect(displayedTexts).toEqual(texts);
  });
});

describe('height fields', () => {
  const BLANK = { centimeters: '', feet: '', inches: '' };

  test.each([
    [{ centimeters: '182,5 cm' }, METRIC, 182.5],
    [{ feet: '5’', inches: '7 in' }, IMPERIAL, 170.18],
    [{ feet: '6' }, IMPERIAL, 182.88],
    [{ inches: '67' }, IMPERIAL, 170.18],
    [{ centimeters: '170' }, IMPERIAL, null],
  ])('converts %o', (text, options, expectedCm) => {
    expect(createHeightSchema(options).parse({ ...BLANK, ...text })).toBe(expectedCm);
  });

  test.each([
    [{ centimeters: '1.7' }, METRIC, 'Enter a height between 90 and 250 cm.'],
    [{ feet: '9' }, IMPERIAL, 'Enter a height between 3 ft and 8 ft 2 in.'],
    [{ feet: '5.7' }, IMPERIAL, 'Enter whole feet'],
    [{ feet: '5', inches: '17' }, IMPERIAL, 'inches below 12'],
  ])('rejects %o', (text, options, message) => {
    const result = createHeightSchema(options).safeParse({ ...BLANK, ...text });
    expect(result.error?.issues[0].message).toContain(message);
  });

  test('unchanged text keeps the stored value', () => {
    const options = { ...IMPERIAL, storedCm: 182.5 };
    expect(createHeightSchema(options).parse(formatHeightText(options))).toBe(182.5);
  });
});
