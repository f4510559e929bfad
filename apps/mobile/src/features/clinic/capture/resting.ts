import { countOf, findVersion, restingOn, type Chart, type ScoreEntry } from '@dermomap/core';
import { useInstruments } from '@/state';

/** What a change does to the pins and the scores. Each is said only if there are any. */
interface Outcome {
  pins?: string;
  scores?: string;
  /** The change takes the pinned close-ups along, so the scores that rest on those count too. */
  withPins?: boolean;
}

interface RestingWords {
  scoreName: (score: ScoreEntry) => string;
  /** Names the pins and scores resting on a photo, or '' when there are none. */
  describe: (photoId: string, outcome?: Outcome) => string;
}

export function useRestingWords(chart: Chart): RestingWords {
  const { instruments } = useInstruments();
  const scoreName = ({ instrument_code, instrument_version }: ScoreEntry): string =>
    findVersion(instruments, instrument_code, instrument_version)?.name ?? instrument_code;
  return {
    scoreName,
    describe(photoId, outcome = {}) {
      const { pins, scores } = restingOn(chart, photoId, outcome.withPins);
      const listed = (names: string[], noun: string): string[] =>
        names.length > 0 ? [`${countOf(names.length, noun)} (${names.join(', ')})`] : [];
      const parts = [...listed(pins, 'pin'), ...listed(scores.map(scoreName), 'score')];
      if (parts.length === 0) return '';
      return [
        `${parts.join(' and ')} ${pins.length + scores.length === 1 ? 'rests' : 'rest'} on this photo.`,
        pins.length > 0 && outcome.pins,
        scores.length > 0 && outcome.scores,
      ]
        .filter(Boolean)
        .join(' ');
    },
  };
}
