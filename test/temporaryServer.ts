import { randomBytes } from 'node:crypto';
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { dropDatabase, withDatabaseName } from '@/dev/scripts/postgres';
import { findFreePort, stopProcess } from '@/dev/scripts/processes';
import { prepareDatabase, type ServerSettings, startApi } from '@/dev/scripts/serverProcesses';
import { DATABASE_URL } from '@/dev/scripts/serviceUrls';

export type TemporaryServer = {
  apiUrl: string;
  settings: ServerSettings;
  killApi(): Promise<void>;
  restartApi(): Promise<void>;
  /** Stops the API and deletes its database and files. */
  stop(): Promise<void>;
};

/** Starts the real API on a free loopback port, with a database of its own. */
export async function startTemporaryServer(): Promise<TemporaryServer> {
  const name = `mitreline_test_${randomBytes(6).toString('hex')}`;
  const settings: ServerSettings = {
    databaseUrl: withDatabaseName(DATABASE_URL, name),
    jwtSecret: randomBytes(32).toString('hex'),
    redisKeyPrefix: `${name}:`,
    dataDirectory: mkdtempSync(path.join(tmpdir(), `${name}_`)),
    apiHost: '127.0.0.1',
    apiPort: await findFreePort(),
    smtpPort: await findFreePort(),
  };
  await prepareDatabase(settings);
  let api = await startApi(settings);

  return {
    apiUrl: `http://${settings.apiHost}:${settings.apiPort}`,
    settings,
    killApi: () => stopProcess(api, 'SIGKILL'),
    async restartApi() {
      await stopProcess(api);
      api = await startApi(settings);
    },
    async stop() {
      await stopProcess(api);
      await dropDatabase(settings.databaseUrl);
      rmSync(settings.dataDirectory, { recursive: true });
    },
  };
}
