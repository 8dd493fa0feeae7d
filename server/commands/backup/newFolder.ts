import { chmod, mkdir, open, readdir, rename, rm } from 'node:fs/promises';
import { dirname, join } from 'node:path';
import { OperatorError } from '../../platform/operatorError';
import { syncFolder } from '../../platform/services/photoStore';

/** The top of a new disk has this, and nothing else. */
const OF_THE_DISK = 'lost+found';

/** A database has this after its name until all that belongs with it is there. */
export const UNFINISHED = '.unfinished';

async function namesIn(folder: string): Promise<string[]> {
  return (await readdir(folder)).filter((name) => name !== OF_THE_DISK);
}

/**
 * Has `fill` fill a private folder that held nothing, and empties it again if that fails.
 * `firstFile` is made empty beforehand, which only one of two commands can do.
 */
export async function fillNewFolder<Result>(
  folder: string,
  firstFile: string | null,
  fill: () => Promise<Result>,
): Promise<Result> {
  const isMade = await mkdir(folder, { recursive: true, mode: 0o700 });
  if ((await namesIn(folder)).length > 0) {
    throw new OperatorError(`${folder} is not empty, and nothing is written over. Choose a new folder.`);
  }
  await chmod(folder, 0o700);
  if (firstFile) await (await open(firstFile, 'wx', 0o600)).close();
  try {
    return await fill();
  } catch (error) {
    const made = isMade ? [folder] : (await namesIn(folder)).map((name) => join(folder, name));
    for (const path of made) await rm(path, { recursive: true, force: true });
    throw error;
  }
}

export async function syncFile(path: string): Promise<void> {
  const file = await open(path, 'r+');
  await file.sync().finally(() => file.close());
}

/** Gives an unfinished file its name, in a way that outlasts a power cut. */
export async function finish(path: string): Promise<void> {
  await syncFile(path + UNFINISHED);
  await rename(path + UNFINISHED, path);
  await syncFolder(dirname(path));
}
