import { startDevServer } from '../../server/dev/startDevServer.ts';

// Runs the real routes on the in-memory store for testServer.ts, which controls the clock.
let now = new Date();
const codesByEmail = new Map<string, string>();

const { url } = await startDevServer({
  host: '127.0.0.1',
  port: 0,
  hasSampleAccounts: false,
  aiClient: null,
  getNow: () => now,
  onSignInCode: (email, code) => codesByEmail.set(email, code),
});

process.on('message', (message: { now?: string; email?: string }) => {
  if (message.now) now = new Date(message.now);
  process.send({ code: codesByEmail.get(message.email) });
});
process.on('disconnect', () => process.exit());
process.send({ url });
