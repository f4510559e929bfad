import type { Bytes, Decoded } from './types';

/** Draws a picture at a size, on white as the server does where it is transparent. */
export function draw(
  source: CanvasImageSource,
  width: number,
  height: number,
  flip = false,
): OffscreenCanvasRenderingContext2D {
  const context = new OffscreenCanvas(width, height).getContext('2d', { willReadFrequently: true });
  if (!context) throw new Error('This browser has too little memory left for the photo.');
  context.fillStyle = 'white';
  context.fillRect(0, 0, width, height);
  context.imageSmoothingQuality = 'high';
  if (flip) context.setTransform(-1, 0, 0, 1, width, 0);
  context.drawImage(source, 0, 0, width, height);
  return context;
}

export async function jpegOf({ canvas }: OffscreenCanvasRenderingContext2D, quality: number): Promise<Bytes> {
  const blob = await canvas.convertToBlob({ type: 'image/jpeg', quality });
  return new Uint8Array(await blob.arrayBuffer());
}

/** Null when this browser cannot decode the file. */
export async function decode(bytes: Bytes): Promise<Decoded | null> {
  const bitmap = await createImageBitmap(new Blob([bytes])).catch(() => null);
  if (!bitmap) return null;
  return {
    width: bitmap.width,
    height: bitmap.height,
    toJpeg: ({ width, height, quality, flip }) => jpegOf(draw(bitmap, width, height, flip), quality),
    toPixels: async (width, height) => draw(bitmap, width, height).getImageData(0, 0, width, height),
    close: () => bitmap.close(),
  };
}
