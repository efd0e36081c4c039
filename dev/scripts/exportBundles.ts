import { execFileSync } from 'node:child_process';

import { EXPO_CLI_PATH } from './paths';

/** Runs `expo export` for the project in `projectDirectory`, without any network access. */
export function exportBundles(projectDirectory: string, exportArguments: string[]): void {
  execFileSync(process.execPath, [EXPO_CLI_PATH, 'export', ...exportArguments], {
    cwd: projectDirectory,
    env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
    stdio: ['ignore', 'ignore', 'inherit'],
  });
}
