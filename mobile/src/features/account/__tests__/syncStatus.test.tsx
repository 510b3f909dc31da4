import { screen } from '@testing-library/react-native';
import { createMilestone, enterText, pressButton, renderApp } from '../../../../test/index.ts';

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

  it('counts a pending record in the Menu, with no banner on Today', async () => {
    await renderApp({ records });
    await pressButton('Log dose');
    expect(screen.queryByRole('button', { name: 'Review' })).toBeNull();

    await pressButton('Menu');
    await pressButton('Sync, 1 change waiting to sync');

    expect(await screen.findByText(/^Needs connection/)).toBeOnTheScreen();
  });
});
