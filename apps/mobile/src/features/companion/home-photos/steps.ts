import type { AngleCode, PhotoFlaw } from '@dermomap/core';

/** Who holds the phone. */
export type Mode = 'helper' | 'alone';

/** One sentence for each view. On one's own it is spoken too, and has to fit in the quickest pace. */
export const STEPS: Record<AngleCode, Record<Mode, string>> = {
  frontal: {
    helper: 'Face the camera, with hair held back and eyebrows in view.',
    alone: 'Hold your hair back and face the screen, with your eyebrows in view.',
  },
  vertex: {
    helper: 'Sit and look ahead, while your helper holds the phone flat above you.',
    alone: 'Look ahead and hold the phone flat above you, screen down.',
  },
  left: {
    helper: 'Look ahead, while your helper holds the phone level with your left ear.',
    alone: 'Look ahead and hold the phone out to your left, screen towards your ear.',
  },
  right: {
    helper: 'Look ahead, while your helper holds the phone level with your right ear.',
    alone: 'Look ahead and hold the phone out to your right, screen towards your ear.',
  },
  posterior: {
    helper: 'Look ahead, while your helper holds the phone upright behind your head.',
    alone: 'Reach back and hold the phone behind your head, screen towards your hair.',
  },
  midline_part: {
    helper: 'Part your hair in the middle and tip your head forward, under the phone.',
    alone: 'Part your hair in the middle, tip your head forward and hold the phone above it.',
  },
};

const FLAWS: Record<PhotoFlaw, { looks: string; remedy: string }> = {
  dark: { looks: 'too dark', remedy: 'Move near a window or turn on more lights.' },
  bright: { looks: 'too bright', remedy: 'Move out of direct sun or away from the lamp.' },
  blurred: { looks: 'blurred', remedy: 'Wipe the lens and hold the phone still.' },
};

/** What the photo check found, and what to try. */
export function adviceOn(flaws: readonly PhotoFlaw[]): { title: string; message: string } {
  return {
    title: `This photo looks ${flaws.map((flaw) => FLAWS[flaw].looks).join(' and ')}`,
    message: flaws.map((flaw) => FLAWS[flaw].remedy).join(' '),
  };
}
