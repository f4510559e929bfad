import { randomUUID } from 'expo-crypto';
import { File, Paths } from 'expo-file-system';
import { ImageManipulator, SaveFormat, type ImageRef } from 'expo-image-manipulator';
import { decode as decodeJpeg } from 'jpeg-js';
import { consume } from './plainFiles';
import type { Bytes, Decoded, Rendering } from './types';

/** The manipulator reads from a file, which exists only while it does. */
async function load(bytes: Bytes): Promise<ImageRef | null> {
  const file = new File(Paths.cache, 'ImageManipulator', randomUUID());
  file.create({ intermediates: true });
  try {
    file.write(bytes);
    const context = ImageManipulator.manipulate(file.uri);
    return await context
      .renderAsync()
      .catch(() => null)
      .finally(() => context.release());
  } finally {
    file.delete();
  }
}

/** Null when this phone cannot decode the file. */
export async function decode(bytes: Bytes): Promise<Decoded | null> {
  const image = await load(bytes);
  if (!image) return null;

  const toJpeg = async ({ width, height, quality, turn, flip }: Rendering): Promise<Bytes> => {
    const context = ImageManipulator.manipulate(image);
    if (width !== image.width) context.resize({ width, height });
    if (turn) context.rotate(turn);
    if (flip) context.flip('horizontal');
    const rendered = await context.renderAsync().finally(() => context.release());
    const saved = await rendered
      .saveAsync({ format: SaveFormat.JPEG, compress: quality })
      .finally(() => rendered.release());
    return consume(saved.uri);
  };

  return {
    width: image.width,
    height: image.height,
    toJpeg,
    toPixels: async (width, height) =>
      decodeJpeg(await toJpeg({ width, height, quality: 0.95 }), { useTArray: true }),
    close: () => image.release(),
  };
}
