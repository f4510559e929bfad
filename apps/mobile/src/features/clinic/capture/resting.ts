import { countOf, findVersion, isolated, restingOn, type Chart, type ScoreEntry } from '@dermomap/core';
import { useInstruments } from '@/state';

/** What a change does to the pins and the scores. Each is said only if there are any. */
interface Outcome {
  pins?: string;
  scores?: string;
  /** What to call the photos. */
  on?: string;
}

interface RestingWords {
  scoreName: (score: ScoreEntry) => string;
  /** Names the pins and scores resting on some photos, or '' when there are none. */
  describe: (photoIds: readonly string[], outcome?: Outcome) => string;
}

export function sentences(...parts: (string | false | undefined)[]): string {
  return parts.filter(Boolean).join(' ');
}

export function useRestingWords(chart: Chart): RestingWords {
  const { instruments } = useInstruments();
  const scoreName = ({ instrument_code, instrument_version }: ScoreEntry): string =>
    findVersion(instruments, instrument_code, instrument_version)?.name ?? instrument_code;
  return {
    scoreName,
    describe(photoIds, { on = 'this photo', ...outcome } = {}) {
      const { pins, scores } = restingOn(chart, photoIds);
      const listed = (names: string[], noun: string): string[] =>
        names.length > 0 ? [`${countOf(names.length, noun)} (${names.map(isolated).join(', ')})`] : [];
      const parts = [...listed(pins, 'pin'), ...listed(scores.map(scoreName), 'score')];
      if (parts.length === 0) return '';
      return sentences(
        `${parts.join(' and ')} ${pins.length + scores.length === 1 ? 'rests' : 'rest'} on ${on}.`,
        pins.length > 0 && outcome.pins,
        scores.length > 0 && outcome.scores,
      );
    },
  };
}
