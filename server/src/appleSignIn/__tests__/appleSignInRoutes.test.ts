import { signInResponseSchema } from '@evenstep/core';
import { describe, expect, it } from 'vitest';
import { startAppleIdServer } from '../../../test/appleIdServer.ts';
import { formatStatus } from '../../../test/responses.ts';
import { createTokenIssuer } from '../../../test/stubServer.ts';
import { createEmail, createTestApp } from '../../../test/testApp.ts';
import { createTestStore } from '../../../test/testStore.ts';

const { store } = await createTestStore();

const INVALID_CREDENTIAL = '400 invalid_apple_credential';

async function createFixture() {
  const apple = await startAppleIdServer();
  const testApp = await createTestApp({ store, appleIdClient: apple.appleIdClient });

  async function createBody(claims = {}, signToken = undefined) {
    const { nonce } = (await testApp.sendRequest('POST', '/auth/apple/nonce')).json();
    return { nonce, ...(await apple.createCredential({ nonce, ...claims }, signToken)) };
  }
  const sendBody = (body) => testApp.sendRequest('POST', '/auth/apple', body);

  async function signInWithApple(claims = {}) {
    const body = await createBody(claims);
    const { token, account } = signInResponseSchema.parse((await sendBody(body)).json());
    const headers = { authorization: `Bearer ${token}` };
    return { account, headers, refreshToken: `refresh-${body.authorizationCode}` };
  }

  return { ...testApp, apple, createBody, sendBody, signInWithApple };
}

describe('POST /auth/apple', () => {
  it('returns the same account for the same sub after the email changes', async () => {
    const { signInWithApple } = await createFixture();
    const claims = { sub: 'returning-user', email_verified: true };

    const first = await signInWithApple({ ...claims, email: createEmail() });
    const second = await signInWithApple({ ...claims, email: createEmail() });

    expect(second.account).toEqual(first.account);
  });

  it.each([true, 'true'])(
    'links to the email’s account when email_verified is %j',
    async (value) => {
      const { signIn, signInWithApple } = await createFixture();
      const { email, account } = await signIn();

      const linked = await signInWithApple({ email: email.toUpperCase(), email_verified: value });

      expect(linked.account.id).toBe(account.id);
    },
  );

  it.each([false, 'false', undefined])(
    'ignores the email when email_verified is %j',
    async (value) => {
      const { signIn, signInWithApple } = await createFixture();
      const { email } = await signIn();

      expect((await signInWithApple({ email, email_verified: value })).account.email).toBeNull();
    },
  );

  it('refuses a second sub for a linked email', async () => {
    const { signInWithApple, createBody, sendBody } = await createFixture();
    const claims = { email: createEmail(), email_verified: true };
    await signInWithApple(claims);

    const response = await sendBody(await createBody(claims));

    expect(formatStatus(response)).toBe('409 apple_account_mismatch');
  });

  it.each([
    { iss: 'https://example.com' },
    { aud: 'com.example.other' },
    { exp: 1 },
    { exp: undefined },
    { nonce: 'another-nonce' },
    { nonce: undefined },
  ])('refuses an identity token with %o', async (claims) => {
    const { createBody, sendBody } = await createFixture();

    expect(formatStatus(await sendBody(await createBody(claims)))).toBe(INVALID_CREDENTIAL);
  });

  it('refuses an identity token from another key', async () => {
    const { createBody, sendBody } = await createFixture();
    const { signToken } = await createTokenIssuer();

    expect(formatStatus(await sendBody(await createBody({}, signToken)))).toBe(INVALID_CREDENTIAL);
  });

  it('refuses a used nonce', async () => {
    const { apple, createBody, sendBody } = await createFixture();
    const body = await createBody();
    await sendBody(body);

    const credential = await apple.createCredential({ nonce: body.nonce });

    expect(formatStatus(await sendBody({ ...body, ...credential }))).toBe(INVALID_CREDENTIAL);
  });

  it('refuses a nonce after 10 minutes', async () => {
    const { createBody, sendBody, setNow } = await createFixture();
    const body = await createBody();
    setNow('2027-01-07T12:10:00Z');

    expect(formatStatus(await sendBody(body))).toBe(INVALID_CREDENTIAL);
  });

  it('refuses an unknown authorization code and another user’s', async () => {
    const { createBody, sendBody } = await createFixture();

    for (const authorizationCode of ['unknown', (await createBody()).authorizationCode]) {
      const response = await sendBody({ ...(await createBody()), authorizationCode });
      expect(formatStatus(response)).toBe(INVALID_CREDENTIAL);
    }
  });

  it('answers 502 when Apple is unreachable', async () => {
    const { apple, createBody, sendBody } = await createFixture();
    await apple.close();

    expect(formatStatus(await sendBody(await createBody()))).toBe('502 apple_unavailable');
  });

  it('stores the refresh token encrypted', async () => {
    const { account, refreshToken } = await (await createFixture()).signInWithApple();

    const user = await store.users.findUser('id', account.id);

    expect(user.encryptedAppleRefreshToken.split('.')).toHaveLength(5);
    expect(JSON.stringify(user)).not.toContain(refreshToken);
  });

  it('issues no nonce when Sign in with Apple is not configured', async () => {
    const { sendRequest } = await createTestApp({ store });

    const response = await sendRequest('POST', '/auth/apple/nonce');

    expect(formatStatus(response)).toBe('503 apple_sign_in_not_configured');
  });
});

describe('DELETE /account after Sign in with Apple', () => {
  it('revokes the refresh token', async () => {
    const { app, apple, signInWithApple } = await createFixture();
    const { headers, refreshToken } = await signInWithApple();

    await app.inject({ method: 'DELETE', url: '/account', headers });

    expect(apple.revokedTokens).toEqual([refreshToken]);
  });

  it('deletes the account when Apple is unreachable', async () => {
    const { app, apple, signInWithApple } = await createFixture();
    const { headers, account } = await signInWithApple();
    await apple.close();

    const response = await app.inject({ method: 'DELETE', url: '/account', headers });

    expect(response.statusCode).toBe(204);
    expect(await store.users.findUser('id', account.id)).toBeNull();
  });
});
