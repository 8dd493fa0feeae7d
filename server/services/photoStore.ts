import { mkdir, open, readFile, rm, writeFile } from 'node:fs/promises';
import { dirname, join } from 'node:path';

export type PhotoStore = {
  /** Resolves once the photo would survive a power cut. */
  write(key: string, jpeg: Buffer): Promise<void>;
  /** Undefined when the file is gone, as after a restore that missed it. */
  read(key: string): Promise<Buffer | undefined>;
  remove(key: string): Promise<void>;
};

async function syncFolder(path: string): Promise<void> {
  // Windows cannot open a folder to sync it, and journals new names by itself.
  if (process.platform === 'win32') return;
  const folder = await open(path);
  await folder.sync().finally(() => folder.close());
}

export async function openPhotoStore(dataDir: string): Promise<PhotoStore> {
  const root = join(dataDir, 'photos');
  await mkdir(root, { recursive: true, mode: 0o700 });
  // A key ends in random hex digits, which spreads the files over 256 folders.
  const pathOf = (key: string): string => join(root, key.slice(-2), `${key}.jpg`);

  return {
    async write(key, jpeg) {
      const path = pathOf(key);
      const isNewFolder = await mkdir(dirname(path), { recursive: true, mode: 0o700 });
      await writeFile(path, jpeg, { flush: true, mode: 0o600 });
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
