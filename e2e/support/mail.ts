import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

import { expect } from '@playwright/test';

function findMail(recipient: string) {
  const directory = path.join(process.env.E2E_MAIL_DIRECTORY, 'new');
  return readdirSync(directory)
    .map((fileName) => readFileSync(path.join(directory, fileName), 'utf8'))
    .find((message) => message.includes(`X-RcptTo: ${recipient}`));
}

/** Returns the text of the message that the worker delivers to `recipient`. */
export async function waitForMail(recipient: string) {
  await expect.poll(() => findMail(recipient)).toBeDefined();
  const [, base64Body] = findMail(recipient).match(
    /base64\r?\n(?:.+\r?\n)*\r?\n([A-Za-z0-9+/=\r\n]+)/,
  );
  return Buffer.from(base64Body, 'base64').toString('utf8');
}
