import { createStore, del, get, promisifyRequest, type UseStore } from 'idb-keyval';
import { LAST_CHARACTER, type Disk } from './ports';

const rangeOf = (prefix: string): IDBKeyRange => IDBKeyRange.bound(prefix, prefix + LAST_CHARACTER);

function namesIn(store: UseStore, prefix: string): Promise<string[]> {
  return store('readonly', (table) => promisifyRequest(table.getAllKeys(rangeOf(prefix)))) as Promise<
    string[]
  >;
}

/** By default a browser reports a write as done before it reaches the disk. */
function writeDurably(store: UseStore, changes: [string, Uint8Array | undefined][]): Promise<void> {
  return store('readonly', ({ name, transaction: { db } }) => {
    const transaction = db.transaction(name, 'readwrite', { durability: 'strict' });
    const table = transaction.objectStore(name);
    for (const [key, value] of changes) {
      if (value) table.put(value, key);
      else table.delete(key);
    }
    return promisifyRequest<undefined>(transaction);
  });
}

/** IndexedDB, since expo-sqlite's browser build needs a file system that private windows do not have. */
export async function openDisk(): Promise<Disk> {
  const rows = createStore('dermomap-rows', 'rows');
  const files = createStore('dermomap-files', 'files');
  return {
    rows: (prefix) =>
      rows('readonly', async (table) => {
        const [names, values] = await Promise.all([
          promisifyRequest(table.getAllKeys(rangeOf(prefix))),
          promisifyRequest(table.getAll(rangeOf(prefix))),
        ]);
        return names.map((name, index): [string, Uint8Array] => [String(name), values[index]]);
      }),
    names: (prefix) => namesIn(rows, prefix),
    commit: (changes) => writeDurably(rows, changes),
    files: (prefix) => namesIn(files, prefix),
    readFile: (name) => get(name, files),
    writeFile: (name, bytes) => writeDurably(files, [[name, bytes]]),
    removeFile: (name) => del(name, files),
  };
}
