import { accountSchema } from '@evenstep/core';
import { act, screen, waitFor } from '@testing-library/react-native';
import { Linking } from 'react-native';
import {
  createTestEmail,
  pressButton,
  renderApp,
  selectOption,
  setUpTestServer,
} from '../../../../test/index.ts';

const server = setUpTestServer();

async function openPaywall(billingState = {}) {
  const app = await renderApp({
    server,
    route: '/subscription',
    prepareServices: ({ billing }) => Object.assign(billing, billingState),
  });
  await pressButton('See plans');
  await screen.findByRole('heading', { name: 'Evenstep Pro' });
  return { ...app, billing: app.services.billing };
}

async function fetchEntitlement({ otherPhone }) {
  const request = { method: 'GET', path: '/account', responseSchema: accountSchema };
  return (await otherPhone.api.sendRequest(request)).entitlement;
}

describe('offer', () => {
  it('shows the store’s prices, the first charge date and the renewal terms', async () => {
    await openPaywall();

    expect(
      await screen.findByRole('radio', { name: 'Annual, $49.99 a year, save 47%' }),
    ).toBeChecked();
    await selectOption('Monthly, $7.99 a month');

    expect(
      screen.getByText('15 days free, then $7.99 a month. First charge on Jan 19, 2027.'),
    ).toBeVisible();
    expect(
      screen.getByText(/renews automatically unless you cancel in the App Store/),
    ).toBeVisible();
  });

  it.each([
    ['apple', 'https://www.apple.com/legal/internet-services/itunes/dev/stdeula/'],
    ['google', 'https://play.google.com/about/play-terms/'],
  ])('links to the terms of the %s store', async (store, expectedUrl) => {
    const openUrl = jest.spyOn(Linking, 'openURL').mockResolvedValue(undefined);
    await openPaywall({ store });

    await pressButton('Terms of use');

    expect(openUrl).toHaveBeenLastCalledWith(expectedUrl);
  });

  it('shows "Needs connection" without prices, and loads them on reconnect', async () => {
    const { billing, network } = await openPaywall({ failures: { getPlans: 'offline' } });
    expect(await screen.findByText(/^Needs connection/)).toBeVisible();
    expect(screen.queryByRole('button', { name: 'Start trial' })).toBeNull();

    billing.failures = {};
    await act(async () => network.goOnline());

    expect(await screen.findByRole('button', { name: 'Start trial' })).toBeVisible();
  });
});

