import { execFile, execFileSync, spawnSync } from 'node:child_process';
import { once } from 'node:events';
import { chownSync, existsSync, globSync, mkdtempSync, rmSync } from 'node:fs';
import { createServer, type AddressInfo } from 'node:net';
import { tmpdir } from 'node:os';
import { delimiter, join } from 'node:path';
import { promisify } from 'node:util';
import { onTestFinished } from 'vitest';

function findBinaryDirectory() {
  // A client-only package such as Homebrew's libpq has initdb but no server.
  const directory = [
    ...(process.env.PATH ?? '').split(delimiter),
    spawnSync('pg_config', ['--bindir'], { encoding: 'utf8' }).stdout?.trim(),
    ...globSync('/usr/lib/postgresql/*/bin'),
  ].find((candidate) => candidate && existsSync(join(candidate, 'postgres')));
  if (!directory) {
    throw new Error(
      'Cannot find the postgres executable, which this test starts. Install the PostgreSQL server ' +
        'on this machine and add its bin directory to PATH.',
    );
  }
  return directory;
}

// PostgreSQL refuses to run as root.
function findProcessOwner() {
  if (process.getuid?.() !== 0) return null;
  const getId = (flag: string) => Number(execFileSync('id', [flag, 'postgres']));
  return { uid: getId('-u'), gid: getId('-g') };
}

async function findFreePort() {
  await using server = createServer().listen(0, '127.0.0.1');
  await once(server, 'listening');
  return (server.address() as AddressInfo).port;
}

/** Starts a private PostgreSQL cluster in a temporary directory, until the test finishes. */
export async function startPostgresCluster() {
  const binaryDirectory = findBinaryDirectory();
  const owner = findProcessOwner();
  const port = await findFreePort();
  const directory = mkdtempSync(join(tmpdir(), 'evenstep-postgres-'));
  if (owner) chownSync(directory, owner.uid, owner.gid);

  async function runBinary(name: string, parameters: string[]) {
    // On macOS, PostgreSQL does not start without a valid locale.
    const options = { cwd: directory, env: { PATH: process.env.PATH, LC_ALL: 'C' }, ...owner };
    await promisify(execFile)(join(binaryDirectory, name), ['-D', 'data', ...parameters], options);
  }
  const serverOptions = `-h 127.0.0.1 -p ${port} -k ''`;
  const startCluster = () => runBinary('pg_ctl', ['-l', 'log', '-o', serverOptions, 'start']);
  const stopCluster = (mode: 'fast' | 'immediate') => runBinary('pg_ctl', ['-m', mode, 'stop']);

  onTestFinished(async () => {
    if (existsSync(join(directory, 'data/postmaster.pid'))) await stopCluster('immediate');
    rmSync(directory, { recursive: true });
  });
  await runBinary('initdb', [
    '--username=test',
    '--auth=trust',
    '--encoding=UTF8',
    '--no-locale',
    '--no-sync',
  ]);
  await startCluster();

  return { url: `postgres://test@127.0.0.1:${port}/postgres`, startCluster, stopCluster };
}
