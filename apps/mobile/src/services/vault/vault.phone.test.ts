import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { keychain as secrets } from '@/testing/secure-store';
import { databases } from '@/testing/sqlite';
import { device, newId } from '../device';
import { saveFile, sweepPlainFiles } from '../files';
import { openDisk } from './disk';
import { keychain } from './keychain';
import { KeyMissing, NotSaved, Vault } from './vault';

jest.mock('expo-sharing', () => ({ shareAsync: jest.fn(async () => {}) }));

// On Android 7 to 9 the result is as long as the ciphertext with its tag (CipherExtensions.kt).
jest.mock('expo-crypto', () => {
  const crypto = jest.requireActual('expo-crypto');
  const padded = async (...call: unknown[]) =>
    Uint8Array.from([...(await crypto.aesDecryptAsync(...call)), ...new Uint8Array(16)]);
  return require('react-native').Platform.OS === 'android' ? { ...crypto, aesDecryptAsync: padded } : crypto;
});

const MARKER = 'Markerwell';
const image = new TextEncoder().encode(`${MARKER} image bytes`);

function filesUnder(folder: Directory): File[] {
  return folder.list().flatMap((entry) => (entry instanceof File ? entry : filesUnder(entry)));
}

const storedRows = (name = 'dermomap.db') =>
  databases.get(name)!.prepare('SELECT * FROM vault').all() as { name: string; value: Buffer }[];

afterAll(() => device.stop());

test('after an offline visit, no name, note, image or token lies in plain form, and no path is stored', async () => {
  jest.spyOn(globalThis, 'fetch').mockRejectedValue(new TypeError('Network request failed'));
  const [practice_id, patient_id, encounter_id, id] = [newId(), newId(), newId(), newId()];
  await device.start();
  await device.startSession({
    token: `${MARKER}-token`,
    refresh_token: `${MARKER}-refresh`,
    user: { id: newId(), name: MARKER, email: `${MARKER}@test.example`, email_verified: true },
    memberships: [
      {
        id: newId(),
        practice_id,
        practice_name: MARKER,
        role: 'staff',
        status: 'active',
        clinical_lead: false,
      },
    ],
    companions: [],
  });
  const { outbox, drafts, photos } = device.state.getState().chosen!;
  const details = { display_name: MARKER, chart_no: MARKER, birth_date: '1980-05-17', sex: 'other' } as const;
  await outbox.submit(
    [
      { kind: 'patient.create', id: patient_id, body: details },
      { kind: 'encounter.create', id: encounter_id, body: { patient_id, date: '2026-03-02', notes: MARKER } },
      {
        kind: 'global_photo.create',
        id,
        body: { encounter_id, angle_code: 'vertex', sha256: 'a'.repeat(64) },
      },
    ],
    [{ id, bytes: image, preview: image }],
  );
  await drafts.write(MARKER, { note: MARKER, image });

  const files = storedRows('dermomap-files.db');
  expect(files).toHaveLength(3);
  const written = [...storedRows(), ...files].flatMap(({ name, value }) => [
    Buffer.from(name),
    Buffer.from(value),
  ]);
  expect(written.filter((bytes) => bytes.includes(MARKER))).toEqual([]);

  const vault = await Vault.open(await openDisk(), keychain);
  const contents = JSON.stringify(await vault.entries(''));
  expect(contents).toContain(MARKER);
  expect(contents).not.toContain(Paths.document.uri);
  expect([...(await photos.original(id))!]).toEqual([...image]);
});

test('an unsent photo is flushed by SQLite, and a cached one lies where no backup copies it', async () => {
  const vault = await Vault.open(await openDisk(), keychain);
  await vault.writeFile('unsent', image);
  await vault.writeFile('cached', image, { spare: true });
  expect(storedRows('dermomap-files.db').map(({ name }) => name)).toContain('unsent');
  expect(databases.get('dermomap-files.db')!.pragma('synchronous', { simple: true })).toBe(3);
  expect([filesUnder(Paths.document), filesUnder(Paths.cache).map(({ name }) => name)]).toEqual([
    [],
    ['cached'],
  ]);
  for (const name of ['unsent', 'cached']) expect([...(await vault.readFile(name))!]).toEqual([...image]);
  await vault.removeFiles(['unsent', 'cached']);
  expect([await vault.files('unsent'), await vault.files('cached')]).toEqual([[], []]);
});

test('a file that the disk took only part of is not called saved', async () => {
  const vault = await Vault.open(await openDisk(), keychain);
  const { write } = File.prototype;
  // Android's `channel.write` may write less than it was given, and its count is ignored (FileSystemFile.kt).
  const short = jest.spyOn(File.prototype, 'write').mockImplementation(function (this: File, bytes) {
    write.call(this, bytes.slice(0, 10));
  });
  await expect(vault.writeFile('cached', image, { spare: true })).rejects.toBeInstanceOf(NotSaved);
  await vault.writeFile('unsent', image);
  short.mockRestore();
  expect([...(await vault.readFile('unsent'))!]).toEqual([...image]);
});

test('data without its key is reported, and neither a key nor the data changes', async () => {
  await Vault.open(await openDisk(), keychain);
  const before = storedRows();
  secrets.clear();
  await expect(Vault.open(await openDisk(), keychain)).rejects.toBeInstanceOf(KeyMissing);
  expect([secrets.size, storedRows()]).toEqual([0, before]);
});

test('a shared file is deleted afterwards, and what a crash left is swept at launch', async () => {
  jest.useFakeTimers();
  await saveFile({ bytes: image, type: 'application/pdf' }, 'report.pdf');
  jest.runOnlyPendingTimers();
  jest.useRealTimers();
  expect(shareAsync).toHaveBeenCalledWith(expect.stringContaining('report.pdf'), {
    mimeType: 'application/pdf',
  });
  expect(filesUnder(Paths.cache)).toEqual([]);

  new Directory(Paths.cache, 'Camera').create();
  new File(Paths.cache, 'Camera', 'left.jpg').write(image);
  sweepPlainFiles();
  expect(filesUnder(Paths.cache)).toEqual([]);
});
