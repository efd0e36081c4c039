import { test as base, type BrowserContext, expect, type Page } from '@playwright/test';

import type { Login } from '@/dev/demo/logins';

import { openApp, signIn } from './navigation';
import { createTestCompany, type TestCompany } from './testCompany';

type Fixtures = {
  company: TestCompany;
  /** Opens the app on a further device, with storage of its own, and signs in if given a login. */
  openDevice: (login?: Login) => Promise<Page>;
};

function collectErrors(context: BrowserContext, errors: Error[]) {
  context.on('weberror', (webError) => errors.push(webError.error()));
}

/** Fails a test during which the app throws an uncaught error. */
export const test = base.extend<Fixtures>({
  async context({ context }, provide) {
    const errors: Error[] = [];
    collectErrors(context, errors);
    await provide(context);
    expect(errors).toEqual([]);
  },

  // eslint-disable-next-line no-empty-pattern -- Playwright reads dependencies from this pattern.
  async company({}, provide) {
    await provide(await createTestCompany());
  },

  async openDevice({ browser }, provide) {
    const contexts: BrowserContext[] = [];
    const errors: Error[] = [];
    await provide(async (login) => {
      const context = await browser.newContext();
      contexts.push(context);
      collectErrors(context, errors);
      const page = await context.newPage();
      await (login ? signIn(page, login) : openApp(page));
      return page;
    });
    await Promise.all(contexts.map((context) => context.close()));
    expect(errors).toEqual([]);
  },
});

export { expect };
