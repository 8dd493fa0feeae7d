import { chromium, type Page } from '@playwright/test';
import { findChromium, loopbackArgs } from './chromium';

export type KillableBrowser = { page: Page; kill(): Promise<void> };

/** A browser whose storage is on the disk, in `profile`. `kill` gives none of its processes a chance to write. */
export async function launchOnProfile(profile: string, baseURL: string): Promise<KillableBrowser> {
  const context = await chromium.launchPersistentContext(profile, {
    executablePath: findChromium(),
    args: loopbackArgs(),
    baseURL,
  });
  const session = await context.browser()?.newBrowserCDPSession();
  const pid = (await session?.send('SystemInfo.getProcessInfo'))?.processInfo.find(
    ({ type }) => type === 'browser',
  )?.id;
  if (!pid) throw new Error("The browser's process was not found");
  return {
    page: await context.newPage(),
    async kill() {
      const closed = context.waitForEvent('close');
      // Playwright starts the browser as the leader of a process group of its own.
      process.kill(-pid, 'SIGKILL');
      await closed;
    },
  };
}
