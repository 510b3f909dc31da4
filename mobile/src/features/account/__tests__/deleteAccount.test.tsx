import { act, screen } from '@testing-library/react-native';
import {
  createRecordsOfEveryType,
  pressButton,
  renderApp,
  setUpTestServer,
} from '../../../../test/index.ts';
import { expectErasedPhone } from './expectErasedPhone.ts';

const server = setUpTestServer();
const route = '/delete-account';

async function requestDeletion(app) {
  await pressButton('Delete my account');
  await app.dialogs.answerDialog('Delete');
}

async function receiveUnauthorized(app) {
  app.network.stubRoute('POST /sync', () => ({ status: 401 }));
  await app.resumeApp();
}

describe('deleting the account', () => {
  it('leaves no record of any type on the server or the phone', async () => {
    const app = await renderApp({ server, route, records: createRecordsOfEveryType() });
    const deletePhotos = jest.spyOn(app.services.mealPhotos, 'deleteAccountPhotos');
    await pressButton('Export your data first');
    await pressButton(/^Everything/);
    await pressButton('Back');
    expect(app.services.sharedFiles.textByUri.size).toBe(1);

    await requestDeletion(app);

    await expectErasedPhone(app);
    expect(deletePhotos).toHaveBeenCalledWith(app.account.id);
    const nextPhone = await server.signInByEmail(app.account.email);
    expect((await nextPhone.pushChanges([])).changes).toEqual([]);
  });

  it('says that a store subscription continues', async () => {
    await renderApp({ route });

    expect(screen.getByText(/does not cancel a store subscription/)).toBeOnTheScreen();
  });

  it('keeps the records when offline', async () => {
    const app = await renderApp({ route });

    await requestDeletion(app);

    expect(await screen.findByText(/^Needs connection/)).toBeOnTheScreen();
    expect(app.listRecords('medication')).toHaveLength(1);
  });

  it('erases the phone when a concurrent 401 arrives before the response', async () => {
    const app = await renderApp({ route });
    const response = Promise.withResolvers();
    app.network.stubRoute('DELETE /account', () => response.promise);
    await requestDeletion(app);

    await receiveUnauthorized(app);
    await act(async () => response.resolve({ status: 204 }));

    await expectErasedPhone(app);
    expect(await app.dialogs.findDialog()).toMatchObject({ title: 'Account deleted' });
  });

  it('erases the phone at the next 401 when the response was lost', async () => {
    const app = await renderApp({ route });
    await requestDeletion(app);
    await app.restartApp();

    await receiveUnauthorized(app);

    await expectErasedPhone(app);
  });

  it('keeps the records at a 401 once a sync has shown that the deletion failed', async () => {
    const app = await renderApp({ route });
    await requestDeletion(app);
    const body = { results: [], changes: [], cursor: 0, latestVersion: 0 };
    app.network.stubRoute('POST /sync', () => ({ body }));
    await app.resumeApp('2027-01-04T10:00:00Z');

    await receiveUnauthorized(app);

    expect(await screen.findByText(/still on this phone/)).toBeOnTheScreen();
    expect(app.listRecords('medication')).toHaveLength(1);
  });
});
