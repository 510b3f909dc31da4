import { expect, test } from 'vitest';
import { emailSchema, emailVerifyRequestSchema, isProActive, syncRequestSchema } from '../index.ts';

const email = 'name@example.com';

test('an email address is trimmed and lowercased', () => {
  expect(emailSchema.parse(' Name@Example.com ')).toBe(email);
});

test('an invalid email address gets an example', () => {
  expect(emailSchema.safeParse('name@').error?.issues[0].message).toContain(email);
});

test.each(['012345', ' 012 345\n', '012-345', 'Code: ０１２３４５'])(
  'reads the pasted code %j',
  (code) => {
    expect(emailVerifyRequestSchema.parse({ email, code }).code).toBe('012345');
  },
);

test.each(['12345', '1234567'])('rejects the code %s', (code) => {
  expect(emailVerifyRequestSchema.safeParse({ email, code }).success).toBe(false);
});

test.each([
  ['2027-01-04T08:59:59Z', true],
  ['2027-01-04T09:00:00Z', false],
])('at %s a cached entitlement that expires at 09:00 is active: %s', (now, expected) => {
  const entitlement = { pro: true, source: 'trial', expiresAt: '2027-01-04T09:00:00.000Z' };
  expect(isProActive(entitlement, new Date(now))).toBe(expected);
});

test.each([
  [200, true],
  [201, false],
])('a push of %d changes is valid: %s', (length, expected) => {
  const changes = Array.from({ length }, () => ({}));
  expect(syncRequestSchema.safeParse({ cursor: 0, changes }).success).toBe(expected);
});
