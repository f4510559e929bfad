import { OWN_PHOTO_LABEL } from '../../records/check-in';
import { ANGLES } from '../../values/angles';
import { i18n, translated } from '../../values/language';
import type { Slot } from '../../values/slots';

/** A view in everyday words. A label that the clinic typed stays as it was typed. */
export function viewName({ angle_code, label }: Slot): string {
  if (angle_code) return translated(ANGLES[angle_code].everyday);
  return label === OWN_PHOTO_LABEL ? i18n.t('Your own photo') : translated(label ?? '');
}
