import { createHash } from 'node:crypto';
import { getDocumentAsync } from 'expo-document-picker';
import { launchImageLibraryAsync } from 'expo-image-picker';
import { decode } from 'jpeg-js';
import { halvedJpeg, leavePlainFile, plainFiles } from '@/testing/photos';
import { LibraryDenied, pickFile, pixelsOf, preparePhoto, reencodePhoto } from '.';

jest.mock('expo-document-picker');
jest.mock('expo-image-picker', () => ({
  ...jest.requireActual('expo-image-picker'),
  launchImageLibraryAsync: jest.fn(),
}));
jest.mock('expo-image-manipulator', () => require('@/testing/photos').manipulator);

const sizeOf = (jpeg) => (({ width, height }) => [width, height])(decode(jpeg));

afterEach(() => expect(plainFiles()).toEqual([]));

test('a library photo keeps its bytes, gains its hash and small sizes, and leaves no plain file', async () => {
  const bytes = halvedJpeg(640, 480);
  jest
    .mocked(launchImageLibraryAsync)
    .mockResolvedValue({ assets: [{ uri: leavePlainFile(bytes), fileName: 'IMG_1.JPG' }] });
  const photo = await preparePhoto(await pickFile('library'));
  expect(photo).toMatchObject({
    captured_at: undefined,
    width: 640,
    height: 480,
    sha256: createHash('sha256').update(bytes).digest('hex'),
  });
  expect(Buffer.compare(photo.bytes, bytes)).toBe(0);
  expect([sizeOf(photo.thumb), sizeOf(photo.preview)]).toEqual([
    [320, 240],
    [640, 480],
  ]);
});

test('a cancelled picker gives nothing, and a refused library says where to allow it', async () => {
  jest.mocked(getDocumentAsync).mockResolvedValue({ canceled: true, assets: null });
  expect(await pickFile('files')).toBeNull();
  jest.mocked(launchImageLibraryAsync).mockRejectedValue({ code: 'ERR_USER_REJECTED_PERMISSIONS' });
  await expect(pickFile('library')).rejects.toBeInstanceOf(LibraryDenied);
});

test('a file over 50 MB is refused by name, and its copy is deleted', async () => {
  const uri = leavePlainFile(new Uint8Array(51 * 2 ** 20));
  jest.mocked(getDocumentAsync).mockResolvedValue({ assets: [{ uri, name: 'huge.tif' }] });
  await expect(pickFile('files')).rejects.toThrow('huge.tif is larger than 50 MB');
});

test('a JPEG that the phone cannot decode is refused by name', async () => {
  const bytes = halvedJpeg();
  const scan = Buffer.from(bytes).indexOf(Buffer.from([0xff, 0xda]));
  bytes.fill(0x77, scan + 4, scan + 12);
  await expect(preparePhoto({ name: 'bad.jpg', bytes })).rejects.toThrow('bad.jpg is cut off or damaged');
});

test('an arithmetic-coded JPEG, which the server reads and the phone does not, is taken with no preview', async () => {
  const bytes = halvedJpeg();
  bytes[Buffer.from(bytes).indexOf(Buffer.from([0xff, 0xc0])) + 1] = 0xc9;
  expect(await preparePhoto({ name: 'scan.jpg', bytes })).toMatchObject({ width: null, preview: null });
});

test('a TIFF that only the server can decode is taken with no preview, and cannot be re-encoded', async () => {
  const fields = [
    [256, 2],
    [257, 2],
    [273, 62],
    [279, 4],
  ];
  const tiff = Buffer.alloc(66);
  tiff.write('II*\0\x08\0\0\0\x04', 'latin1');
  fields.forEach(([tag, value], index) =>
    [tag + (4 << 16), 1, value].forEach((word, at) => tiff.writeUInt32LE(word, 10 + index * 12 + at * 4)),
  );
  const file = { name: 'scope.tif', bytes: new Uint8Array(tiff) };
  expect(await preparePhoto(file)).toMatchObject({ width: null, height: null, thumb: null, preview: null });
  await expect(reencodePhoto(file)).rejects.toThrow('scope.tif cannot be opened on this device');
});

test('a re-encoded photo is scaled, flipped on request and keeps its capture time', async () => {
  const original = { name: 'a.jpg', bytes: halvedJpeg(), captured_at: '2027-01-06T09:00:00.000Z' };
  const leftIsRed = async (photo) => (await pixelsOf(photo, 16)).data[0] > 128;
  const flipped = await reencodePhoto(original, { flip: true, maxSide: 32 });
  expect(flipped).toMatchObject({ width: 32, height: 24, captured_at: original.captured_at });
  expect([await leftIsRed(await reencodePhoto(original)), await leftIsRed(flipped)]).toEqual([true, false]);
});

test("a file's own capture time is kept, also when its metadata is dropped", async () => {
  // An Exif segment with one directory, which points to another that holds DateTimeOriginal.
  const head = 'ffd8 ffe10048 457869660000 4d4d002a00000008';
  const directories = '0001 8769000400000001 0000001a 00000000 0001 9003000200000014 0000002c 00000000';
  const exif = Buffer.from((head + directories).replaceAll(' ', ''), 'hex');
  const bytes = new Uint8Array([
    ...exif,
    ...Buffer.from('2019:03:14 09:30:00\0'),
    ...halvedJpeg().subarray(2),
  ]);
  const captured_at = new Date(2019, 2, 14, 9, 30).toISOString();
  expect(await preparePhoto({ name: 'old.jpg', bytes })).toMatchObject({ captured_at });
  expect(await reencodePhoto({ name: 'old.jpg', bytes })).toMatchObject({ captured_at });
});
