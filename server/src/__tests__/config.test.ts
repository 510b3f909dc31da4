import { generateKeyPairSync } from 'node:crypto';
import { describe, expect, it } from 'vitest';
import { writeTemporaryFile } from '../../test/temporaryFiles.ts';
import { configureAppleIdClient } from '../appleSignIn/configureAppleIdClient.ts';
import { createPurchaseVerifiers } from '../billing/createPurchaseVerifiers.ts';
import { readConfig } from '../config.ts';

const ENVIRONMENT = {
  DATABASE_URL: 'postgres://localhost/evenstep',
  SMTP_URL: 'smtp://localhost',
  MAIL_FROM: 'Evenstep <codes@example.com>',
  SERVER_SECRET: 'x'.repeat(32),
};

const getNow = () => new Date();

describe('readConfig', () => {
  it('listens on port 3000 and trusts no proxy by default', () => {
    expect(readConfig(ENVIRONMENT)).toMatchObject({ PORT: 3000, TRUST_PROXY: [] });
  });

  it.each(Object.keys(ENVIRONMENT))('names a blank %s as missing', (name) => {
    expect(() => readConfig({ ...ENVIRONMENT, [name]: ' ' })).toThrow(
      `Missing environment variable ${name}`,
    );
  });

  it('names an invalid variable without its value', () => {
    expect(() => readConfig({ ...ENVIRONMENT, SERVER_SECRET: 'short' })).toThrow(
      /^Invalid environment variable SERVER_SECRET: expected at least 32 characters$/,
    );
  });

  it('says that a password needs percent-encoding', () => {
    const environment = { ...ENVIRONMENT, DATABASE_URL: 'postgres://user:p#ss@localhost/evenstep' };

    expect(() => readConfig(environment)).toThrow(/DATABASE_URL: .* percent-encoded password$/);
  });

  it.each([
    'postgres:///evenstep?host=/run/postgresql',
    'postgresql://user:p%23ss@db:5433/evenstep',
  ])('accepts DATABASE_URL=%s', (url) => {
    expect(readConfig({ ...ENVIRONMENT, DATABASE_URL: url }).DATABASE_URL).toBe(url);
  });

  it('reads TRUST_PROXY as a list', () => {
    const config = readConfig({ ...ENVIRONMENT, TRUST_PROXY: 'loopback, 10.0.0.0/8' });

    expect(config.TRUST_PROXY).toEqual(['loopback', '10.0.0.0/8']);
  });

  it('refuses TRUST_PROXY=true, which would let any client choose its address', () => {
    expect(() => readConfig({ ...ENVIRONMENT, TRUST_PROXY: 'true' })).toThrow('TRUST_PROXY');
  });
});

describe('optional features', () => {
  it('are off when none of their variables is set', () => {
    expect(createPurchaseVerifiers({}, getNow)).toEqual({ apple: null, google: null });
    expect(configureAppleIdClient({}, getNow)).toBeNull();
  });

  it('name a variable that is missing from a partial group', () => {
    expect(() => createPurchaseVerifiers({ APP_STORE_APP_ID: '1' }, getNow)).toThrow(
      'Missing environment variable APP_STORE_BUNDLE_ID',
    );
  });

  it('name a variable whose file does not exist', () => {
    expect(() => configureAppleIdClient({ APPLE_SIGN_IN_KEY_FILE: 'missing.p8' }, getNow)).toThrow(
      'APPLE_SIGN_IN_KEY_FILE: cannot read or parse the file (ENOENT)',
    );
  });

  it('include Google Play with a service account key', async () => {
    const key = { client_email: 'play@example.com', private_key: 'key' };
    const environment = {
      GOOGLE_PLAY_PACKAGE_NAME: 'com.example.evenstep',
      GOOGLE_PLAY_KEY_FILE: await writeTemporaryFile(JSON.stringify(key)),
      GOOGLE_PLAY_PUSH_AUDIENCE: 'evenstep',
      GOOGLE_PLAY_PUSH_EMAIL: 'push@example.com',
    };

    expect(createPurchaseVerifiers(environment, getNow).google).not.toBeNull();
  });

  it('include Sign in with Apple with a PKCS #8 key', async () => {
    const { privateKey } = generateKeyPairSync('ec', { namedCurve: 'P-256' });
    const environment = {
      APPLE_SIGN_IN_BUNDLE_ID: 'com.example.evenstep',
      APPLE_SIGN_IN_TEAM_ID: 'TEAM123456',
      APPLE_SIGN_IN_KEY_ID: 'KEY1234567',
      APPLE_SIGN_IN_KEY_FILE: await writeTemporaryFile(
        privateKey.export({ type: 'pkcs8', format: 'pem' }),
      ),
    };

    expect(configureAppleIdClient(environment, getNow)).not.toBeNull();
  });
});
