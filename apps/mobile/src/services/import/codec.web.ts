import type { Bytes, Decoded, Rendering } from './types';

/** Draws a picture at a size, on white as the server does where it is transparent. */
export function draw(
  source: CanvasImageSource,
  width: number,
  height: number,
  { turn = 0, flip = false }: Pick<Rendering, 'turn' | 'flip'> = {},
): OffscreenCanvasRenderingContext2D {
  const [across, down] = turn % 180 === 0 ? [width, height] : [height, width];
  const context = new OffscreenCanvas(across, down).getContext('2d', { willReadFrequently: true });
  if (!context) throw new Error('This browser has too little memory left for the photo.');
  context.fillStyle = 'white';
  context.fillRect(0, 0, across, down);
  context.imageSmoothingQuality = 'high';
  context.setTransform(flip ? -1 : 1, 0, 0, 1, across / 2, down / 2);
  context.rotate((turn * Math.PI) / 180);
  context.drawImage(source, -width / 2, -height / 2, width, height);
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
    toJpeg: ({ width, height, quality, ...edit }) => jpegOf(draw(bitmap, width, height, edit), quality),
    toPixels: async (width, height) => draw(bitmap, width, height).getImageData(0, 0, width, height),
    close: () => bitmap.close(),
  };
}
