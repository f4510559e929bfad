import { File } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { saveFile } from './save';

jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

const ZIP_END = `PK\x05\x06${'\0'.repeat(18)}`;

/** As on Android, the body ends without an error wherever it was cut. */
function responseOf(chunks: string[], headers = {}) {
  const read = async () => ({ value: chunks.length ? new TextEncoder().encode(chunks.shift()) : undefined });
  return { headers: new Headers(headers), body: { getReader: () => ({ read }) } } as unknown as Response;
}

test('a download is written piece by piece, and is never shared when it was cut off', async () => {
  jest.useFakeTimers();
  const shared: string[] = [];
  jest.mocked(shareAsync).mockImplementation(async (uri) => void shared.push(new File(uri).textSync()));
  await saveFile(responseOf(['photo', ZIP_END.slice(0, 3), ZIP_END.slice(3)]), 'record.zip');
  await expect(saveFile(responseOf(['photo']), 'record.zip')).rejects.toThrow('cut off');
  await expect(saveFile(responseOf(['%PDF'], { 'content-length': '9' }), 'visit.pdf')).rejects.toThrow(
    'cut off',
  );
  expect(shared).toEqual([`photo${ZIP_END}`]);
  jest.runOnlyPendingTimers();
});
