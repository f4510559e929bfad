const MARK = 0xff;
const [APP0, APP14, APP15, COMMENT, END_OF_IMAGE] = [0xe0, 0xee, 0xef, 0xfe, 0xd9];
/** The lengths of a JFIF segment with no thumbnail and of an Adobe segment; both say how colour is coded. */
const COLOUR_CODING: Record<number, number> = { [APP0]: 16, [APP14]: 14 };

/** Markers with no length after them: an escaped 0xff in the image data, restarts, and the start. */
const standsAlone = (code: number) => code <= 0x01 || (code >= 0xd0 && code <= 0xd8);

/**
 * The same JPEG image, bit for bit, without EXIF, XMP, IPTC, comments or whatever follows its end, such as a
 * phone's second image or video.
 */
export function stripJpeg(jpeg: Buffer): Buffer {
  const kept: Buffer[] = [];
  let keepFrom = 0;
  let at = jpeg.indexOf(MARK);
  while (at !== -1 && at + 4 <= jpeg.length && jpeg[at + 1] !== END_OF_IMAGE) {
    const code = jpeg.readUInt8(at + 1);
    let next = at + 1;
    if (code !== MARK && !standsAlone(code)) {
      const length = jpeg.readUInt16BE(at + 2);
      next = at + 2 + length;
      if ((code === COMMENT || (code >= APP0 && code <= APP15)) && COLOUR_CODING[code] !== length) {
        kept.push(jpeg.subarray(keepFrom, at));
        keepFrom = next;
      }
    }
    at = jpeg.indexOf(MARK, next);
  }
  return Buffer.concat([...kept, jpeg.subarray(keepFrom, at === -1 ? undefined : at + 2)]);
}
