import { File, Paths } from 'expo-file-system';

// Here a photo is a file that holds its own description as JSON.
let filesWritten = 0;

export function temporaryPhoto(description = { width: 3024, height: 4032 }) {
  filesWritten += 1;
  const file = new File(Paths.cache, `temporary-${filesWritten}.jpg`);
  file.write(JSON.stringify(description));
  return file;
}

export function cachedFiles() {
  return Paths.cache.list().map(({ name }) => name);
}

export function describePhoto(uri) {
  return JSON.parse(new File(uri).textSync());
}

function manipulate(uri) {
  let edits = {};
  const context = {
    release() {},
    resize(size) {
      edits = size;
      return context;
    },
    async renderAsync() {
      const photo = { ...describePhoto(uri), ...edits };
      return {
        ...photo,
        release() {},
        saveAsync: async (options) =>
          temporaryPhoto({ ...photo, ...options, padding: 'x'.repeat((photo.weight ?? 0) * options.compress) }),
      };
    },
  };
  return context;
}

export const nativeModule = { manipulate };
