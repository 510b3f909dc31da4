import { toDeleteWrite } from '@evenstep/core';
import { act, screen, waitFor } from '@testing-library/react-native';
import {
  createHealthDaily,
  createWeightEntry,
  enterText,
  openTab,
  pressButton,
  PRO_ENTITLEMENT,
  renderApp,
  setUpTestServer,
} from '../../../../test/index.ts';

const server = setUpTestServer();

function createSamples(value, date = '2027-01-04') {
  return [{ time: new Date(`${date}T07:00:00Z`), value }];
}

async function renderHealth(healthStoreState, options = {}) {
  const app = await renderApp({
    account: { entitlement: PRO_ENTITLEMENT },
    prepareServices: ({ healthStore }) => Object.assign(healthStore, healthStoreState),
    ...options,
  });
  return { ...app, healthStore: app.services.healthStore };
}

async function renderConnected(samples, options = {}) {
  const app = await renderHealth({ samples }, options);
  await pressButton('Connect');
  await waitFor(() => expect(screen.queryByText('Not connected')).toBeNull());
  return app;
}

it('acceptance 12: shows "Not connected" after a denial, and every tab still opens', async () => {
  const app = await renderHealth({ access: 'denied' }, { account: {} });

  await pressButton('Connect');

  expect(await screen.findByText('Allow access in the Health app.')).toBeVisible();
  expect(screen.getByText('Not connected')).toBeVisible();
  expect(screen.getByRole('button', { name: 'Connect' })).toBeEnabled();
  for (const name of ['Medication', 'Food', 'Workouts', 'Progress']) {
    await openTab(name);
    expect(await screen.findByRole('heading', { name })).toBeVisible();
  }
  expect(app.services.crashReporter.recordedErrors).toEqual([]);
});

it('reads nothing before the user connects', async () => {
  const app = await renderHealth({});

  expect(await screen.findByText('Not connected')).toBeVisible();
  expect(app.healthStore.readDailyMetrics).not.toHaveBeenCalled();
});

it('connects on return when the user grants access in the health app', async () => {
  const app = await renderHealth({ access: 'denied', samples: { steps: createSamples(4200) } });
  await pressButton('Connect');
  await pressButton('Open Apple Health');

  app.healthStore.access = 'granted';
  await app.resumeApp();

  expect(await screen.findByText('4,200')).toBeVisible();
});

it('names the source, and dates a value that is not from today', async () => {
  await renderConnected({ restingHr: createSamples(64, '2027-01-03') });

  expect(await screen.findByText('64 bpm')).toBeVisible();
  expect(screen.getByText('Resting heart rate · Yesterday')).toBeVisible();
  expect(screen.getByRole('heading', { name: 'Apple Health' })).toBeVisible();
});

it('imports the weight of a free user, and shows a Pro prompt in place of the metrics', async () => {
  const app = await renderConnected(
    { steps: createSamples(4200), weightKg: createSamples(94) },
    { account: {} },
  );

  await waitFor(() => expect(app.listRecords('weightEntry')).toMatchObject([{ weightKg: 94 }]));
  expect(screen.getByRole('button', { name: 'See Pro plans' })).toBeVisible();
  expect(screen.queryByText('4,200')).toBeNull();
});

it('keeps one unchanged row across two launches', async () => {
  const app = await renderConnected({ steps: createSamples(4200) });
  await screen.findByText('4,200');

  app.services.setNow('2027-01-04T12:00:00Z');
  await app.restartApp();

  expect(app.healthStore.readDailyMetrics).toHaveBeenCalledTimes(2);
  expect(app.listRecords('healthDaily')).toMatchObject([
    { steps: 4200, updatedAt: '2027-01-04T09:00:00.000Z' },
  ]);
});

it('erases nothing when a reading is empty', async () => {
  const app = await renderConnected(
    {},
    { records: { healthDaily: [createHealthDaily({ steps: 4200 })] } },
  );

  expect(app.listRecords('healthDaily')).toMatchObject([{ steps: 4200 }]);
});

