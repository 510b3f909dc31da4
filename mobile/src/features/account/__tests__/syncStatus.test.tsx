import { toRecordChanges } from '@evenstep/core';
import { screen } from '@testing-library/react-native';
import {
  createMilestone,
  createRecordsOfEveryType,
  enterText,
  pressButton,
  renderApp,
} from '../../../../test/index.ts';
import { updateSyncState } from '../../../db/syncState.ts';

const records = { milestone: [createMilestone()] };

function stubSyncResult(app, result) {
  app.network.stubRoute('POST /sync', ({ changes }) => ({
    body: { results: changes.map(() => result), changes: [], cursor: 0, latestVersion: 0 },
  }));
}

describe('the sync status', () => {
  it('leads from Today to the editor of a rejected record, and clears after the edit', async () => {
    const app = await renderApp({ records });
    stubSyncResult(app, { status: 'rejected', reason: 'Check the note.', field: 'note' });
    await pressButton('Log dose');

    await pressButton('Review');
    await pressButton('Dose: 0.25 mg, Check the note., Today');
    stubSyncResult(app, { status: 'applied', storedChange: null });
    await enterText('Note (optional)', 'Corrected');
    await pressButton(/^Save/);

    expect(await screen.findByText('Up to date')).toBeOnTheScreen();
    expect(app.listRecords('doseLog')).toMatchObject([{ note: 'Corrected' }]);
  });

  it.each([
    'profile',
    'medication',
    'doseSchedule',
    'doseLevel',
    'weightEntry',
    'symptom',
    'meal',
    'foodItem',
    'setLog',
  ])('opens an editor for a rejected %s', async (type) => {
    const allRecords = createRecordsOfEveryType();
    const milestone = [createMilestone(), createMilestone({ kind: 'first_workout' })];
    const app = await renderApp({ route: '/sync-status', records: { ...allRecords, milestone } });
    const [change] = toRecordChanges({ [type]: allRecords[type] });
    updateSyncState(app.database, change, { rejectionReason: 'Check this record.' });
    await pressButton('Sync now');

    await pressButton(/Check this record/);

    expect(await screen.findByRole('button', { name: /^Save/ })).toBeOnTheScreen();
  });

  it('counts a pending record in the Menu, with no banner on Today', async () => {
    await renderApp({ records });
    await pressButton('Log dose');
    expect(screen.queryByRole('button', { name: 'Review' })).toBeNull();

    await pressButton('Menu');
    await pressButton('Sync, 1 change waiting to sync');

    expect(await screen.findByText(/^Needs connection/)).toBeOnTheScreen();
  });
});
