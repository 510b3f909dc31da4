import { cross, range } from 'd3-array';
import * as fc from 'fast-check';
import { expect, test } from 'vitest';
import {
  createDailySchedule,
  createDoseLevel,
  createDoseLog,
  createMedication,
  createWeeklySchedule,
} from '../../../test/factories.ts';
import { addDays } from '../../dates/index.ts';
import { listDoseHistory } from '../../doseLogging/index.ts';
import {
  createStepChart,
  describeStepChart,
  formatStepReadout,
  getStepChartRange,
} from '../index.ts';
import { getLabelBounds, isOverlapping } from '../labels.ts';

// One day is 10 units wide. With levels of 1 and 2 mg, they are at y 81 and y 31.
const LAYOUT = {
  range: { startDate: '2027-01-04', endDate: '2027-02-03' },
  plot: { left: 0, right: 300, top: 0, bottom: 131 },
  fontSize: 10,
};

const getDate = (day) => addDays('2027-01-04', day);
const createLevel = (day, amountMg, overrides = {}) =>
  createDoseLevel({ startDate: getDate(day), amountMg, ...overrides });
const createLog = (day, amountMg) =>
  createDoseLog({ takenAt: `${getDate(day)}T09:00:00.000Z`, amountMg });

const PAUSED_SCHEDULES = [
  createWeeklySchedule({ endDate: getDate(6), pauseReason: 'supply' }),
  createWeeklySchedule({ startDate: getDate(14) }),
];

function createTreatment(overrides = {}) {
  const history = {
    medications: [createMedication(), createMedication({ id: 'tablets', name: 'Rybelsus' })],
    levels: [createLevel(0, 1), createLevel(14, 2)],
    schedules: [createWeeklySchedule()],
    doseLogs: [],
    today: getDate(20),
    ...overrides,
  };
  return { ...history, doseHistory: listDoseHistory(history) };
}

function createChart(overrides = {}) {
  return createStepChart({ ...LAYOUT, ...createTreatment(overrides) });
}

test('steps up on the start date of a level, and is dashed after today', () => {
  expect(createChart()).toMatchObject({
    linePath: 'M0,81H140M140,81V31H200',
    plannedPath: 'M200,31H300',
    todayLine: { x: 200 },
    levelLabels: [{ text: '1 mg' }, { text: '2 mg' }],
  });
});

test('draws a solid riser for a level that starts today, also at the end of the range', () => {
  const chart = createChart({
    levels: [createLevel(0, 1), createLevel(30, 2)],
    today: getDate(30),
  });

  expect(chart).toMatchObject({
    linePath: 'M0,81H300M300,81V31H300',
    plannedPath: '',
    todayLine: null,
  });
});

test('dashes a planned level', () => {
  expect(createChart({ today: getDate(7) })).toMatchObject({
    linePath: 'M0,81H70',
    plannedPath: 'M70,81H140M140,81V31H300',
    levelLabels: [{ isPlanned: false }, { isPlanned: true }],
  });
});

test('marks a dose at the amount taken, and an unlogged one at its level', () => {
  expect(
    createChart({ doseLogs: [createLog(4, 1), createLog(14, 0.5), createLog(17, 2)] }).marks,
  ).toMatchObject([
    { kind: 'unscheduled', x: 170, y: 31 },
    { kind: 'on_time', x: 140, y: 106 },
    { kind: 'missed', x: 70, y: 81 },
    { kind: 'late', x: 40, y: 81 },
  ]);
});

test('interrupts the line for a pause', () => {
  expect(createChart({ schedules: PAUSED_SCHEDULES })).toMatchObject({
    linePath: 'M0,81H70M140,31H200',
    pauses: [{ left: 70, right: 140 }],
    annotations: [{ text: 'Today' }, { text: 'Paused', x: 105 }],
  });
});

