import { angleCodeSchema, OWN_PHOTO_LABEL, type HomeView } from '@dermomap/core';

/** An angle's code, or an extra photo's label after a prefix. A draft holds these, so it needs no look-up. */
export type ViewKey = string;

const EXTRA = 'label:';

export function keyOf({ angle_code, label }: HomeView): ViewKey {
  return angle_code ?? `${EXTRA}${label}`;
}

export function viewOf(key: ViewKey): HomeView {
  const angle = angleCodeSchema.safeParse(key).data;
  return angle ? { angle_code: angle, label: null } : { angle_code: null, label: key.slice(EXTRA.length) };
}

export const OWN_PHOTO: ViewKey = keyOf({ angle_code: null, label: OWN_PHOTO_LABEL });