describe('purchase', () => {
  it('grants a 15-day trial, finishes the purchase and returns to the previous screen', async () => {
    const app = await openPaywall();

    await pressButton('Start trial');

    expect(await screen.findByText('You have Pro until Jan 19, 2027.')).toBeVisible();
    expect(await fetchEntitlement(app)).toEqual({
      pro: true,
      source: 'trial',
      expiresAt: '2027-01-19T09:00:00.000Z',
    });
    expect(app.billing.purchases).toMatchObject([{ isFinished: true }]);
  });

  it('offers "Subscribe" to a store account that has used its trial', async () => {
    const app = await openPaywall({ isTrialEligible: false });
    await selectOption(/^Monthly/);
    expect(screen.getByText('$7.99 a month, starting today.')).toBeVisible();

    await pressButton('Subscribe');

    expect(await screen.findByText('You have Pro until Feb 4, 2027.')).toBeVisible();
    expect(await fetchEntitlement(app)).toMatchObject({ source: 'subscription' });
  });

  it('shows no message after a cancelled purchase', async () => {
    const app = await openPaywall({ failures: { startTrial: 'cancelled' } });

    await pressButton('Start trial');

    await screen.findByRole('button', { name: 'Start trial', disabled: false });
    expect(screen.queryByRole('alert')).toBeNull();
    expect(app.services.crashReporter.recordedErrors).toEqual([]);
  });

  it.each([
    ['refused', /^The store declined this purchase/],
    ['offline', /^Needs connection/],
    ['alreadyOwned', /Tap Restore to use it/],
  ])('explains the store failure "%s" and grants nothing', async (reason, expectedMessage) => {
    const app = await openPaywall({ failures: { startTrial: reason } });

    await pressButton('Start trial');

    expect(await screen.findByText(expectedMessage)).toBeVisible();
    expect(await fetchEntitlement(app)).toMatchObject({ pro: false });
  });

  it('turns Pro on when the store approves a pending purchase', async () => {
    const { billing, account } = await openPaywall({ failures: { startTrial: 'pending' } });
    await pressButton('Start trial');
    expect(await screen.findByText(/waiting for approval/)).toBeVisible();

    billing.addPurchase(account.billingId);
    await act(async () => billing.notifyListeners());

    expect(await screen.findByRole('heading', { name: 'You have Pro' })).toBeVisible();
  });

  it('starts no purchase while the server is unreachable', async () => {
    const { billing, network } = await openPaywall();
    network.goOffline();

    await pressButton('Start trial');

    expect(await screen.findByText(/^Needs connection/)).toBeVisible();
    expect(billing.purchases).toEqual([]);
  });

  it('resends a purchase that the server did not receive at the next launch', async () => {
    const app = await openPaywall();
    const removeStub = app.network.stubRoute('POST /billing/purchases', () => ({ status: 502 }));
    await pressButton('Start trial');
    expect(await screen.findByText(/^Your purchase is safe/)).toBeVisible();
    expect(app.billing.purchases).toMatchObject([{ isFinished: false }]);

    removeStub();
    await app.restartApp('/subscription');

    expect(await screen.findByText('You have Pro until Jan 19, 2027.')).toBeVisible();
    await waitFor(() => expect(app.billing.purchases).toMatchObject([{ isFinished: true }]));
  });

  it('says that the purchase is safe when the server answers 429', async () => {
    const { network } = await openPaywall();
    network.stubRoute('POST /billing/purchases', () => ({ status: 429 }));

    await pressButton('Start trial');

    expect(await screen.findByText(/^Your purchase is safe/)).toBeVisible();
  });

  it('sends an unconfirmed Google Play purchase instead of buying a second plan', async () => {
    const { billing, account } = await openPaywall({ store: 'google' });
    await selectOption(/^Monthly/);
    billing.addPurchase(account.billingId);

    await pressButton('Start trial');

    expect(await screen.findByRole('heading', { name: 'Pro trial' })).toBeVisible();
    expect(billing.purchases).toHaveLength(1);
  });

  it('does not navigate when the user left before the server confirmed the purchase', async () => {
    const { billing, account } = await openPaywall();
    const { promise, resolve } = Promise.withResolvers();
    billing.startTrial = () => promise;
    await pressButton('Start trial');
    await pressButton('Back');

    await act(async () => resolve(billing.addPurchase(account.billingId)));

    await waitFor(() => expect(billing.purchases).toMatchObject([{ isFinished: true }]));
    expect(await screen.findByRole('heading', { name: 'Pro trial' })).toBeVisible();
  });
});

describe('restore', () => {
  it('turns Pro on from the store account’s subscription', async () => {
    const { billing, account } = await openPaywall({ isTrialEligible: false });
    billing.addPurchase(account.billingId);

    await pressButton('Restore');

    expect(await screen.findByText('You have Pro until Jan 4, 2028.')).toBeVisible();
  });

  it('says when the store account has no subscription', async () => {
    await openPaywall();

    await pressButton('Restore');

    expect(await screen.findByText(/^We found no active subscription/)).toBeVisible();
  });

  it('refuses another account’s subscription', async () => {
    const owner = await server.signInByEmail(createTestEmail());
    const app = await openPaywall();
    app.billing.addPurchase(owner.account.billingId);

    await pressButton('Restore');

    expect(await screen.findByText(/belongs to another Evenstep account/)).toBeVisible();
    expect(await fetchEntitlement(app)).toMatchObject({ pro: false });
  });
});
