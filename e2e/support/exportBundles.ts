import { execFile } from 'node:child_process';
import path from 'node:path';
import { promisify } from 'node:util';
import { PROJECT_DIRECTORY } from './paths.ts';

const EXPO_CLI_PATH = path.join(PROJECT_DIRECTORY, 'node_modules/expo/bin/cli');

/** Runs `expo export` in `projectPath`, which is relative to the repository root. */
export async function exportBundles(
  projectPath: string,
  cliArguments: string[],
  environment: NodeJS.ProcessEnv = {},
): Promise<void> {
  await promisify(execFile)(process.execPath, [EXPO_CLI_PATH, 'export', ...cliArguments], {
    cwd: path.join(PROJECT_DIRECTORY, projectPath),
    env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', ...environment },
  });
}
