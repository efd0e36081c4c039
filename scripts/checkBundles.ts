/** Exports the iOS and Android bundles, and fails if one contains development or test code. */
import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

import { exportBundles } from '@/dev/scripts/exportBundles';
import { ROOT_DIRECTORY } from '@/dev/scripts/paths';

const OUTPUT_DIRECTORY = path.join(ROOT_DIRECTORY, 'dist');
const PLATFORMS = ['ios', 'android'];
const FORBIDDEN_SOURCE = /^\/?(dev|test|e2e|bench|scripts)\/|\.test\.tsx?$/;

function listSources(platform: string): string[] {
  const bundleDirectory = path.join(OUTPUT_DIRECTORY, '_expo/static/js', platform);
  return readdirSync(bundleDirectory)
    .filter((fileName) => fileName.endsWith('.map'))
    .flatMap(
      (fileName) => JSON.parse(readFileSync(path.join(bundleDirectory, fileName), 'utf8')).sources,
    );
}

process.env.API_URL ??= 'https://api.example.com';
exportBundles(ROOT_DIRECTORY, [
  '--source-maps',
  `--output-dir=${OUTPUT_DIRECTORY}`,
  ...PLATFORMS.map((platform) => `--platform=${platform}`),
]);

for (const platform of PLATFORMS) {
  const sources = listSources(platform);
  if (!sources.includes('/app/App.tsx'))
    throw new Error(`The ${platform} source map does not list /app/App.tsx`);
  const forbiddenSources = sources.filter((source) => FORBIDDEN_SOURCE.test(source));
  if (forbiddenSources.length > 0)
    throw new Error(`The ${platform} bundle contains ${forbiddenSources.join(', ')}`);
  console.log(`${platform}: ${sources.length} modules, none from development or test code`);
}
