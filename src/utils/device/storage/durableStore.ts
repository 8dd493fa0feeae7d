import { promisifyRequest, type UseStore } from 'idb-keyval';

/** As idb-keyval's `createStore`, but a write resolves only once it is on the disk, which is not IndexedDB's default. */
export function createDurableStore(databaseName: string, storeName: string): UseStore {
  let connection: Promise<IDBDatabase> | null = null;

  async function connect(): Promise<IDBDatabase> {
    const request = indexedDB.open(databaseName);
    request.onupgradeneeded = () => request.result.createObjectStore(storeName);
    const database = await promisifyRequest(request);
    // Safari closes the connections of a tab that has been in the background.
    database.onclose = forget;
    return database;
  }

  function forget(): void {
    connection = null;
  }

  return async (mode, use) => {
    connection ??= connect();
    connection.catch(forget);
    return use((await connection).transaction(storeName, mode, { durability: 'strict' }).objectStore(storeName));
  };
}
