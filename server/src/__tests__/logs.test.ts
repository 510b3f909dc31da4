import { connect } from 'node:net';
import { createDoseLog } from '@evenstep/core/test';
import { describe, expect, it } from 'vitest';
import { formatStatus } from '../../test/responses.ts';
import { startSmtpServer } from '../../test/smtpServer.ts';
import { createTestApp } from '../../test/testApp.ts';
import { runQuery } from '../../test/testDatabase.ts';
import { createTestStore } from '../../test/testStore.ts';
import { createSmtpMailer } from '../mail/smtpMailer.ts';

const { store, databaseUrl } = await createTestStore();

/** Omits the numeric fields whose digits could equal a test value by chance. */
function formatLog(logLines) {
  return JSON.stringify(
    logLines.map((line) => {
      const { time, pid, hostname, responseTime, ...entry } = JSON.parse(line);
      return entry;
    }),
  );
}

describe('logs', () => {
  it('hold no email, code, token or IP address after a sign-in', async () => {
    const { signIn, codesByEmail, logLines } = await createTestApp({ store });
    const { email, token, sendRequest } = await signIn();
    await sendRequest('GET', '/account');

    const log = formatLog(logLines);

    expect(log).toContain('{"method":"POST","route":"/auth/email/verify"}');
    for (const value of [email, codesByEmail.get(email), token, '127.0.0.1']) {
      expect(log).not.toContain(value);
    }
  });

  it.each([
    '/food/barcode/012345678905',
    '/unknown?code=012345678905',
    '/food/barcode/012345678905%zz',
  ])('hold no barcode from the URL %s', async (url) => {
    const { signIn, logLines } = await createTestApp({ store });

    await (await signIn()).sendRequest('GET', url);

    expect(formatLog(logLines)).not.toContain('012345678905');
  });

  it('hold the SQLSTATE of a failed query but none of its parameters', async () => {
    await runQuery(databaseUrl, 'alter table dose_logs add check (amount_mg < 1)');
    const { signIn, logLines } = await createTestApp({ store });
    const dose = createDoseLog({ amountMg: 12.345, note: 'dizzy\n    at bedtime' });

    const response = await (await signIn()).sendRequest('POST', '/doses', dose);

    expect(formatStatus(response)).toBe('500 internal_error');
    expect(formatLog(logLines)).toContain('"code":"23514"');
    expect(formatLog(logLines) + response.body).not.toMatch(/12\.345|dizzy|bedtime/);
  });

  it('hold no error when a client disconnects during an upload', async () => {
    const { app, logLines } = await createTestApp({ store });
    const { promise: statusCode, resolve } = Promise.withResolvers();
    app.addHook('preParsing', async () => void socket.destroy());
    app.addHook('onSend', async (_request, reply) => resolve(reply.statusCode));
    await app.listen({ host: '127.0.0.1', port: 0 });

    const socket = connect(app.server.address().port, '127.0.0.1');
    socket.write('POST /auth/email/request HTTP/1.1\r\nHost: localhost\r\n');
    socket.write('Content-Type: application/json\r\nContent-Length: 100\r\n\r\n{');

    expect(await statusCode).toBe(400);
    expect(formatLog(logLines)).not.toContain('Request failed');
  });

  it('hold no address from an SMTP refusal', async () => {
    const mailer = createSmtpMailer((await startSmtpServer()).url, 'codes@example.com');
    const { sendRequest, logLines } = await createTestApp({ store, mailer });

    const response = await sendRequest('POST', '/auth/email/request', {
      email: 'unknown@example.com',
    });

    expect(formatStatus(response)).toBe('503 mail_unavailable');
    expect(formatLog(logLines)).toContain('EENVELOPE');
    expect(formatLog(logLines)).not.toContain('unknown@');
  });
});