test('shows the time before the first schedule as not tracked, without marks', () => {
  expect(
    createChart({ schedules: [createWeeklySchedule({ startDate: getDate(20) })] }),
  ).toMatchObject({
    untrackedPath: 'M0,81H140M140,81V31H200',
    marks: [],
    annotations: [{ text: 'Today' }, { text: 'Not tracked' }],
  });
});

test('gives each product its own scale and no riser', () => {
  expect(
    createChart({ levels: [createLevel(0, 1), createLevel(14, 14, { medicationId: 'tablets' })] }),
  ).toMatchObject({
    linePath: 'M0,70.8H140M140,70.8H200',
    segments: [
      { name: 'Wegovy', left: 0, right: 140 },
      { name: 'Rybelsus', left: 140, right: 300 },
    ],
  });
});

test('starts the divider of two products below an annotation that spans both', () => {
  const { dividerTop, annotations } = createChart({
    levels: [createLevel(0, 1), createLevel(10, 14, { medicationId: 'tablets' })],
    schedules: [createWeeklySchedule({ startDate: getDate(20) })],
  });

  expect(annotations).toContainEqual({ text: 'Not tracked', x: 100, y: 24 });
  expect(dividerTop).toBe(28);
});

test('draws an unlogged dose below the line among three years of daily doses', () => {
  const { marks } = createChart({
    schedules: [createDailySchedule()],
    doseLogs: range(1096)
      .filter((day) => day !== 500)
      .map((day) => createLog(day, 2)),
    today: getDate(1095),
    range: { startDate: getDate(0), endDate: getDate(1095) },
  });

  expect(marks.length).toBeLessThan(400);
  expect(marks.filter(({ kind }) => kind === 'missed')).toMatchObject([{ y: 36 }]);
});

test('labels the current level and lets no labels collide, with up to 20 levels', async () => {
  const levelsArbitrary = fc.uniqueArray(
    fc.tuple(fc.nat(400), fc.constantFrom(0.25, 2.5, 7.5, 12.5, 15)),
    {
      minLength: 1,
      maxLength: 20,
      size: 'max',
      selector: ([day]) => day,
    },
  );
  await fc.assert(
    fc.property(levelsArbitrary, fc.integer({ min: 244, max: 400 }), (pastLevels, right) => {
      const levels = [...pastLevels, [401, 9]].map(([day, amountMg]) => createLevel(day, amountMg));
      const treatment = createTreatment({ levels, today: getDate(403) });
      const layout = {
        ...LAYOUT,
        range: getStepChartRange(treatment, 'all'),
        plot: { ...LAYOUT.plot, right },
      };
      const { levelLabels, annotations } = createStepChart({ ...treatment, ...layout });
      const areas = [...levelLabels, ...annotations].map((label) => getLabelBounds(label, 10));

      expect(
        cross(areas, areas).filter(
          ([first, second]) => first !== second && isOverlapping(first, second),
        ),
      ).toEqual([]);
      expect(levelLabels.map(({ text }) => parseFloat(text))).toContain(9);
    }),
    { seed: 20270104, numRuns: 100 },
  );
});

test('describes the levels, pauses and marks in words', () => {
  expect(
    describeStepChart(
      createTreatment({ schedules: PAUSED_SCHEDULES, doseLogs: [createLog(0, 1)] }),
      LAYOUT.range,
    ),
  ).toBe(
    'Dose over time. Wegovy 1 mg from Jan 4. Wegovy 2 mg from Jan 18. Paused from Jan 11 to Jan 17. On time: 1. Not logged: 1.',
  );
});

test.each([
  [0, 'Jan 4 · Wegovy 0.5 mg · On time'],
  [7, 'Jan 11 · Paused · Supply'],
  [14, 'Jan 18 · Wegovy 2 mg · Not logged'],
  [25, 'Jan 29 · Wegovy 2 mg · Planned'],
])('reads day %i as "%s"', (day, expectedText) => {
  const treatment = createTreatment({ schedules: PAUSED_SCHEDULES, doseLogs: [createLog(0, 0.5)] });

  expect(formatStepReadout(treatment, getDate(day))).toBe(expectedText);
});
