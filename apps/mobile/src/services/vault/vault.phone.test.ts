import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { keychain as secrets } from '@/testing/secure-store';
import { databases } from '@/testing/sqlite';
import { device, newId } from '../device';
import { saveFile, sweepPlainFiles } from '../files';
import { openDisk } from './disk';
import { keychain } from './keychain';
import { KeyMissing, Vault } from './vault';

jest.mock('expo-sharing', () => ({ shareAsync: jest.fn(async () => {}) }));

const MARKER = 'Markerwell';
const image = new TextEncoder().encode(`${MARKER} image bytes`);

function filesUnder(folder: Directory): File[] {
  return folder.list().flatMap((entry) => (entry instanceof File ? entry : filesUnder(entry)));
}

const storedRows = () =>
  databases.get('dermomap.db')!.prepare('SELECT * FROM vault').all() as { name: string; value: Buffer }[];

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

  const files = filesUnder(Paths.document);
  expect(files).toHaveLength(3);
  const written = [
    ...storedRows().flatMap(({ name, value }) => [Buffer.from(name), Buffer.from(value)]),
    ...(await Promise.all(
      files.map(async (file) => Buffer.concat([Buffer.from(file.uri), await file.bytes()])),
    )),
  ];
  expect(written.filter((bytes) => bytes.includes(MARKER))).toEqual([]);

  const vault = await Vault.open(await openDisk(), keychain);
  const contents = JSON.stringify(await vault.entries(''));
  expect(contents).toContain(MARKER);
  expect(contents).not.toContain(Paths.document.uri);
  expect([...(await photos.original(id))!]).toEqual([...image]);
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
