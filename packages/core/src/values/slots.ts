import { ANGLE_CODES, ANGLES, type AngleCode } from './angles';
import { line } from './fields';
import { hashOf } from './hash';
import { foldText } from './search';

/** Where a global photo stands in its encounter: at one of the six angles or, as an extra photo, under a label. */
export interface Slot {
  angle_code: AngleCode | null;
  label?: string | null;
}

export const EXTRA_LABELS = [
  /* i18n */ 'Eyebrows',
  /* i18n */ 'Eyelashes',
  /* i18n */ 'Left temple',
  /* i18n */ 'Right temple',
  /* i18n */ 'Nails',
] as const;

const sameWords = (one: string, other: string): boolean => foldText(one) === foldText(other);

export const extraLabelInput = line('Label', 60)
  .refine((label) => label === '' || foldText(label) !== '', 'Label needs a letter or a digit.')
  .refine(
    (label) => !ANGLE_CODES.some((code) => sameWords(ANGLES[code].label, label)),
    'Label is the name of one of the six angles. Choose that angle, or another label.',
  )
  .overwrite((label) => EXTRA_LABELS.find((preset) => sameWords(preset, label)) ?? label);

/** An angle's code, or a hash of the label without case or accents, so that a link holds nothing typed. */
export function slotKey({ angle_code, label }: Slot): string {
  return angle_code ?? `extra-${hashOf(foldText(label ?? '')).slice(0, 12)}`;
}

export function slotName({ angle_code, label }: Slot): string {
  return angle_code ? ANGLES[angle_code].label : (label ?? '');
}

/** The slot that a key names: an angle, a preset label, or the label of one of the photos given. */
export function slotOf(key: string, photos: readonly Slot[]): Required<Slot> | undefined {
  const known: Slot[] = [
    ...ANGLE_CODES.map((angle_code) => ({ angle_code })),
    ...EXTRA_LABELS.map((label) => ({ angle_code: null, label })),
    ...photos,
  ];
  const slot = known.find((each) => slotKey(each) === key);
  return slot && { angle_code: slot.angle_code, label: slot.label ?? null };
}

/** Sorts the six angles first, in their order, and then extra photos by label. */
export function slotOrder({ angle_code, label }: Slot): string {
  return angle_code ? `${ANGLES[angle_code].sort}` : `x${foldText(label ?? '')}`;
}
