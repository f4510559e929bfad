import { PHOTO_SIDES, type Pixels } from '@dermomap/core';
import { bytesToHex } from '@noble/hashes/utils.js';
import { CryptoDigestAlgorithm, digest } from 'expo-crypto';
import { decode } from './codec';
import { checkFile, DAMAGED, FileRefused } from './header';
import { takenAt } from './takenAt';
import type { Bytes, Decoded, PickedFile } from './types';
import type { Format } from './wholeness';

/** A checked file, ready to queue. Its sizes are null when only the server can decode it. */
export interface PreparedPhoto extends PickedFile {
  sha256: string;
  /** The file's own time or, if it has none, now. It is only shown, and orders nothing. */
  captured_at: string;
  /** Upright. */
  width: number | null;
  height: number | null;
  thumb: Bytes | null;
  preview: Bytes | null;
}

/** Android and most browsers have no decoder for these, so failing to decode one says nothing about the file. */
const SERVER_DECODES: Format[] = ['heic', 'tiff'];

function within({ width, height }: Decoded, side: number): { width: number; height: number } {
  const scale = Math.min(1, side / Math.max(width, height));
  return { width: Math.max(1, Math.round(width * scale)), height: Math.max(1, Math.round(height * scale)) };
}

async function withDecoded<Result>(
  file: PickedFile,
  work: (image: Decoded) => Promise<Result>,
): Promise<Result> {
  const image = await decode(file.bytes);
  if (!image)
    throw new FileRefused(file.name, 'cannot be opened on this device. Choose a JPEG or PNG photo.');
  return work(image).finally(image.close);
}

/** Checks and decodes a file, and makes its small sizes. The bytes stay as they are. Throws `FileRefused`. */
export async function preparePhoto({ name, bytes }: PickedFile): Promise<PreparedPhoto> {
  const format = checkFile(name, bytes);
  const [hash, image] = await Promise.all([digest(CryptoDigestAlgorithm.SHA256, bytes), decode(bytes)]);
  const file = {
    name,
    bytes,
    sha256: bytesToHex(new Uint8Array(hash)),
    captured_at: takenAt(bytes) ?? new Date().toISOString(),
  };
  if (!image) {
    if (!SERVER_DECODES.includes(format)) throw new FileRefused(name, DAMAGED);
    return { ...file, width: null, height: null, thumb: null, preview: null };
  }
  try {
    const thumb = await image.toJpeg({ ...within(image, PHOTO_SIDES.thumb), quality: 0.8 });
    const preview = await image.toJpeg({ ...within(image, PHOTO_SIDES.preview), quality: 0.88 });
    return { ...file, width: image.width, height: image.height, thumb, preview };
  } finally {
    image.close();
  }
}

/**
 * An upright JPEG made from the pixels alone, so that no location or camera data is left in it. It is mirrored with
 * `flip`, and scaled down to `maxSide`. Throws `FileRefused` when this device cannot decode the file.
 */
export async function reencodePhoto(
  file: PickedFile & { captured_at?: string },
  { flip = false, maxSide = Infinity }: { flip?: boolean; maxSide?: number } = {},
): Promise<PreparedPhoto> {
  checkFile(file.name, file.bytes);
  const bytes = await withDecoded(file, (image) =>
    image.toJpeg({ ...within(image, maxSide), quality: 0.94, flip }),
  );
  const photo = await preparePhoto({ name: file.name, bytes });
  return { ...photo, captured_at: file.captured_at ?? takenAt(file.bytes) ?? photo.captured_at };
}

/** The photo's RGBA pixels, scaled to a width. */
export function pixelsOf(photo: PreparedPhoto, width: number): Promise<Pixels> {
  return withDecoded({ name: photo.name, bytes: photo.preview ?? photo.bytes }, (image) =>
    image.toPixels(width, Math.max(1, Math.round((image.height * width) / image.width))),
  );
}
