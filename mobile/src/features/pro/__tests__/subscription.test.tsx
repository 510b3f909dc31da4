import { screen } from '@testing-library/react-native';
import { Linking } from 'react-native';
import {
  createTestEmail,
  pressButton,
  renderApp,
  setUpTestServer,
} from '../../../../test/index.ts';

const server = setUpTestServer();
const route = '/subscription';
const entitlement = { pro: true, source: 'trial', expiresAt: '2027-01-19T09:00:00.000Z' };

it('keeps Pro offline until the cached entitlement expires', async () => {
  const app = await renderApp({ route, account: { entitlement } });
  expect(await screen.findByRole('button', { name: 'Manage subscription' })).toBeVisible();

  app.services.setNow('2027-01-19T09:00:00Z');
  await app.restartApp(route);

  expect(await screen.findByText('Pro ended on Jan 19, 2027.')).toBeVisible();
});

it('says that the store can charge before the entitlement expires', async () => {
  await renderApp({ route, account: { entitlement } });

  expect(await screen.findByText(/next charge can come before that date/)).toBeVisible();
});

it('links to the store after a subscription has lapsed', async () => {
  const openUrl = jest.spyOn(Linking, 'openURL').mockResolvedValue(undefined);
  await renderApp({ route, account: { entitlement }, now: '2027-01-20T09:00:00Z' });

  await pressButton('Manage subscription');

  expect(openUrl).toHaveBeenCalledWith('https://apps.apple.com/account/subscriptions');
});

it('resends a finished purchase that the server lacks while referral days grant Pro', async () => {
  const { services, account, otherPhone, resumeApp } = await renderApp({ server, route });
  const body = { code: (await server.signInByEmail(createTestEmail())).account.referralCode };
  await otherPhone.api.sendRequest({ method: 'POST', path: '/referral/redeem', body });
  await resumeApp();
  await screen.findByRole('heading', { name: 'Pro from a referral' });
  await services.billing.finishPurchase(services.billing.addPurchase(account.billingId));

  await resumeApp();

  expect(await screen.findByText('You have Pro until Feb 18, 2027.')).toBeVisible();
});
