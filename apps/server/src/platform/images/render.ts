import { PHOTO_SIDES } from '@dermomap/core';
import type { default as Sharp, Sharp as Pipeline } from 'sharp';
import type { Image } from './inspect';
import { whenMemoryAllows } from './memory';
import { blameTheFile } from './refused';
import { loadSharp } from './sharp';
import { stripJpeg } from './strip';
import { readableBySharp } from './transcode';

const LARGEST_UNCHANGED_PREVIEW_BYTES = 2 ** 20;

/** Cameras write harmless oddities that the default level refuses. A cut-off file is still an error. */
const READING = { autoOrient: true, failOn: 'error' } as const;

/**
 * With no profile to say what the inks look like, sharp assumes a printing press, which reddens skin. This shows
 * them as browsers and phones do: each ink inverted, then darkened by the black, which rides as alpha.
 */
async function fromBareInks(sharp: typeof Sharp, input: Buffer): Promise<Pipeline> {
  const { data, info } = await sharp(input, READING)
    .pipelineColourspace('cmyk')
    .toColourspace('cmyk')
    .negate()
    .raw()
    .toBuffer({ resolveWithObject: true });
  const raw = { width: info.width, height: info.height, channels: 4 } as const;
  return sharp(data, { raw }).flatten({ background: 'black' });
}

/** Runs a pipeline on the upright image in 8-bit sRGB. sharp writes no metadata unless told to. */
function decoded<Result>(image: Image, finish: (pipeline: Pipeline) => Promise<Result>): Promise<Result> {
  return whenMemoryAllows(image.width * image.height * image.pixelBytes, async () => {
    const [sharp, input] = await Promise.all([loadSharp(), readableBySharp(image)]);
    try {
      if (image.bareInks) return await finish(await fromBareInks(sharp, input));
      return await finish(sharp(input, READING).flatten({ background: 'white' }));
    } catch (error) {
      return blameTheFile(error);
    }
  });
}

const within = (side: number) =>
  ({ width: side, height: side, fit: 'inside', withoutEnlargement: true }) as const;

/** Such a file is served as its preview, so storing another would only double its size on disk. */
export const isOwnPreview = ({ plain, width, height, bytes }: Image): boolean =>
  plain && Math.max(width, height) <= PHOTO_SIDES.preview && bytes.length <= LARGEST_UNCHANGED_PREVIEW_BYTES;

/** Decoding a file to any size also proves that all of it can be read. */
export function renderThumb(image: Image): Promise<Buffer> {
  return decoded(image, (pipeline) =>
    pipeline.resize(within(PHOTO_SIDES.thumb)).jpeg({ quality: 80 }).toBuffer(),
  );
}

export async function renderPreview(image: Image): Promise<Buffer> {
  if (isOwnPreview(image)) return stripJpeg(image.bytes);
  return decoded(image, (pipeline) =>
    pipeline
      .resize({ ...within(PHOTO_SIDES.preview), kernel: 'cubic' })
      .jpeg({ quality: 82, optimiseCoding: false })
      .toBuffer(),
  );
}

export async function renderFull(image: Image): Promise<Buffer> {
  if (image.plain) return stripJpeg(image.bytes);
  return decoded(image, (pipeline) =>
    pipeline.jpeg({ quality: 93, chromaSubsampling: '4:4:4', optimiseCoding: false }).toBuffer(),
  );
}
