import { countOf, findVersion, restingOn, type Chart, type ScoreEntry } from '@dermomap/core';
import { useInstruments } from '@/state';

interface RestingWords {
  scoreName: (score: ScoreEntry) => string;
  /** A sentence that names the pins and scores resting on a photo, or '' when there are none. */
  describe: (photoId: string, withPins?: boolean) => string;
}

export function useRestingWords(chart: Chart): RestingWords {
  const { instruments } = useInstruments();
  const scoreName = ({ instrument_code, instrument_version }: ScoreEntry): string =>
    findVersion(instruments, instrument_code, instrument_version)?.name ?? instrument_code;
  return {
    scoreName,
    describe(photoId, withPins) {
      const { pins, scores } = restingOn(chart, photoId, withPins);
      const listed = (names: string[], noun: string): string[] =>
        names.length > 0 ? [`${countOf(names.length, noun)} (${names.join(', ')})`] : [];
      const parts = [...listed(pins, 'pin'), ...listed(scores.map(scoreName), 'score')];
      if (parts.length === 0) return '';
      return `${parts.join(' and ')} ${pins.length + scores.length === 1 ? 'rests' : 'rest'} on this photo.`;
    },
  };
}
