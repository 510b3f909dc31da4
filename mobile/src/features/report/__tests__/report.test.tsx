import { addDays } from '@evenstep/core';
import { act, screen, waitFor } from '@testing-library/react-native';
import { router } from 'expo-router';
import {
  createDoseLevel,
  createDoseLog,
  createFoodItem,
  createHealthDaily,
  createMeal,
  createMilestone,
  createProfile,
  createReportLog,
  createSymptom,
  createWeeklySchedule,
  createWeightEntry,
  enterText,
  pickDateTime,
  pressButton,
  PRO_ENTITLEMENT,
  renderApp,
  selectOption,
  setSwitch,
} from '../../../../test/index.ts';

const MONDAYS = Array.from({ length: 13 }, (_, index) => addDays('2026-04-06', index * 7));

const RECORDS = {
  profile: [createProfile({ displayName: 'Sam Lee', heightCm: 170 })],
  doseSchedule: [createWeeklySchedule({ startDate: '2026-04-06' })],
  doseLevel: [createDoseLevel({ startDate: '2026-04-06' })],
  doseLog: MONDAYS.map((date) => createDoseLog({ id: date, takenAt: `${date}T09:00:00.000Z` })),
  weightEntry: MONDAYS.map((date, index) => createWeightEntry({ date, weightKg: 95 - index / 4 })),
  symptom: [createSymptom({ occurredAt: '2026-06-02T12:00:00.000Z', note: 'After the party' })],
  meal: [createMeal({ id: 'meal-1', eatenAt: '2026-06-02T12:00:00.000Z' })],
  foodItem: [createFoodItem()],
  healthDaily: [createHealthDaily({ date: '2026-04-10', steps: 4200 })],
  milestone: ['first_dose', 'streak_4', 'streak_12'].map((kind) => createMilestone({ kind })),
};

async function openReport({ records = {}, ...options } = {}) {
  const app = await renderApp({
    now: '2026-06-30T23:45:00Z',
    records: { ...RECORDS, ...records },
    account: { entitlement: PRO_ENTITLEMENT },
    ...options,
  });
  await act(async () => router.push('/report'));
  return app;
}

async function createPdf(app, buttonName = 'Create PDF') {
  await pressButton(buttonName);
  await screen.findByLabelText('Report preview');
  const request = app.services.pdfPrinter.requests.at(-1);
  return { ...request, text: request.html.replace(/(<[^>]+>|\s)+/g, ' ') };
}

afterEach(() => jest.restoreAllMocks());

it('acceptance 11: 90 days of data give a PDF with doses, weight and symptoms to share', async () => {
  const app = await openReport();

  const { text, html } = await createPdf(app);
  await pressButton('Share');

  expect(text).toContain('Mon, Apr 6, 2026 9:00 AM Wegovy 0.25 mg Left belly On time');
  expect(html).toMatch(/<svg class="timeline".*Weight, kg.*<circle/);
  expect(text).toContain('Nausea 1 3.0 3');
  expect(app.services.sharedFiles.shares).toEqual([
    { uri: 'file:///cache/GLP-1-report-Sam-Lee-2026-06-30.pdf', type: 'pdf' },
  ]);
});

describe('the period', () => {
  it('is 90 whole days by default', async () => {
    const symptom = ['04-01T23:59', '04-02T00:00', '06-30T23:30'].map((time) =>
      createSymptom({ occurredAt: `2026-${time}:00.000Z` }),
    );

    const { text } = await createPdf(await openReport({ records: { symptom } }));

    expect(text).toContain('Apr 2 – Jun 30, 2026 (90 days)');
    expect(text).toContain('Apr 2, 2026 12:00 AM Nausea');
    expect(text).toContain('Jun 30, 2026 11:30 PM Nausea');
    expect(text).not.toContain('11:59 PM');
  });

  it('updates the count of each section', async () => {
    await openReport();
    for (const text of [
      '13 doses logged',
      '13 weigh-ins',
      '1 entry',
      '1 day with meals',
      '1 day with data',
    ])
      expect(await screen.findByText(text)).toBeVisible();

    await selectOption('30 days');

    expect(screen.getByText('5 doses logged')).toBeVisible();
    expect(screen.getByText('None in this period')).toBeVisible();
  });

  it('can start at the last report, from the next day on', async () => {
    const app = await openReport();
    expect(screen.queryByText('Since last report')).toBeNull();
    await createPdf(app);

    app.services.setNow('2026-07-09T09:00:00Z');
    await app.restartApp('/report');
    await selectOption('Since last report');

    expect(screen.getByText('Jun 30 – Jul 9, 2026 (10 days)')).toBeVisible();
  });

  it('stays the same when a report since the last one is created again', async () => {
    const reportLog = [
      createReportLog({
        createdAt: '2026-06-01T09:00:00.000Z',
        startDate: '2026-04-06',
        endDate: '2026-06-01',
      }),
    ];
    const app = await openReport({ records: { reportLog } });
    await selectOption('Since last report');
    await createPdf(app);
    await pressButton('Back');

    expect((await createPdf(app)).text).toContain('Jun 1 – Jun 30, 2026 (30 days)');
    expect(app.listRecords('reportLog')).toHaveLength(2);
  });

  it('rejects chosen dates in the wrong order, until they are corrected', async () => {
    const app = await openReport();
    await selectOption('Choose dates');
    await pickDateTime('Last day', '2026-03-31T12:00:00Z');
    await pressButton('Create PDF');
    expect(await screen.findByText('Choose a date on or before the last day.')).toBeVisible();

    await pickDateTime('Last day', '2026-04-30T12:00:00Z');

    await waitFor(() => expect(screen.queryByRole('alert')).toBeNull());
    expect((await createPdf(app)).text).toContain('Apr 2 – Apr 30, 2026 (29 days)');
  });
});

