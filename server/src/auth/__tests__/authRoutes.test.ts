import { describe, expect, it } from 'vitest';
import { formatStatus } from '../../../test/responses.ts';
import { createEmail, createTestApp } from '../../../test/testApp.ts';
import { readAllTables } from '../../../test/testDatabase.ts';
import { createTestStore } from '../../../test/testStore.ts';

const { store, databaseUrl } = await createTestStore();

async function createFixture() {
  const testApp = await createTestApp({ store });
  const email = createEmail();
  const requestCode = (address = email) =>
    testApp.sendRequest('POST', '/auth/email/request', { email: address });
  const verifyCode = (code, address = email) =>
    testApp.sendRequest('POST', '/auth/email/verify', { email: address, code });
  const verifyConcurrently = async (code, count) =>
    (await Promise.all(Array.from({ length: count }, () => verifyCode(code)))).map(formatStatus);

  await requestCode();
  const code = testApp.codesByEmail.get(email);
  const wrongCode = code === '000000' ? '000001' : '000000';
  return { ...testApp, email, code, wrongCode, requestCode, verifyCode, verifyConcurrently };
}

describe('email sign-in', () => {
  it('creates a free account for a six-digit code', async () => {
    const { email, code, verifyCode } = await createFixture();

    expect(code).toMatch(/^\d{6}$/);
    expect((await verifyCode(code)).json().account).toMatchObject({
      email,
      createdAt: '2027-01-07T12:00:00.000Z',
      hasAiConsent: false,
      hasRedeemedReferral: false,
      entitlement: { pro: false, source: null, expiresAt: null },
    });
  });

  it('treats " Name@Example.com " as name@example.com', async () => {
    const { signIn, codesByEmail, requestCode, verifyCode } = await createFixture();
    const { account } = await signIn({ email: 'name@example.com' });

    await requestCode(' Name@Example.com ');
    const response = await verifyCode(codesByEmail.get('name@example.com'), 'NAME@example.com ');

    expect(response.json().account.id).toBe(account.id);
  });

  it('accepts a pasted code with spaces', async () => {
    const { code, verifyCode } = await createFixture();

    expect(formatStatus(await verifyCode(` ${code.slice(0, 3)} ${code.slice(3)}\n`))).toBe('200');
  });

  it.each([
    ['2027-01-07T12:09:59.999Z', '200'],
    ['2027-01-07T12:10:00.000Z', '400 code_expired'],
  ])('at %s answers %s for a code from 12:00', async (now, expectedStatus) => {
    const { code, verifyCode, setNow } = await createFixture();
    setNow(now);

    expect(formatStatus(await verifyCode(code))).toBe(expectedStatus);
  });

  it.each([
    [4, '200'],
    [5, '400 too_many_attempts'],
  ])('after %i wrong codes answers %s to the right one', async (count, expectedStatus) => {
    const { code, wrongCode, verifyCode, verifyConcurrently } = await createFixture();
    await verifyConcurrently(wrongCode, count);

    expect(formatStatus(await verifyCode(code))).toBe(expectedStatus);
  });

  it('compares only 5 of 20 concurrent guesses', async () => {
    const { wrongCode, verifyConcurrently } = await createFixture();

    const statuses = await verifyConcurrently(wrongCode, 20);

    expect(statuses.filter((status) => status === '400 invalid_code')).toHaveLength(5);
  });

  it('accepts a code once among concurrent requests', async () => {
    const { code, verifyConcurrently } = await createFixture();

    const statuses = await verifyConcurrently(code, 5);

    expect(statuses.filter((status) => status === '200')).toHaveLength(1);
  });

  it('accepts a new code after the attempts for the previous one ran out', async () => {
    const { email, wrongCode, codesByEmail, ...fixture } = await createFixture();
    await fixture.verifyConcurrently(wrongCode, 6);

    await fixture.requestCode();

    expect(formatStatus(await fixture.verifyCode(codesByEmail.get(email)))).toBe('200');
  });

  it('refuses the code under another secret, because its hash is keyed', async () => {
    const { email, code } = await createFixture();
    const { sendRequest } = await createTestApp({ store });

    expect((await sendRequest('POST', '/auth/email/verify', { email, code })).statusCode).toBe(400);
  });

  it('answers the same for an address with an account and one without', async () => {
    const { signIn, codesByEmail, requestCode, verifyCode } = await createFixture();
    async function collectResponses(email) {
      const responses = [await verifyCode('000000', email), await requestCode(email)];
      const wrongCode = codesByEmail.get(email) === '000000' ? '000001' : '000000';
      responses.push(await verifyCode(wrongCode, email));
      return responses.map(({ statusCode, body }) => [statusCode, body]);
    }

    expect(await collectResponses((await signIn()).email)).toEqual(
      await collectResponses(createEmail()),
    );
  });

  it('stores no code, token or unverified address', async () => {
    const { email, code, signIn } = await createFixture();
    const { token } = await signIn();

    const dump = JSON.stringify(await readAllTables(databaseUrl));

    for (const value of [`"${code}"`, token, email]) expect(dump).not.toContain(value);
  });
});

describe('POST /auth/sign-out', () => {
  it('revokes only the token that it is sent with', async () => {
    const { signIn } = await createTestApp({ store });
    const firstDevice = await signIn();
    const secondDevice = await signIn({ email: firstDevice.email });

    await firstDevice.sendRequest('POST', '/auth/sign-out');

    expect(formatStatus(await firstDevice.sendRequest('GET', '/account'))).toBe('401 unauthorized');
    expect(formatStatus(await secondDevice.sendRequest('GET', '/account'))).toBe('200');
  });

  it.each(['application/json', 'application/x-www-form-urlencoded'])(
    'accepts an empty %s body',
    async (contentType) => {
      const { app, signIn } = await createTestApp({ store });
      const headers = {
        ...(await signIn()).headers,
        'content-type': contentType,
        'content-length': '0',
      };

      const response = await app.inject({ method: 'POST', url: '/auth/sign-out', headers });

      expect(response.statusCode).toBe(204);
    },
  );
});
