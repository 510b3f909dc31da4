import { spawn } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { join } from 'node:path';
import { onTestFinished, vi } from 'vitest';
import { postJson } from './postJson.ts';
import { startSmtpServer } from './smtpServer.ts';
import { createEmail } from './testApp.ts';

const ENTRY_POINT = join(import.meta.dirname, '../src/main.ts');

// The pg driver reads these, and ~/.pgpass, for whatever TEST_DATABASE_URL omits.
const DRIVER_VARIABLES = Object.fromEntries(
  Object.entries(process.env).filter(([name]) => /^(PG\w+|USER|HOME)$/.test(name)),
);

export const WAIT_OPTIONS = { timeout: 90_000, interval: 10 };

/** Runs the production entry point as a child process, with only the given variables. */
export function spawnServerProcess(environment: Record<string, string>) {
  const child = spawn(process.execPath, [ENTRY_POINT], { env: environment });
  const exitCode = once(child, 'close').then(([code]) => code);
  let output = '';
  for (const stream of [child.stdout, child.stderr])
    stream.on('data', (chunk) => (output += chunk));

  function sendSignal(signal: NodeJS.Signals) {
    child.kill(signal);
    return exitCode;
  }
  onTestFinished(() => sendSignal('SIGKILL'));

  return { exitCode, sendSignal, getOutput: () => output };
}

async function startInstance(environment: Record<string, string>) {
  const serverProcess = spawnServerProcess(environment);
  const url = await vi.waitFor(() => {
    const address = serverProcess.getOutput().match(/listening at (http:[^"]+)/)?.[1];
    if (!address) throw new Error(`The server is not listening:\n${serverProcess.getOutput()}`);
    return address;
  }, WAIT_OPTIONS);

  return {
    ...serverProcess,
    postJson: (path: string, body: object, token?: string) => postJson(url + path, body, token),
    fetchHealthStatus: async () => (await fetch(`${url}/health`)).status,
  };
}

export type ServerInstance = Awaited<ReturnType<typeof startInstance>>;

/** Returns a launcher of instances that share a database, a secret and an SMTP server. */
export async function createDeployment(databaseUrl: string, variables = {}) {
  const smtp = await startSmtpServer();
  const environment = {
    DATABASE_URL: databaseUrl,
    SMTP_URL: smtp.url,
    MAIL_FROM: 'codes@example.com',
    SERVER_SECRET: randomUUID(),
    HOST: '127.0.0.1',
    PORT: '0',
    ...DRIVER_VARIABLES,
    ...variables,
  };

  async function fetchToken(instance: ServerInstance, verifyingInstance = instance) {
    const email = createEmail();
    await instance.postJson('/auth/email/request', { email });
    const body = { email, code: smtp.findCode(email) };
    return (await (await verifyingInstance.postJson('/auth/email/verify', body)).json()).token;
  }

  return { smtp, fetchToken, startInstance: () => startInstance(environment) };
}
