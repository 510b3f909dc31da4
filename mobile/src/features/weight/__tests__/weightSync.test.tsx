import { screen, waitFor } from '@testing-library/react-native';
import {
  createProfile,
  enterText,
  pickDateTime,
  pressButton,
  renderApp,
  setUpTestServer,
} from '../../../../test/index.ts';

const server = setUpTestServer();

it.each(['80.1', '176.4', '699.9'])(
  'shows %s lb as entered after a sync and two unit changes',
  async (text) => {
    const app = await renderApp({
      server,
      route: '/weight-history',
      records: { profile: [createProfile({ unitSystem: 'imperial' })] },
    });
    await pressButton('Add weight');
    await enterText('Weight (lb)', text);
    await pressButton('Save weight');
    await waitFor(async () =>
      expect(await app.otherPhone.listRecords('weightEntry')).toHaveLength(1),
    );

    await app.otherPhone.pushRecords({
      profile: [createProfile({ updatedAt: '2027-01-04T08:00:00.000Z' })],
    });
    await app.resumeApp();
    await pressButton(/ kg, Mon, Jan 4/);
    await pressButton('Save weight');
    await app.otherPhone.pushRecords({
      profile: [createProfile({ unitSystem: 'imperial', updatedAt: '2027-01-04T08:30:00.000Z' })],
    });
    await app.resumeApp();

    expect(await screen.findByText(`${text} lb`)).toBeVisible();
  },
);

it.each(['00:00', '23:59'])(
  'sends the calendar date of a weight picked at %s, without an instant',
  async (time) => {
    const app = await renderApp({ server, route: '/weight-history' });
    await pressButton('Add weight');
    await enterText('Weight (kg)', '90');

    await pickDateTime('Date', `2026-06-01T${time}`);
    await pressButton('Save weight');

    expect(await screen.findByText('Mon, Jun 1, 2026')).toBeVisible();
    await waitFor(async () =>
      expect(await app.otherPhone.listRecords('weightEntry')).toMatchObject([
        { date: '2026-06-01' },
      ]),
    );
  },
);
