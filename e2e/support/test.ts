import { test as base, expect, type Page } from '@playwright/test';
import { launchOptions } from '../../testing/chromium';
import { App } from '../pages/app';
import { PHONE } from './phones';
import { startProduct, type Product } from './product';

interface Fixtures {
  /** Signed in as a new inspector, on an empty Dashboard. */
  app: App;
  /** The same in a browser of its own, started with these flags. */
  appInBrowser(flags: string[]): Promise<App>;
}

/** Fails the test if the page throws or breaks its content security policy. */
function watchForErrors(page: Page) {
  const errors: string[] = [];
  page.on('pageerror', (error) => errors.push(error.message));
  page.on(
    'console',
    (message) => /Content Security Policy/.test(message.text()) && errors.push(message.text()),
  );
  return errors;
}

async function signedIn(page: Page, product: Product) {
  const app = new App(page, product);
  await app.launch();
  await app.signIn();
  return app;
}

export const test = base.extend<Fixtures, { product: Product }>({
  product: [
    // eslint-disable-next-line no-empty-pattern -- Playwright reads a fixture's needs from this pattern.
    async ({}, provide) => {
      const product = await startProduct();
      await provide(product);
      await product.stop();
    },
    { scope: 'worker' },
  ],
  async app({ page, product }, provide) {
    const errors = watchForErrors(page);
    await provide(await signedIn(page, product));
    expect(errors).toEqual([]);
  },
  async appInBrowser({ playwright, product }, provide) {
    const browsers = [];
    await provide(async (flags) => {
      browsers.push(await playwright.chromium.launch(launchOptions(...flags)));
      return signedIn(await browsers.at(-1).newPage(PHONE), product);
    });
    await Promise.all(browsers.map((browser) => browser.close()));
  },
});

export { expect };
