import { readFileSync } from 'node:fs';
import path from 'node:path';
import Database from 'better-sqlite3-multiple-ciphers';
import { Directory, File, Paths } from 'expo-file-system';
import { keychain as secrets } from '@/testing/secure-store';
import { databases } from '@/testing/sqlite';
import { openDisk } from './disk';
import { keychain } from './keychain';
import { Vault } from './vault';

const fixture = (name: string) =>
  readFileSync(path.join(__dirname, '../../../../../tests/fixtures/v1/device', name));

test("a phone's store from 0.1.0 opens whole, and its cached photos leave the backed-up folder", async () => {
  const [phone, content] = ['phone.json', 'content.json'].map((name) => JSON.parse(String(fixture(name))));
  databases.set('dermomap.db', new Database(fixture('phone.db')));
  for (const [name, value] of Object.entries<string>(phone.keychain)) secrets.set(name, value);
  const folder = new Directory(Paths.document, 'vault');
  folder.create();
  for (const [name, bytes] of Object.entries<string>(phone.files))
    new File(folder, name).write(new Uint8Array(Buffer.from(bytes, 'base64')));

  const vault = await Vault.open(await openDisk(), keychain);
  const files: Record<string, string> = {};
  for (const name of await vault.files(''))
    files[name] = Buffer.from((await vault.readFile(name))!).toString('base64');
  expect(Object.fromEntries(await vault.entries(''))).toEqual(content.rows);
  expect(files).toEqual(content.files);
  expect(await keychain.loadTokens()).toBe(content.tokens);
  expect(folder.exists).toBe(false);
});
