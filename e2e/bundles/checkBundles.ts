import { globSync, readFileSync, statSync } from 'node:fs';
import path from 'node:path';
import { exportBundles } from '../support/exportBundles.ts';
import { OUTPUT_DIRECTORY } from '../support/paths.ts';

// Exports the production bundles, and fails when one holds development or test code.

const BUNDLE_DIRECTORY = path.join(OUTPUT_DIRECTORY, 'bundles');
const PLATFORMS = ['ios', 'android'];
const NON_PRODUCTION_PATH_PATTERN = /\/(dev|test|__tests__)\//;

// React Native ships the Hermes compiler for Linux on x64 only.
const canCompileBytecode = process.platform !== 'linux' || process.arch === 'x64';

function checkBundle(platform: string): void {
  const [sourceMapPath] = globSync(
    path.join(BUNDLE_DIRECTORY, `_expo/static/js/${platform}/*.map`),
  );
  if (!sourceMapPath) throw new Error(`The export has no source map for ${platform}`);

  const sources: string[] = JSON.parse(readFileSync(sourceMapPath, 'utf8')).sources;
  const projectSources = sources.filter((source) => !source.includes('node_modules/'));
  if (!projectSources.some((source) => source.endsWith('src/App.tsx'))) {
    throw new Error(`Expected src/App.tsx among the sources of ${sourceMapPath}`);
  }

  const forbiddenSources = projectSources.filter((source) =>
    NON_PRODUCTION_PATH_PATTERN.test(source),
  );
  if (forbiddenSources.length > 0)
    throw new Error(`The ${platform} bundle holds ${forbiddenSources.join(', ')}`);

  const sizeMb = statSync(sourceMapPath.replace(/\.map$/, '')).size / 1e6;
  const format = canCompileBytecode ? 'Hermes bytecode' : 'JavaScript';
  console.log(
    `${platform}: ${sizeMb.toFixed(2)} MB of ${format}, with no development or test file`,
  );
}

await exportBundles(
  'mobile',
  [
    ...PLATFORMS.flatMap((platform) => ['--platform', platform]),
    ...(canCompileBytecode ? [] : ['--no-bytecode']),
    '--source-maps',
    '--output-dir',
    BUNDLE_DIRECTORY,
  ],
  { API_URL: 'https://api.example.com' },
);
for (const platform of PLATFORMS) checkBundle(platform);
