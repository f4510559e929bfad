import { existsSync, readFileSync, renameSync, statSync, writeFileSync } from 'node:fs';
import { describe, expect, onTestFinished, test } from 'vitest';
import { readConfig } from './config';
import { openServices } from '../store/services';
import { Client, newStorage, onPostgres, startTestServer } from '../../testing';

describe('settings', () => {
  test('default to loopback, with the key beside the data folder', () => {
    expect(readConfig({ DERMOMAP_DATA: '/srv/data/', PORT: ' ' })).toMatchObject({
      host: '127.0.0.1',
      publicUrl: 'http://127.0.0.1:4300',
      keyFile: '/srv/data.key',
    });
  });

  test.each([
    [{ PORT: 'eighty' }, 'PORT must be a whole number'],
    [{ PORT: '70000' }, 'PORT must be a whole number'],
    [{ HOST: 'http://localhost' }, 'HOST must be'],
    [{ PUBLIC_URL: 'records.test.example' }, 'PUBLIC_URL must be an address'],
    [{ PUBLIC_URL: 'https://test.example/records' }, 'PUBLIC_URL must have no path'],
    [{ DATABASE_URL: 'mysql://user:secret@localhost/db' }, 'DATABASE_URL must be'],
    [{ SMTP_URL: 'user:secret@localhost' }, 'SMTP_URL must be'],
    [{ TLS_CERT_FILE: '/srv/cert.pem' }, 'also set TLS_KEY_FILE'],
    [{ BACKUP_DAYS: '0' }, 'BACKUP_DAYS must be a whole number'],
    [{ DERMOMAP_DATA: '/srv/data', BACKUP_DIR: '/srv/data/backups' }, 'BACKUP_DIR must be outside'],
    [{ DERMOMAP_DATA: '/srv/data', BACKUP_DIR: '/srv' }, 'DERMOMAP_KEY_FILE must be outside BACKUP_DIR'],
    [{ TRUST_PROXY: 'true' }, 'TRUST_PROXY must list'],
    [{ S3_BUCKET: 'photos', S3_SECRET_ACCESS_KEY: 'secret' }, 'also set S3_ACCESS_KEY_ID.'],
    [{ DERMOMAP_DATA: '/srv/data', DERMOMAP_KEY_FILE: '/srv/data/key' }, 'DERMOMAP_KEY_FILE must be outside'],
  ])('%j is refused by name, without echoing a secret', (env, message) => {
    expect(() => readConfig(env)).toThrow(message);
    expect(() => readConfig(env)).not.toThrow('secret');
  });
});

describe('the key file', () => {
  async function storageWithData() {
    const storage = await newStorage();
    onTestFinished(storage.remove);
    const server = await startTestServer({ storage });
    const { staff } = await server.newPractice();
    const patient = await staff.addPatient();
    await server.close();

    async function expectIntact() {
      const restarted = await startTestServer({ storage });
      expect((await new Client(restarted.transport, staff.user).chart(patient)).patient).toEqual(patient);
      await restarted.close();
    }
    return { config: readConfig(storage.env), expectIntact };
  }

  test('is made for its owner alone, and when it goes missing no new one is made', async () => {
    const { config, expectIntact } = await storageWithData();
    expect(statSync(config.keyFile).mode & 0o777).toBe(0o600);
    renameSync(config.keyFile, `${config.keyFile}.moved`);
    await expect(openServices(config)).rejects.toThrow(`The key file ${config.keyFile} is missing`);
    expect(existsSync(config.keyFile)).toBe(false);
    renameSync(`${config.keyFile}.moved`, config.keyFile);
    await expectIntact();
  });

  test('stops the start when it is wrong, and harms nothing', async () => {
    const { config, expectIntact } = await storageWithData();
    const right = readFileSync(config.keyFile);
    writeFileSync(config.keyFile, '0'.repeat(64));
    await expect(openServices(config)).rejects.toThrow('does not open this data');
    writeFileSync(config.keyFile, '');
    await expect(openServices(config)).rejects.toThrow('is not a Dermomap key');
    writeFileSync(config.keyFile, right);
    await expectIntact();
  });

  test.runIf(onPostgres)('is shared by servers that start together on an empty database', async () => {
    const storage = await newStorage();
    onTestFinished(storage.remove);
    const servers = await Promise.all([1, 2, 3].map(() => startTestServer({ storage })));
    expect(new Set(servers.map(({ services }) => services.keys.photos.toString('hex'))).size).toBe(1);
    for (const server of servers) await server.close();
  });
});

describe('the start names', () => {
  async function startWith(change: (folder: string) => Record<string, string>, embedded = true) {
    const storage = await newStorage({ embedded });
    onTestFinished(storage.remove);
    writeFileSync(`${storage.folder}/file`, '');
    return openServices(readConfig({ ...storage.env, ...change(storage.folder) }));
  }

  test.each(['DERMOMAP_DATA', 'DERMOMAP_KEY_FILE'])('a %s that cannot be made', async (setting) => {
    const starting = startWith((folder) => ({ [setting]: `${folder}/file/below` }));
    await expect(starting).rejects.toThrow(new RegExp(`${setting}\\)? cannot be used: E[A-Z]+: `));
  });

  test.runIf(onPostgres)('a bucket that does not exist', async () => {
    await expect(startWith(() => ({ S3_BUCKET: 'mistyped' }), false)).rejects.toThrow(
      'The store at S3_BUCKET cannot be used: The specified bucket does not exist',
    );
  });
});
