import { isJpegMetadata, JPEG_END, jpegSegments, pngChunks } from '@dermomap/core';

type Range = [from: number, to: number];

/** The bytes without these ranges, which are in order and may number millions. It copies only if there are any. */
function without(bytes: Buffer, ranges: Iterable<Range>): Buffer {
  let copy: Buffer | undefined;
  let [length, keepFrom] = [0, 0];
  for (const [from, to] of ranges) {
    length += bytes.copy((copy ??= Buffer.alloc(bytes.length)), length, keepFrom, from);
    keepFrom = Math.min(to, bytes.length);
  }
  return copy ? copy.subarray(0, length + bytes.copy(copy, length, keepFrom)) : bytes;
}

const [JFIF, ADOBE] = [0xe0, 0xee];
/** The sizes of a JFIF segment with no thumbnail and of an Adobe segment; both say how colour is coded. */
const COLOUR_CODING: Record<number, number> = { [JFIF]: 18, [ADOBE]: 16 };

function* jpegMetadata(jpeg: Buffer): Generator<Range> {
  for (const { type, from, to } of jpegSegments(jpeg)) {
    if (isJpegMetadata(type) && COLOUR_CODING[type] !== to - from) yield [from, to];
    if (type === JPEG_END && to < jpeg.length) yield [to, jpeg.length];
  }
}

/**
 * The same JPEG image, bit for bit, without EXIF, XMP, IPTC, comments or whatever follows its end, such as a
 * phone's second image or video.
 */
export const stripJpeg = (jpeg: Buffer): Buffer => without(jpeg, jpegMetadata(jpeg));

function* pngText(png: Buffer): Generator<Range> {
  for (const { type, from, to } of pngChunks(png)) if (type === 'zTXt' || type === 'iTXt') yield [from, to];
}

/** The same PNG without its compressed text, of which a megabyte would unpack to a gigabyte as the header is read. */
export const withoutPngText = (png: Buffer): Buffer => without(png, pngText(png));
