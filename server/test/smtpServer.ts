import { text } from 'node:stream/consumers';
import { SMTPServer } from 'smtp-server';
import { onTestFinished } from 'vitest';

/** Starts an SMTP server on a loopback port that requires a login and records its messages. */
export async function startSmtpServer() {
  const messages: { recipients: string[]; source: string }[] = [];
  const server = new SMTPServer({
    disabledCommands: ['STARTTLS'],
    disableReverseLookup: true,
    onAuth({ username, password }, _session, callback) {
      if (password === 'p@ss') callback(null, { user: username });
      else callback(new Error('Invalid password'));
    },
    onRcptTo({ address }, _session, callback) {
      callback(address.startsWith('unknown@') ? new Error(`No mailbox ${address}`) : null);
    },
    async onData(stream, { envelope }, callback) {
      const recipients = envelope.rcptTo.map(({ address }) => address);
      messages.push({ recipients, source: await text(stream) });
      callback();
    },
  });
  await new Promise((resolve) => server.listen(0, '127.0.0.1', resolve));
  onTestFinished(() => new Promise((resolve) => server.close(resolve)));

  function findCode(email: string) {
    const message = messages.findLast(({ recipients }) => recipients.includes(email));
    return message?.source.match(/code is (\d{6})/)?.[1];
  }

  return {
    url: `smtp://mailer:p%40ss@127.0.0.1:${server.server.address().port}`,
    messages,
    findCode,
  };
}
