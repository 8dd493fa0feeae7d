import type { Browser } from '@playwright/test';
import { test as inChromium } from '../fixtures';
import { watchForProblems } from '../pageProblems';
import { PRODUCT_API_URL } from '../webBuild';
import { findBrowser } from './findBrowser';

const PREFERENCES = {
  // With no names and no proxy, Firefox reaches only the test's server.
  'network.dns.disabled': true,
  'network.proxy.type': 0,
  'network.trr.mode': 5,
  'network.captive-portal-service.enabled': false,
  'dom.push.connection.enabled': false,
  'services.settings.server': 'data:,#remote-settings-dummy/v1',
  // A camera that shows a test pattern.
  'media.navigator.streams.fake': true,
  'media.navigator.permission.disabled': true,
};

type Session = { send: (command: string, parameters: object) => Promise<unknown> };
type Internals = { _connection: { toImpl: (browser: Browser) => { _browserSession: Session } } };

/** Playwright sets each context's colour scheme by a command that Firefox ESR 153 lacks, and has no option not to. */
function keepOwnColorScheme(browser: Browser): void {
  const session = (browser as unknown as Internals)._connection.toImpl(browser)._browserSession;
  const send = session.send.bind(session);
  session.send = async (command, parameters) =>
    command === 'emulation.setMediaFeaturesOverride' ? {} : send(command, parameters);
}

/** The usual fixtures, in a stock Firefox that is driven by WebDriver BiDi. It finds no product in the look-up. */
export const test = inChromium.extend({
  newDevice: async ({ playwright, server, pageProblems }, use) => {
    const browser = await playwright.firefox.launch({
      channel: 'moz-firefox',
      executablePath: findBrowser('Firefox', 'FIREFOX_PATH', ['firefox-esr', 'firefox']),
      firefoxUserPrefs: PREFERENCES,
    });
    keepOwnColorScheme(browser);
    await use(async ({ url: baseURL } = server) => {
      const context = await browser.newContext({ baseURL });
      await context.route(`${PRODUCT_API_URL}/**`, (route) => route.fulfill({ status: 404, json: { status: 0 } }));
      await watchForProblems(context, pageProblems, () => false);
      return context.newPage();
    });
    await browser.close();
  },
});
