import { execFile } from 'node:child_process';
import { globSync, readFileSync } from 'node:fs';
import { cp, mkdtemp, rm, symlink, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { promisify } from 'node:util';
import { PROJECT_DIRECTORY } from '../support/paths.ts';

const MODULES_DIRECTORY = path.join(PROJECT_DIRECTORY, 'node_modules');
const COPIED_PATHS = [
  'app.config.ts',
  'assets',
  'package.json',
  'plugins',
  'react-native.config.ts',
  'src/design/tokens.ts',
];

/** Copies the build configuration to a temporary directory, since prebuild edits its project. */
export async function createProjectCopy(extraFiles: Record<string, string> = {}) {
  const directory = await mkdtemp(path.join(tmpdir(), 'evenstep-prebuild-'));
  for (const name of COPIED_PATHS) {
    await cp(path.join(PROJECT_DIRECTORY, 'mobile', name), path.join(directory, name), {
      recursive: true,
    });
  }
  for (const [name, text] of Object.entries(extraFiles))
    await writeFile(path.join(directory, name), text);
  await symlink(MODULES_DIRECTORY, path.join(directory, 'node_modules'), 'junction');

  async function runExpoScript(name: string, cliArguments: string[], environment = {}) {
    const scriptPath = path.join(MODULES_DIRECTORY, 'expo/bin', name);
    const defaults = {
      EXPO_OFFLINE: '1',
      EXPO_NO_TELEMETRY: '1',
      API_URL: 'https://api.example.com',
      APP_VARIANT: '',
    };
    const { stdout } = await promisify(execFile)(process.execPath, [scriptPath, ...cliArguments], {
      cwd: directory,
      env: { ...process.env, ...defaults, ...environment },
    });
    return stdout;
  }

  return {
    runPrebuild: () => runExpoScript('cli', ['prebuild', '--no-install']),
    async readConfig(environment: NodeJS.ProcessEnv = {}) {
      return JSON.parse(await runExpoScript('cli', ['config', '--json'], environment));
    },
    async listLinkedPackages(platform: 'android' | 'ios') {
      const cliArguments = ['react-native-config', '--json', '--platform', platform];
      return Object.keys(JSON.parse(await runExpoScript('autolinking', cliArguments)).dependencies);
    },
    readFile: (relativePath: string) => readFileSync(path.join(directory, relativePath), 'utf8'),
    deleteCopy: () => rm(directory, { recursive: true }),
  };
}

export type ProjectCopy = Awaited<ReturnType<typeof createProjectCopy>>;

/** Returns the manifests of the npm packages and local modules, which Gradle merges into the app's. */
export function readLibraryManifests(): string[] {
  const pattern =
    '{node_modules/*,node_modules/@*/*,mobile/modules/*}/android/src/main/AndroidManifest.xml';
  return globSync(pattern, { cwd: PROJECT_DIRECTORY }).map((manifestPath) =>
    readFileSync(path.join(PROJECT_DIRECTORY, manifestPath), 'utf8'),
  );
}
