import { toRecordChanges } from '@evenstep/core';
import { act, screen, waitFor } from '@testing-library/react-native';
import { dismissCelebration } from '../../../../test/celebration.ts';
import {
  createDoseLog,
  createMilestone,
  pressButton,
  renderApp,
  setUpTestServer,
} from '../../../../test/index.ts';

const server = setUpTestServer();
const goOffline = ({ network }) => network.goOffline();

it('reaches the server as shown while its overlay is still open', async () => {
  const app = await renderApp({ server });

  await pressButton('Log dose');

  await waitFor(async () =>
    expect(await app.otherPhone.listRecords('milestone')).toMatchObject([
      { kind: 'first_dose', shown: true },
    ]),
  );
  expect(screen.getByText('Milestone reached')).toBeVisible();
});

it('does not celebrate a local dose when the same sync pulls the milestone', async () => {
  const app = await renderApp({ server, prepareServices: goOffline });
  const milestone = createMilestone();
  await app.otherPhone.pushRecords({ milestone: [milestone] });

  await act(async () => app.network.goOnline());
  await pressButton('Log dose');
  await waitFor(async () => expect(await app.otherPhone.listRecords('doseLog')).toHaveLength(1));

  await waitFor(() => expect(app.listRecords('milestone')).toEqual([milestone]));
  expect(screen.queryByText('Milestone reached')).toBeNull();
});

it('leaves a milestone shown when an offline award wins the conflict', async () => {
  const app = await renderApp({ server, prepareServices: goOffline });
  await app.otherPhone.pushRecords({ milestone: [createMilestone()] });
  await pressButton('Log dose');
  await screen.findByText('Milestone reached');

  await act(async () => app.network.goOnline());

  await waitFor(async () =>
    expect(await app.otherPhone.listRecords('milestone')).toMatchObject([
      { shown: true, updatedAt: '2027-01-04T09:00:00.000Z' },
    ]),
  );
});

describe('a dose that is pulled before its author has pushed the award', () => {
  async function pullFirstDose() {
    const app = await renderApp({ server, prepareServices: goOffline });
    await app.otherPhone.pushRecords({ doseLog: [createDoseLog()] });
    await act(async () => app.network.goOnline());
    await waitFor(() => expect(app.listRecords('doseLog')).toHaveLength(1));
    return app;
  }

  it('awards nothing', async () => {
    const app = await pullFirstDose();

    expect(app.listRecords('milestone')).toEqual([]);
  });

  it('is celebrated at a later launch when the award never arrives', async () => {
    const app = await pullFirstDose();

    await app.restartApp();
    await dismissCelebration('First dose');

    expect(app.listRecords('milestone')).toMatchObject([{ kind: 'first_dose' }]);
  });
});

it('awards nothing from an interrupted pull, even after an offline restart', async () => {
  const firstPage = {
    results: [],
    changes: toRecordChanges({ doseLog: [createDoseLog()] }),
    cursor: 1,
    latestVersion: 2,
  };
  const app = await renderApp({
    prepareServices: ({ network }) =>
      network.stubRoute('POST /sync', ({ cursor }) =>
        cursor === 0 ? { body: firstPage } : { status: 503 },
      ),
  });
  await screen.findByText('Dose logged');

  app.network.goOffline();
  await app.restartApp();

  expect(await screen.findByText('Dose logged')).toBeVisible();
  expect(app.listRecords('milestone')).toEqual([]);
});
