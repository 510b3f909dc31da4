import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { onTestFinished } from 'vitest';

/** Returns the path of a new directory, which is removed after the test. */
export async function createTemporaryDirectory() {
  const directory = await mkdtemp(join(tmpdir(), 'evenstep-'));
  onTestFinished(() => rm(directory, { recursive: true }));
  return directory;
}

/** Returns the path of a new file, which is removed after the test. */
export async function writeTemporaryFile(content: string | Buffer) {
  const path = join(await createTemporaryDirectory(), 'file');
  await writeFile(path, content);
  return path;
}
