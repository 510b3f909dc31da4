import { screen } from '@testing-library/react-native';
import {
  createDoseLevel,
  createDoseLog,
  createMilestone,
  enterText,
  pressButton,
  renderApp,
  setUpTestServer,
} from '../../../../test/index.ts';

const server = setUpTestServer();

async function pullDeletion(app, type, id) {
  const updatedAt = '2027-01-04T12:00:00.000Z';
  await server.setNow(updatedAt);
  await app.otherPhone.pushChanges([{ type, id, updatedAt, fields: null }]);
  await app.resumeApp(updatedAt);
}

// Two offline phones can each delete one of two levels, which leaves none.
it.each(['/', '/log/dose', '/medication'])(
  'asks for the dose again when a pull deletes the last level while %s is open',
  async (route) => {
    const app = await renderApp({ server, route });

    await pullDeletion(app, 'doseLevel', createDoseLevel().id);

    expect(await screen.findByText('What do you take?')).toBeVisible();
    expect(app.services.crashReporter.recordedErrors).toEqual([]);
  },
);

it('saves an edit of a dose that a pull deleted while its sheet was open', async () => {
  const app = await renderApp({
    server,
    records: { doseLog: [createDoseLog({ id: 'log-1' })], milestone: [createMilestone()] },
  });
  await pressButton('Edit dose');
  await enterText('Note (optional)', 'New pen');
  await pullDeletion(app, 'doseLog', 'log-1');
  await screen.findByText('Dose due today', { includeHiddenElements: true });

  await pressButton('Save dose');

  expect(app.listRecords('doseLog')).toMatchObject([{ id: 'log-1', note: 'New pen' }]);
});
