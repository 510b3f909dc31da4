import { act, screen, waitFor } from '@testing-library/react-native';
import { router } from 'expo-router';
import {
  createProfile,
  createReportLog,
  createSymptom,
  enterText,
  pickDateTime,
  pressButton,
  selectOption,
  setSwitch,
} from '../../../../test/index.ts';
import { createPdf, openReport } from './reportActions.ts';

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
