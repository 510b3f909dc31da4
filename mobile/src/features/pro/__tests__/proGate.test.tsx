import { screen } from '@testing-library/react-native';
import { createProfile, pressButton, renderApp, setUpTestServer } from '../../../../test/index.ts';

const server = setUpTestServer();

async function startTrialFromReport() {
  const records = { profile: [createProfile({ displayName: 'Sam Lee' })] };
  const app = await renderApp({ server, records, route: '/report' });
  expect(await screen.findByRole('heading', { name: 'Evenstep Pro' })).toBeVisible();
  expect(app.services.pdfPrinter.requests).toEqual([]);

  await pressButton('Start trial');
  await screen.findByRole('heading', { name: 'Provider report' });
  return app;
}

it('acceptance 8: the provider report opens the paywall, and a trial enables it', async () => {
  const { services } = await startTrialFromReport();

  await pressButton('Create PDF');

  expect(await screen.findByRole('heading', { name: 'Preview' })).toBeVisible();
  expect(services.pdfPrinter.requests).toHaveLength(1);
});

it('creates a report offline after a restart', async () => {
  const { network, restartApp } = await startTrialFromReport();
  network.goOffline();
  await restartApp('/report');

  await pressButton('Create PDF');

  expect(await screen.findByRole('heading', { name: 'Preview' })).toBeVisible();
});

it('opens the paywall without a second trial after the first one ends', async () => {
  const { resumeApp } = await startTrialFromReport();
  await resumeApp('2027-01-19T09:00:00Z');

  await pressButton('Create PDF');

  expect(await screen.findByRole('button', { name: 'Subscribe' })).toBeVisible();
});