describe('the content', () => {
  it('has personal notes only when their switch is on', async () => {
    const app = await openReport();
    expect((await createPdf(app)).text).not.toContain('After the party');

    await pressButton('Back');
    await setSwitch('Personal notes', true);

    expect((await createPdf(app)).text).toContain('After the party');
  });

  it('omits a section that is switched off', async () => {
    const app = await openReport();
    await setSwitch('Side effects', false);

    expect((await createPdf(app)).text).not.toMatch(/nausea|symptom/i);
  });

  it('omits a deleted dose', async () => {
    const app = await openReport();
    await act(async () => router.push('/log/dose?id=2026-06-15'));
    await pressButton(/^Delete/);
    await app.dialogs.answerDialog('Delete');
    await screen.findByText('12 doses logged');

    expect((await createPdf(app)).text).toContain('Mon, Jun 15, 2026 – – – – Not logged');
  });

  it('needs a name, and remembers it', async () => {
    const app = await openReport({ records: { profile: [createProfile()] } });
    await pressButton('Create PDF');
    expect(await screen.findByText('Enter a name.')).toBeVisible();

    await enterText('Your name', ' Samantha Lee ');
    await createPdf(app);
    await app.restartApp('/report');

    expect(await screen.findByLabelText('Your name')).toHaveDisplayValue('Samantha Lee');
  });

  it('asks before it discards typed questions', async () => {
    const app = await openReport();
    await enterText(/^Questions/, 'Is this normal?');

    await pressButton('Back');

    expect((await app.dialogs.findDialog()).title).toBe('Discard your changes?');
  });
});

describe('printing', () => {
  it.each([
    ['US', 'letter'],
    ['DE', 'a4'],
  ])('in region %s uses %s paper', async (regionCode, expectedPaperName) => {
    const app = await openReport({ locale: { regionCode } });

    expect((await createPdf(app)).paperName).toBe(expectedPaperName);
  });

  it('shows progress, and offers a retry that keeps the questions', async () => {
    const app = await openReport();
    const printing = Promise.withResolvers();
    const printPdf = jest
      .spyOn(app.services.pdfPrinter, 'createPdf')
      .mockReturnValueOnce(printing.promise);
    await enterText(/^Questions/, 'Is this normal?');
    await pressButton('Create PDF');
    expect(await screen.findByRole('button', { name: 'Creating PDF…' })).toBeDisabled();
    await waitFor(() => expect(printPdf).toHaveBeenCalled());

    await act(async () => printing.reject(new Error('No space left on device')));

    expect(await screen.findByText(/^The PDF couldn’t be created/)).toBeVisible();
    expect(app.listRecords('reportLog')).toEqual([]);
    expect((await createPdf(app, 'Try again')).text).toContain('Is this normal?');
  });

  it('opens no preview after the user has left', async () => {
    const app = await openReport();
    const printing = Promise.withResolvers();
    const printPdf = jest
      .spyOn(app.services.pdfPrinter, 'createPdf')
      .mockReturnValueOnce(printing.promise);
    await pressButton('Create PDF');
    await waitFor(() => expect(printPdf).toHaveBeenCalled());
    await pressButton('Back');

    await act(async () => printing.resolve('file:///cache/report.pdf'));

    expect(screen.queryByText('Period')).toBeNull();
    expect(app.listRecords('reportLog')).toEqual([]);
  });
});

describe('the Pro gate', () => {
  it('opens the paywall for a free user, on arrival and on Create PDF', async () => {
    const app = await openReport({ account: {} });
    expect(await screen.findByRole('button', { name: 'Start trial' })).toBeVisible();

    await pressButton('Back');
    await pressButton('Create PDF');

    expect(await screen.findByRole('button', { name: 'Start trial' })).toBeVisible();
    expect(app.services.pdfPrinter.requests).toEqual([]);
  });

  it('accepts a cached entitlement offline', async () => {
    const app = await openReport({ prepareServices: ({ network }) => network.goOffline() });

    expect((await createPdf(app)).text).toContain('13 of 13 logged');
  });
});
