// A calibration belongs to the practice, not to a chart. A count copies its scale, so a later change alters no entry.
import { z } from 'zod';
import { FIELD_MM, pixelsBetween, type HairCount } from '../../imaging/counting';
import { line, requiredNumber } from '../../values/fields';
import { LIMITS } from '../../values/limits';
import { inPractice } from '../ledger/columns';

export const calibrationSchema = z.object({
  ...inPractice,
  device_note: z.string(),
  magnification: z.int(),
  /** The size in pixels of the photos that it holds for. */
  width: z.int(),
  height: z.int(),
  pixels_per_mm: z.number(),
  created_by_name: z.string(),
});
export type Calibration = z.infer<typeof calibrationSchema>;

/** Over a shorter stretch of the photo, a mark that is a few pixels off changes the density by several percent. */
const SHORTEST_SHARE = 0.15;

const side = z.int('A size must be a whole number of pixels.').min(1).max(LIMITS.photoPixels);
const fraction = z.number('A mark must be on the photo.').min(0).max(1);
const end = z.object({ x: fraction, y: fraction });

export const calibrationInput = z
  .object({
    device_note: line('Dermatoscope', LIMITS.shortText),
    magnification: requiredNumber({
      label: 'Magnification',
      min: 1,
      max: 1000,
      unit: ['x', '×'],
      whole: true,
    }),
    width: side,
    height: side,
    ends: z.tuple([end, end]),
    length_mm: requiredNumber({ label: 'Length', min: 0.1, max: FIELD_MM.max, unit: 'mm' }),
  })
  .superRefine((marks, context) => {
    const [short, long] = [Math.min(marks.width, marks.height), Math.max(marks.width, marks.height)];
    const pixels = pixelsBetween(marks);
    const mm = marks.length_mm / pixels;
    if (pixels < long * SHORTEST_SHARE) {
      const message = 'The two marks are too close together. Mark a longer stretch of the ruler.';
      context.addIssue({ code: 'custom', path: ['ends'], message });
    } else if (short * mm < FIELD_MM.min || long * mm > FIELD_MM.max) {
      const message = `That makes the photo ${(long * mm).toFixed(1)} mm across. Check the length, in millimetres.`;
      context.addIssue({ code: 'custom', path: ['length_mm'], message });
    }
  });

/** What sets the scale of a close-up. */
export interface Optics {
  device_note: string;
  magnification: number | null;
  width: number | null;
  height: number | null;
}

/**
 * Equal for photos with the same scale. The size counts, either way up, because a cropped file would otherwise get a
 * wrong density with no sign of it.
 */
export function opticsKey({ device_note, magnification, width, height }: Optics): string {
  const sides = [width ?? 0, height ?? 0].sort((a, b) => a - b);
  return [device_note.toLowerCase().replace(/\s+/g, ''), magnification, ...sides].join(' ');
}

/** How much scalp a close-up shows, or null when no calibration matches it. */
export function fieldOf(calibrations: readonly Calibration[], closeUp: Optics): HairCount['field_mm'] {
  const scale = calibrations.find((one) => opticsKey(one) === opticsKey(closeUp))?.pixels_per_mm;
  const { width, height } = closeUp;
  return scale && width && height ? { width: width / scale, height: height / scale } : null;
}
