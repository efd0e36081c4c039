/** `npm run dev`: starts the API, the worker, a mail sink and Expo, until one of them exits. */
import { type ChildProcess, spawn } from 'node:child_process';
import { randomBytes } from 'node:crypto';
import { once } from 'node:events';
import { existsSync, mkdirSync, readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';

import { loadDemoCompany } from '@/dev/demo/loadDemoCompany';
import { DEMO_LOGINS } from '@/dev/demo/logins';
import { API_PORT, EXPO_PORT } from '@/dev/ports';

import { DEV_DIRECTORY, EXPO_CLI_PATH } from './paths';
import { findFreePort, isPortOpen, stopProcess } from './processes';
import {
  prepareDatabase,
  type ServerSettings,
  startApi,
  startMailSink,
  startWorker,
} from './serverProcesses';
import { DATABASE_URL, REDIS_URL } from './serviceUrls';

const DATA_DIRECTORY = path.join(DEV_DIRECTORY, '.data');

/** The API listens on the local network, so its secret is random. It is kept between runs. */
function loadJwtSecret(): string {
  const secretPath = path.join(DATA_DIRECTORY, 'jwt-secret');
  if (!existsSync(secretPath)) {
    mkdirSync(DATA_DIRECTORY, { recursive: true });
    writeFileSync(secretPath, randomBytes(32).toString('hex'), { mode: 0o600 });
  }
  return readFileSync(secretPath, 'utf8');
}

async function checkPorts(): Promise<void> {
  const { hostname, port, host } = new URL(REDIS_URL);
  if (!(await isPortOpen(Number(port || 6379), hostname))) {
    throw new Error(`Cannot connect to Redis at REDIS_URL (${host})`);
  }
  for (const requiredPort of [API_PORT, EXPO_PORT]) {
    if (await isPortOpen(requiredPort)) throw new Error(`Port ${requiredPort} is already in use`);
  }
}

function printAddresses(): void {
  console.log(`\nAPI       http://localhost:${API_PORT}`);
  console.log(`Preview   http://localhost:${EXPO_PORT}`);
  console.log('Mail      printed in this terminal');
  for (const [role, { email, password }] of Object.entries(DEMO_LOGINS))
    console.log(`${role.padEnd(10)}${email} / ${password}`);
  console.log();
}

async function startAll(children: ChildProcess[]): Promise<void> {
  const settings: ServerSettings = {
    databaseUrl: DATABASE_URL,
    jwtSecret: loadJwtSecret(),
    redisKeyPrefix: 'mitreline_dev:',
    dataDirectory: DATA_DIRECTORY,
    apiHost: '0.0.0.0',
    apiPort: API_PORT,
    smtpPort: await findFreePort(),
  };
  await checkPorts();
  await prepareDatabase(settings);
  children.push(startMailSink(settings), startWorker(settings));
  children.push(await startApi(settings));
  await loadDemoCompany(`http://127.0.0.1:${API_PORT}`);
  printAddresses();
  children.push(
    spawn(process.execPath, [EXPO_CLI_PATH, 'start', `--port=${EXPO_PORT}`], {
      cwd: DEV_DIRECTORY,
      stdio: 'inherit',
    }),
  );
}

async function main(): Promise<void> {
  const children: ChildProcess[] = [];
  const signals = [once(process, 'SIGINT'), once(process, 'SIGTERM')];
  try {
    await startAll(children);
    await Promise.race([...signals, ...children.map((child) => once(child, 'exit'))]);
  } catch (error) {
    console.error(error instanceof Error ? error.message : error);
    process.exitCode = 1;
  } finally {
    await Promise.all(children.map((child) => stopProcess(child)));
  }
}

void main();
