// The hands-free sequence. For each view: time to get in position, a countdown, then three shots a second apart.

export const SHOTS_PER_VIEW = 3;
export const COUNT_FROM = 3;

/** Seconds to hear the step and get in position, before the countdown. */
export const PACES = { slow: 17, steady: 10, quick: 6 } as const;
export type Pace = keyof typeof PACES;

export interface Sequence {
  /** The place of the current view among `views`. They are equal at the end. */
  at: number;
  views: number;
  /** Seconds spent on this view. */
  elapsed: number;
  pace: Pace;
  /** Shots taken of this view. */
  shots: number;
  /** While the camera works, seconds do not count. */
  shooting: boolean;
  paused: boolean;
}

export type SequenceEvent =
  { type: 'second' | 'shot' | 'skip' | 'pause' | 'resume' } | { type: 'pace'; pace: Pace };

export type Phase = 'position' | 'count' | 'shoot' | 'paused' | 'done';

const VIEW_START = { elapsed: 0, shots: 0, shooting: false };

export function startSequence(views: number, pace: Pace): Sequence {
  return { at: 0, views, pace, paused: false, ...VIEW_START };
}

/** Seconds until this view's first shot. */
export function secondsLeft({ pace, elapsed }: Sequence): number {
  return Math.max(PACES[pace] + COUNT_FROM - elapsed, 0);
}

export function phaseOf(sequence: Sequence): Phase {
  if (sequence.at >= sequence.views) return 'done';
  if (sequence.paused) return 'paused';
  const left = secondsLeft(sequence);
  return left > COUNT_FROM ? 'position' : left > 0 ? 'count' : 'shoot';
}

export function advance(sequence: Sequence, event: SequenceEvent): Sequence {
  if (phaseOf(sequence) === 'done') return sequence;
  const nextView = { ...sequence, ...VIEW_START, at: sequence.at + 1 };
  switch (event.type) {
    case 'second': {
      if (sequence.paused || sequence.shooting) return sequence;
      const later = { ...sequence, elapsed: sequence.elapsed + 1 };
      return { ...later, shooting: secondsLeft(later) === 0 };
    }
    case 'shot':
      if (!sequence.shooting) return sequence;
      if (sequence.shots + 1 === SHOTS_PER_VIEW) return nextView;
      return { ...sequence, shots: sequence.shots + 1, shooting: false };
    case 'skip':
      return nextView;
    case 'pause':
      // Whoever pauses has lowered the phone, so the view starts again.
      return { ...sequence, ...VIEW_START, paused: true };
    case 'resume':
      return { ...sequence, paused: false };
    case 'pace':
      // So has whoever changes the pace.
      return { ...sequence, ...VIEW_START, pace: event.pace };
  }
}

/** Whole minutes that a hands-free set takes, rounded up. */
export function minutesFor(views: number, pace: Pace): number {
  return Math.ceil((views * (PACES[pace] + COUNT_FROM + SHOTS_PER_VIEW)) / 60);
}
