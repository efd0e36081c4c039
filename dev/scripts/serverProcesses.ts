import { type ChildProcess, execFileSync, spawn } from 'node:child_process';
import { existsSync } from 'node:fs';
import path from 'node:path';

import { PYTHON_PATH, SERVER_DIRECTORY } from './paths';
import { createDatabaseIfMissing } from './postgres';
import { waitUntilListening } from './processes';
import { REDIS_URL } from './serviceUrls';

/**
 * Longer than any client keeps an idle connection (Node 5 s, Chromium and OkHttp 300 s). A server
 * that closes first resets the request that a client sends at that instant.
 */
const KEEP_ALIVE_TIMEOUT_S = 360;

export type ServerSettings = {
  databaseUrl: string;
  jwtSecret: string;
  redisKeyPrefix: string;
  /** Holds the media files and the worker's schedule. */
  dataDirectory: string;
  apiHost: string;
  apiPort: number;
  smtpPort: number;
};

function buildEnvironment(settings: ServerSettings): NodeJS.ProcessEnv {
  return {
    ...process.env,
    PYTHONUNBUFFERED: '1',
    PYTHONPATH: __dirname,
    DATABASE_URL: settings.databaseUrl,
    REDIS_URL,
    REDIS_KEY_PREFIX: settings.redisKeyPrefix,
    JWT_SECRET: settings.jwtSecret,
    MEDIA_DIRECTORY: path.join(settings.dataDirectory, 'media'),
    SMTP_HOST: '127.0.0.1',
    SMTP_PORT: String(settings.smtpPort),
    SMTP_SECURITY: 'none',
    MAIL_FROM: 'mitreline@example.com',
    CORS_ORIGINS: '*',
  };
}

function runPythonModule(settings: ServerSettings, moduleArguments: string[]): void {
  execFileSync(PYTHON_PATH, ['-m', ...moduleArguments], {
    cwd: SERVER_DIRECTORY,
    env: buildEnvironment(settings),
    stdio: 'pipe',
  });
}

function startPythonModule(settings: ServerSettings, moduleArguments: string[]): ChildProcess {
  return spawn(PYTHON_PATH, ['-m', ...moduleArguments], {
    cwd: SERVER_DIRECTORY,
    env: buildEnvironment(settings),
    stdio: ['ignore', 'inherit', 'inherit'],
  });
}

/** Creates the database if it is missing, migrates it and loads the official catalog. */
export async function prepareDatabase(settings: ServerSettings): Promise<void> {
  if (!existsSync(PYTHON_PATH)) {
    throw new Error(
      "server/.venv is missing. Install the server's packages as README.md describes.",
    );
  }
  await createDatabaseIfMissing(settings.databaseUrl);
  runPythonModule(settings, ['alembic', 'upgrade', 'head']);
  runPythonModule(settings, ['mitreline.catalog.load']);
}

export async function startApi(settings: ServerSettings): Promise<ChildProcess> {
  const { apiHost, apiPort } = settings;
  const api = startPythonModule(settings, [
    'uvicorn',
    'mitreline.main:app',
    `--host=${apiHost}`,
    `--port=${apiPort}`,
    '--log-level=warning',
    `--timeout-keep-alive=${KEEP_ALIVE_TIMEOUT_S}`,
    '--timeout-graceful-shutdown=2',
  ]);
  await waitUntilListening(api, apiPort);
  return api;
}

export function startWorker(settings: ServerSettings): ChildProcess {
  return startPythonModule(settings, [
    'celery',
    '--quiet',
    '--app=mitreline.worker',
    'worker',
    '--concurrency=1',
    '--loglevel=warning',
    '--beat',
    `--schedule=${path.join(settings.dataDirectory, 'schedule')}`,
  ]);
}

/** Starts an SMTP server that prints each message, or stores it in the Maildir `mailDirectory`. */
export function startMailSink(settings: ServerSettings, mailDirectory?: string): ChildProcess {
  const handlerArguments = mailDirectory
    ? ['--class=aiosmtpd.handlers.Mailbox', mailDirectory]
    : ['--class=mail_printer.MailPrinter'];
  return startPythonModule(settings, [
    'aiosmtpd',
    '--nosetuid',
    `--listen=127.0.0.1:${settings.smtpPort}`,
    ...handlerArguments,
  ]);
}
