import { execFileSync } from 'node:child_process';
import { existsSync, mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { findChromium } from './browsers/chromium';

/** One build serves every test: each test's browser sends this name to the port of its own stand-in. */
export const PRODUCT_HOST = 'products.localhost';
export const PRODUCT_API_URL = `http://${PRODUCT_HOST}`;
export const BUILD_ENVIRONMENT = {
  EXPO_NO_DOTENV: '1',
  EXPO_PUBLIC_API_URL: '',
  EXPO_PUBLIC_PRODUCT_API_URL: PRODUCT_API_URL,
};

/** Playwright's global set-up. Leaves the build's folder in E2E_WEB_DIR, and gives the tear-down. */
export default function prepareWebBuild(): () => void {
  findChromium();
  const given = process.env.E2E_WEB_DIR;
  if (given) {
    if (existsSync(path.join(given, 'index.html'))) return () => {};
    throw new Error(
      `E2E_WEB_DIR holds no build. Make one: EXPO_PUBLIC_PRODUCT_API_URL=${PRODUCT_API_URL} npx tsx scripts/buildWeb.ts ${given}`,
    );
  }
  const folder = mkdtempSync(path.join(tmpdir(), 'journeys-web-'));
  execFileSync(process.execPath, ['--import', 'tsx', path.resolve(__dirname, '../../scripts/buildWeb.ts'), folder], {
    env: { ...process.env, ...BUILD_ENVIRONMENT },
    stdio: 'inherit',
  });
  process.env.E2E_WEB_DIR = folder;
  return () => rmSync(folder, { recursive: true });
}
