import { DAMAGED_FILE, mayNeedServerDecoder, PHOTO_SIDES, type Pixels } from '@dermomap/core';
import { bytesToHex } from '@noble/hashes/utils.js';
import { CryptoDigestAlgorithm, digest } from 'expo-crypto';
import { decode } from './codec';
import { FileRefused, refuseIfFaulty } from './refused';
import { takenAt } from './takenAt';
import type { Bytes, Decoded, PickedFile, Rendering } from './types';

/** A checked file, ready to queue. Its sizes are null when only the server can decode it. */
export interface PreparedPhoto extends PickedFile {
  sha256: string;
  /** Upright. */
  width: number | null;
  height: number | null;
  thumb: Bytes | null;
  preview: Bytes | null;
}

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
    throw new FileRefused(
      file.name,
      /* i18n */ 'cannot be opened on this device. Choose a JPEG or PNG photo.',
    );
  return work(image).finally(image.close);
}

/** Checks and decodes a file, and makes its small sizes. The bytes stay as they are. Throws `FileRefused`. */
export async function preparePhoto({ name, bytes, captured_at }: PickedFile): Promise<PreparedPhoto> {
  refuseIfFaulty(name, bytes);
  const [hash, image] = await Promise.all([digest(CryptoDigestAlgorithm.SHA256, bytes), decode(bytes)]);
  const file = {
    name,
    bytes,
    sha256: bytesToHex(new Uint8Array(hash)),
    captured_at: takenAt(bytes) ?? captured_at,
  };
  if (!image) {
    if (!mayNeedServerDecoder(bytes)) throw new FileRefused(name, DAMAGED_FILE.reason);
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
 * An upright JPEG made from the pixels alone, so that no location or camera data is left in it. It is turned, mirrored
 * with `flip`, and scaled down to `maxSide`. Throws `FileRefused` when this device cannot decode the file.
 */
export async function reencodePhoto(
  file: PickedFile,
  { maxSide = Infinity, ...edit }: Pick<Rendering, 'turn' | 'flip'> & { maxSide?: number } = {},
): Promise<PreparedPhoto> {
  refuseIfFaulty(file.name, file.bytes);
  const bytes = await withDecoded(file, (image) =>
    image.toJpeg({ ...within(image, maxSide), quality: 0.94, ...edit }),
  );
  return preparePhoto({ name: file.name, bytes, captured_at: file.captured_at ?? takenAt(file.bytes) });
}

/** The photo's RGBA pixels, scaled to a width. */
export function pixelsOf(photo: PreparedPhoto, width: number): Promise<Pixels> {
  return withDecoded({ name: photo.name, bytes: photo.preview ?? photo.bytes }, (image) =>
    image.toPixels(width, Math.max(1, Math.round((image.height * width) / image.width))),
  );
}
