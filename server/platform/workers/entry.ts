import { createRequire } from 'node:module';
import { dirname, join } from 'node:path';
import { pathToFileURL } from 'node:url';

/**
 * Node's arguments for running `server/FOLDER/worker.ts`. The build makes `FOLDER/worker.mjs` of each such file, and
 * defines `__filename`, which is used because Playwright loads the source as CommonJS.
 */
export function workerArguments(folder: string): string[] {
  const here = dirname(__filename);
  if (!__filename.endsWith('.ts')) return [join(here, folder, 'worker.mjs')];
  const tsx = pathToFileURL(createRequire(__filename).resolve('tsx')).href;
  return ['--import', tsx, join(here, '..', '..', folder, 'worker.ts')];
}
