import { z } from 'zod';

export const ANGLE_CODES = ['frontal', 'vertex', 'left', 'right', 'posterior', 'midline_part'] as const;
export const angleCodeSchema = z.enum(ANGLE_CODES, `Angle must be one of ${ANGLE_CODES.join(', ')}.`);
export type AngleCode = z.infer<typeof angleCodeSchema>;

export interface Angle {
  code: AngleCode;
  label: string;
  /** The words that patients see. */
  everyday: string;
  sort: number;
}

/** Left and right are the patient's own. */
export const ANGLES: Record<AngleCode, Angle> = {
  frontal: { code: 'frontal', label: 'Frontal', everyday: /* i18n */ 'Hairline', sort: 1 },
  vertex: { code: 'vertex', label: 'Vertex', everyday: /* i18n */ 'Top of the head', sort: 2 },
  left: { code: 'left', label: 'Left', everyday: /* i18n */ 'Your left side', sort: 3 },
  right: { code: 'right', label: 'Right', everyday: /* i18n */ 'Your right side', sort: 4 },
  posterior: { code: 'posterior', label: 'Posterior', everyday: /* i18n */ 'Back of the head', sort: 5 },
  midline_part: {
    code: 'midline_part',
    label: 'Midline part',
    everyday: /* i18n */ 'Middle parting',
    sort: 6,
  },
};

export const OTHER_SIDE: Partial<Record<AngleCode, AngleCode>> = { left: 'right', right: 'left' };
