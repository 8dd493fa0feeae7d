import { mkdir, open, readdir, readFile, rm, writeFile } from 'node:fs/promises';
import { basename, dirname, join } from 'node:path';

export type PhotoStore = {
  /** Resolves once the photo would survive a power cut. */
  write(key: string, jpeg: Buffer): Promise<void>;
  /** Undefined when the file is gone, as after a restore that missed it. */
  read(key: string): Promise<Buffer | undefined>;
  remove(key: string): Promise<void>;
};

/** The store refused or did not answer. A write or a removal that was already sent may still take effect. */
export class PhotoStoreUnavailable extends Error {
  override readonly name = 'PhotoStoreUnavailable';
}

export async function syncFolder(path: string): Promise<void> {
  // Windows cannot open a folder to sync it, and journals new names by itself.
  if (process.platform === 'win32') return;
  const folder = await open(path);
  await folder.sync().finally(() => folder.close());
}

/** The same in the data folder and in a bucket. A key ends in random hex digits, which makes 256 folders. */
export function photoPath(key: string): string {
  return `photos/${key.slice(-2)}/${key}.jpg`;
}

export async function* photoKeysIn(dataDir: string): AsyncGenerator<string> {
  const root = join(dataDir, 'photos');
  for (const folder of await readdir(root, { withFileTypes: true })) {
    const names = folder.isDirectory() ? await readdir(join(root, folder.name)) : [];
    yield* names.filter((name) => name.endsWith(`${folder.name}.jpg`)).map((name) => basename(name, '.jpg'));
  }
}

export async function openPhotoFolder(dataDir: string): Promise<PhotoStore> {
  const root = join(dataDir, 'photos');
  await mkdir(root, { recursive: true, mode: 0o700 });
  const pathOf = (key: string): string => join(dataDir, photoPath(key));

  return {
    async write(key, jpeg) {
      const path = pathOf(key);
      const isNewFolder = await mkdir(dirname(path), { recursive: true, mode: 0o700 });
      await writeFile(path, jpeg, { flush: true, mode: 0o600 }).catch(async (error: unknown) => {
        // Half a file would keep a full disk full.
        await rm(path, { force: true });
        throw error;
      });
      await syncFolder(dirname(path));
      if (isNewFolder) await syncFolder(root);
    },
    read: (key) =>
      readFile(pathOf(key)).catch((error: NodeJS.ErrnoException) =>
        error.code === 'ENOENT' ? undefined : Promise.reject(error),
      ),
    remove: (key) => rm(pathOf(key), { force: true }),
  };
}
