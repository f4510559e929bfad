import {
  type EXTRA_LABELS,
  i18n,
  OWN_PHOTO_LABEL,
  translated,
  viewName,
  type AngleCode,
  type HomeView,
  type PhotoFlaw,
} from '@dermomap/core';

/** Who holds the phone. */
export type Mode = 'helper' | 'alone';

/** One sentence for each view. On one's own it is spoken too, and has to fit in the quickest pace. */
const STEPS: Record<AngleCode, Record<Mode, string>> = {
  frontal: {
    helper: /* i18n */ 'Face the camera, with hair held back and eyebrows in view.',
    alone: /* i18n */ 'Hold your hair back and face the screen, with your eyebrows in view.',
  },
  vertex: {
    helper: /* i18n */ 'Sit and look ahead, while your helper holds the phone flat above you.',
    alone: /* i18n */ 'Look ahead and hold the phone flat above you, screen down.',
  },
  left: {
    helper: /* i18n */ 'Look ahead, while your helper holds the phone level with your left ear.',
    alone: /* i18n */ 'Look ahead and hold the phone out to your left, screen towards your ear.',
  },
  right: {
    helper: /* i18n */ 'Look ahead, while your helper holds the phone level with your right ear.',
    alone: /* i18n */ 'Look ahead and hold the phone out to your right, screen towards your ear.',
  },
  posterior: {
    helper: /* i18n */ 'Look ahead, while your helper holds the phone upright behind your head.',
    alone: /* i18n */ 'Reach back and hold the phone behind your head, screen towards your hair.',
  },
  midline_part: {
    helper: /* i18n */ 'Part your hair in the middle and tip your head forward, under the phone.',
    alone: /* i18n */ 'Part your hair in the middle, tip your head forward and hold the phone above it.',
  },
};

type ExtraLabel = (typeof EXTRA_LABELS)[number];

/** The angle whose pose is nearest, and the sentence, for the extra photos that we know. */
const EXTRA_STEPS = new Map<string | null, { pose?: AngleCode; step: string }>(
  Object.entries({
    Eyebrows: {
      pose: 'frontal',
      step: /* i18n */ 'Face the camera from close by, with both eyebrows in view and no make-up.',
    },
    Eyelashes: {
      pose: 'frontal',
      step: /* i18n */ 'Face the camera from close by, with your eyes open and no make-up.',
    },
    'Left temple': {
      pose: 'left',
      step: /* i18n */ 'Hold your hair back, with the phone close to your left temple.',
    },
    'Right temple': {
      pose: 'right',
      step: /* i18n */ 'Hold your hair back, with the phone close to your right temple.',
    },
    Nails: { step: /* i18n */ 'Hold your fingers together, with the nails towards the camera.' },
  } satisfies Record<ExtraLabel, { pose?: AngleCode; step: string }>),
);

export function stepOf({ angle_code, label }: HomeView, mode: Mode): string {
  if (label === OWN_PHOTO_LABEL) return i18n.t('Photograph whatever you want your clinic to see.');
  const step = angle_code ? STEPS[angle_code][mode] : EXTRA_STEPS.get(label)?.step;
  return step ? translated(step) : i18n.t('Hold the phone close to that place, in good light.');
}

export function poseOf({ angle_code, label }: HomeView): AngleCode | undefined {
  return angle_code ?? EXTRA_STEPS.get(label)?.pose;
}

/** A browser's voice may be a remote service, so a label that the clinic typed is shown and never spoken. */
export function spokenStep(view: HomeView): string {
  const known = view.angle_code !== null || EXTRA_STEPS.has(view.label);
  return `${known ? viewName(view) : i18n.t('An extra photo, named on the screen')}. ${stepOf(view, 'alone')}`;
}

const FLAWS: Record<PhotoFlaw, { looks: string; remedy: string }> = {
  dark: {
    looks: /* i18n */ 'This photo looks too dark.',
    remedy: /* i18n */ 'Move near a window or turn on more lights.',
  },
  bright: {
    looks: /* i18n */ 'This photo looks too bright.',
    remedy: /* i18n */ 'Move out of direct sun or away from the lamp.',
  },
  blurred: {
    looks: /* i18n */ 'This photo looks blurred.',
    remedy: /* i18n */ 'Wipe the lens and hold the phone still.',
  },
};

/** What the photo check found, and what to try. */
export function adviceOn(flaws: readonly PhotoFlaw[]): { title: string; message: string } {
  return {
    title: flaws.map((flaw) => translated(FLAWS[flaw].looks)).join(' '),
    message: flaws.map((flaw) => translated(FLAWS[flaw].remedy)).join(' '),
  };
}
