import { spawn } from 'node:child_process';
import path from 'node:path';

import { exportBundles } from '@/dev/scripts/exportBundles';
import { DEV_DIRECTORY, PYTHON_PATH } from '@/dev/scripts/paths';
import { findFreePort, stopProcess, waitUntilListening } from '@/dev/scripts/processes';
import { startMailSink, startWorker } from '@/dev/scripts/serverProcesses';
import { startTemporaryServer } from '@/test/temporaryServer';

const PREVIEW_DIRECTORY = path.join(DEV_DIRECTORY, 'dist');

/** Builds and serves the browser preview, and starts the real server, worker and a mail sink. */
export default async function startServices() {
  if (!process.env.REUSE_PREVIEW)
    exportBundles(DEV_DIRECTORY, [
      '--platform=web',
      '--no-minify',
      `--output-dir=${PREVIEW_DIRECTORY}`,
    ]);

  const server = await startTemporaryServer();
  const mailDirectory = path.join(server.settings.dataDirectory, 'mail');
  const previewPort = await findFreePort();
  const preview = spawn(
    PYTHON_PATH,
    ['-m', 'http.server', '--bind=127.0.0.1', String(previewPort)],
    { cwd: PREVIEW_DIRECTORY, stdio: 'ignore' },
  );
  const children = [
    preview,
    startMailSink(server.settings, mailDirectory),
    startWorker(server.settings),
  ];
  await waitUntilListening(preview, previewPort);

  process.env.E2E_API_URL = server.apiUrl;
  process.env.E2E_PREVIEW_URL = `http://127.0.0.1:${previewPort}/?apiPort=${server.settings.apiPort}`;
  process.env.E2E_MAIL_DIRECTORY = mailDirectory;

  return async () => {
    await Promise.all(children.map((child) => stopProcess(child)));
    await server.stop();
  };
}
