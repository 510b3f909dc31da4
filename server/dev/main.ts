import closeWithGrace from 'close-with-grace';
import { startDevServer } from './startDevServer.ts';

const databaseUrl = process.env.DATABASE_URL;

const server = await startDevServer({
  host: process.env.HOST || '0.0.0.0',
  port: Number(process.env.PORT || 3000),
  databaseUrl,
  onSignInCode: (email, code) => console.log(`Sign-in code for ${email}: ${code}`),
  hasSampleAccounts: true,
});

closeWithGrace(async ({ err }) => {
  if (err) console.error(err);
  await server.close();
});

const storage = databaseUrl ? 'PostgreSQL' : 'in memory; set DATABASE_URL to keep data';
const emailWidth = Math.max(...server.testLogins.map(({ email }) => email.length));
const loginLines = server.testLogins.map(
  ({ email, description }) => `  ${email.padEnd(emailWidth)}  ${description}`,
);

console.log(`
Evenstep dev server listening at ${server.url} (${storage})

Open the app
  On a phone    scan Metro's QR code with Expo Go, on the same network
  In a browser  http://localhost:8081

Test logins (any other address creates an account)
${loginLines.join('\n')}

Sign-in codes appear in this terminal.
`);
