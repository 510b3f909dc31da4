import { describe, expect, it } from 'vitest';
import { startSmtpServer } from '../../../test/smtpServer.ts';
import { createSmtpMailer } from '../smtpMailer.ts';

const SENDER = 'Evenstep <codes@example.com>';

describe('createSmtpMailer', () => {
  it('logs in and delivers the code', async () => {
    const { url, messages } = await startSmtpServer();

    await createSmtpMailer(url, SENDER).sendSignInCode('name@example.com', '012345');

    expect(messages).toMatchObject([{ recipients: ['name@example.com'] }]);
    expect(messages[0].source).toContain('From: Evenstep <codes@example.com>');
    expect(messages[0].source).toContain('Your Evenstep sign-in code is 012345');
  });

  it('rejects when the server refuses the password', async () => {
    const { url } = await startSmtpServer();
    const mailer = createSmtpMailer(url.replace('p%40ss', 'wrong'), SENDER);

    await expect(mailer.sendSignInCode('name@example.com', '012345')).rejects.toMatchObject({
      code: 'EAUTH',
    });
  });

  it('sends nothing without STARTTLS when the URL has requireTLS=true', async () => {
    const { url } = await startSmtpServer();
    const mailer = createSmtpMailer(`${url}?requireTLS=true`, SENDER);

    await expect(mailer.sendSignInCode('name@example.com', '012345')).rejects.toMatchObject({
      code: 'ETLS',
    });
  });
});
