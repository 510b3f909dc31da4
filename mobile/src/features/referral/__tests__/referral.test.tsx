import { accountSchema } from '@evenstep/core';
import { act, screen } from '@testing-library/react-native';
import { setStringAsync } from 'expo-clipboard';
import { Share } from 'react-native';
import {
  createTestEmail,
  enterText,
  pressButton,
  renderApp,
  renderSignedOutApp,
  selectOption,
  setUpTestServer,
  signInThroughScreens,
} from '../../../../test/index.ts';

jest.mock('expo-clipboard', () => ({ setStringAsync: jest.fn(async () => true) }));

const server = setUpTestServer();

const createUser = () => server.signInByEmail(createTestEmail());

async function fetchExpiry({ api }) {
  const request = { method: 'GET', path: '/account', responseSchema: accountSchema };
  return (await api.sendRequest(request)).entitlement.expiresAt;
}

function postCode({ api }, code) {
  return api.sendRequest({ method: 'POST', path: '/referral/redeem', body: { code } });
}

async function redeemCode(code) {
  await enterText('Friend’s code', code);
  await pressButton('Redeem code');
}

it('acceptance 10: a code extends both accounts by 30 days, and a second one is refused', async () => {
  await server.setNow('2027-01-01T09:00:00Z');
  const friend = await createUser();
  const otherFriend = await createUser();
  await postCode(friend, otherFriend.account.referralCode);
  expect(await fetchExpiry(friend)).toBe('2027-01-31T09:00:00.000Z');
  const { otherPhone } = await renderApp({
    server,
    route: '/referral',
    now: '2027-01-04T09:00:00Z',
  });

  await redeemCode(friend.account.referralCode);

  expect(await screen.findByText('You have Pro until Feb 3, 2027.')).toBeVisible();
  expect(screen.queryByLabelText('Friend’s code')).toBeNull();
  await expect(postCode(otherPhone, otherFriend.account.referralCode)).rejects.toMatchObject({
    body: { code: 'referral_already_redeemed' },
  });
  expect(await fetchExpiry(otherPhone)).toBe('2027-02-03T09:00:00.000Z');
  expect(await fetchExpiry(friend)).toBe('2027-03-02T09:00:00.000Z');
});

it('acceptance 10: the screen refuses a second code after one was used on another phone', async () => {
  const friend = await createUser();
  const { otherPhone } = await renderApp({
    server,
    route: '/referral',
    prepareServices: ({ network }) => network.stubRoute('GET /account', () => ({ status: 503 })),
  });
  await act(() => postCode(otherPhone, friend.account.referralCode));

  await redeemCode(friend.account.referralCode);

  expect(await screen.findByText('You’ve already used a referral code.')).toBeVisible();
  expect(await fetchExpiry(otherPhone)).toBe('2027-02-03T09:00:00.000Z');
});

it('redeems a code typed in lower case with spaces during onboarding', async () => {
  const code = (await createUser()).account.referralCode.toLowerCase();
  await renderSignedOutApp({ server });
  await signInThroughScreens(server, createTestEmail());
  await selectOption('Zepbound');
  await selectOption('2.5 mg');
  await selectOption('Monday');
  await pressButton('Continue');
  await pressButton('Skip');
  await pressButton('Skip');

  await redeemCode(` ${code.slice(0, 4)} ${code.slice(4)} `);

  expect(await screen.findByText(/^Code redeemed/)).toBeVisible();
  await pressButton('Continue');
  expect(await screen.findByText('Step 5 of 5')).toBeVisible();
});

it('says why a short, an unknown and the user’s own code are refused', async () => {
  const { account } = await renderApp({ server, route: '/referral' });

  await redeemCode('ACD');
  expect(await screen.findByText('A referral code has 8 letters and digits.')).toBeVisible();
  await redeemCode('00000000');
  expect(await screen.findByText(/^We couldn’t find that code/)).toBeVisible();
  await redeemCode(account.referralCode);
  expect(await screen.findByText(/^That’s your own code/)).toBeVisible();
});

it('keeps the typed code when there is no connection', async () => {
  await renderApp({ route: '/referral' });

  await redeemCode('MNPRTWXY');

  expect(await screen.findByText(/^Needs connection/)).toBeVisible();
  expect(screen.getByLabelText('Friend’s code')).toHaveDisplayValue('MNPRTWXY');
});

it('replaces the field with an explanation after the first 14 days', async () => {
  await renderApp({ route: '/referral', account: { createdAt: '2026-12-20T09:00:00.000Z' } });

  expect(await screen.findByText(/works only in your first 14 days/)).toBeVisible();
  expect(screen.queryByLabelText('Friend’s code')).toBeNull();
});

it('copies the user’s code', async () => {
  await renderApp({ route: '/referral', account: { referralCode: 'ACDEFHJK' } });

  await pressButton('Copy');

  expect(await screen.findByRole('button', { name: 'Copied' })).toBeVisible();
  expect(setStringAsync).toHaveBeenCalledWith('ACDEFHJK');
});

it('shares an invitation with the user’s code', async () => {
  const share = jest.spyOn(Share, 'share').mockResolvedValue({ action: 'sharedAction' });
  await renderApp({ route: '/referral', account: { referralCode: 'ACDEFHJK' } });

  await pressButton('Share');

  expect(share).toHaveBeenCalledWith({ message: expect.stringContaining('my code ACDEFHJK') });
});