it('keeps a manual weight', async () => {
  const app = await renderConnected(
    { steps: createSamples(4200), weightKg: createSamples(94) },
    { records: { weightEntry: [createWeightEntry()] } },
  );
  await screen.findByText('4,200');

  expect(app.listRecords('weightEntry')).toMatchObject([{ weightKg: 95, source: 'manual' }]);
});

it('does not restore a deleted weight, and accepts a manual one for its date', async () => {
  const app = await renderConnected({ weightKg: createSamples(94) });
  await waitFor(() => expect(app.listRecords('weightEntry')).toHaveLength(1));
  await openTab('Progress');
  await pressButton('Weight history');
  await pressButton(/^94.0 kg.*Health app/);
  await pressButton('Delete weight');
  await app.dialogs.answerDialog('Delete');

  await app.restartApp('/log/weight');
  await enterText('Weight (kg)', '95');
  await pressButton('Save weight');

  expect(app.listRecords('weightEntry')).toMatchObject([
    { date: '2027-01-04', weightKg: 95, source: 'manual' },
  ]);
});

it('asks for a start weight when every weight is imported', async () => {
  await renderConnected({ weightKg: createSamples(94) });

  await openTab('Progress');

  expect(await screen.findByRole('button', { name: 'Add your start weight' })).toBeVisible();
});

it('does not restore a weight whose deletion on another phone is not yet pulled', async () => {
  const app = await renderConnected({}, { server });
  const deletion = {
    ...toDeleteWrite('weightEntry', '2027-01-04:health'),
    updatedAt: '2027-01-04T08:00:00Z',
  };
  await act(() => app.otherPhone.pushChanges([deletion]));

  app.healthStore.samples = { steps: createSamples(4200), weightKg: createSamples(94) };
  await app.resumeApp();

  await waitFor(() => expect(app.listRecords('healthDaily')).toHaveLength(1));
  expect(app.listRecords('weightEntry')).toEqual([]);
});

it('imports the other values without a dialog when one is implausible', async () => {
  const app = await renderConnected({ steps: createSamples(4200), weightKg: createSamples(4.2) });

  expect(await screen.findByText('4,200')).toBeVisible();
  expect(app.dialogs.openDialogs).toEqual([]);
});

it('shows Today while the launch reading is pending', async () => {
  const app = await renderConnected({});
  app.healthStore.readDailyMetrics.mockReturnValue(new Promise(() => {}));

  await app.restartApp();

  expect(screen.getByRole('button', { name: 'Log dose' })).toBeVisible();
});

it('stays connected when a background reading fails', async () => {
  const app = await renderConnected({ steps: createSamples(4200) });
  const error = new Error('Protected health data is inaccessible');
  app.healthStore.readDailyMetrics.mockRejectedValue(error);

  await app.resumeApp();

  expect(await screen.findByText('4,200')).toBeVisible();
  expect(app.services.crashReporter.recordedErrors).toEqual([error]);
});

it('shows an error when Connect fails', async () => {
  const app = await renderHealth({});
  app.healthStore.requestAccess.mockRejectedValue(new Error('Authorization session timed out'));

  await pressButton('Connect');

  expect(await screen.findByText('Couldn’t read Apple Health. Please try again.')).toBeVisible();
});

it('averages each metric over the days that have it', async () => {
  await renderConnected(
    {
      steps: [...createSamples(4000), ...createSamples(6000, '2027-01-02')],
      hrvMs: createSamples(42),
    },
    { route: '/health' },
  );

  expect(await screen.findByText('5,000')).toBeVisible();
  expect(screen.getByText('2 days')).toBeVisible();
  expect(screen.getByText('1 day · SDNN')).toBeVisible();
});

it('stops reading after Disconnect, and keeps the imported days', async () => {
  const app = await renderConnected({ steps: createSamples(4200) }, { route: '/health' });
  await screen.findByText('4,200');

  await pressButton('Disconnect');
  await app.dialogs.answerDialog('Disconnect');
  await app.restartApp();

  expect(screen.getByText('Not connected')).toBeVisible();
  expect(app.healthStore.readDailyMetrics).toHaveBeenCalledTimes(1);
  expect(app.listRecords('healthDaily')).toHaveLength(1);
});
