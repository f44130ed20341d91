import { expect, test as baseTest } from '@playwright/test';

import { TestServer } from '@/test/support/TestServer';

import { AppDriver } from './AppDriver';

/** The browser itself logs every 4xx response and refused connection, which tests cause on purpose. */
const BROWSER_NETWORK_MESSAGE = /^Failed to load resource/;

/**
 * `app` is a fresh install of the preview; a console warning or error fails the test. `server` is
 * an empty WebDAV server.
 */
export const test = baseTest.extend<{ app: AppDriver; server: TestServer }>({
  async app({ page, locale }, provideFixture) {
    const consoleProblems: string[] = [];
    page.on('pageerror', (error) => consoleProblems.push(error.stack ?? error.message));
    page.on('console', (message) => {
      const isProblem = ['warning', 'error'].includes(message.type());
      if (isProblem && !BROWSER_NETWORK_MESSAGE.test(message.text()))
        consoleProblems.push(message.text());
    });
    // Leaves Metro's sockets unconnected, so that a source edit cannot reload the page mid-test.
    await page.routeWebSocket(/.*/, () => undefined);
    await page.goto('/');

    await provideFixture(new AppDriver(page, locale ?? 'en'));

    expect(consoleProblems).toEqual([]);
  },

  async server({}, provideFixture) {
    const server = await TestServer.start();
    await provideFixture(server);
    await server.dispose();
  },
});

export { expect };
