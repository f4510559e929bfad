import bidiFactory from 'bidi-js';
import type { Font } from 'fontkit';
import { LineBreaker } from 'linebreak';
import { LRUCache } from 'lru-cache';
import { fontFor, RIGHT_TO_LEFT, type FontName } from './fonts';

/** Letters of one font and one direction, in the order typed. */
export interface Run {
  text: string;
  font: Font;
  rightToLeft: boolean;
  /** In ems. */
  width: number;
}

/** Runs from left to right. */
export type Line = Run[];

const bidi = bidiFactory();
const graphemes = new Intl.Segmenter();
const widths = new LRUCache<string, number>({ max: 20_000 });

/** Direction marks and their like steer the layout, and are not drawn. */
const UNSEEN = /[\p{Default_Ignorable_Code_Point}\p{Cc}]/u;
/** These belong to the letter before them, and must be shaped in its font. */
const ATTACHED = /[\p{M}\u200c\u200d]/u;

/** A letter that no font has becomes "[U+1F9B2]", and is never dropped. */
function printable(typed: string, wanted: FontName): string {
  return typed
    .normalize('NFC')
    .replaceAll('\t', ' ')
    .replace(/[^ -~]/gu, (letter) =>
      UNSEEN.test(letter) || fontFor(letter, wanted)
        ? letter
        : `[U+${letter.codePointAt(0)?.toString(16).toUpperCase().padStart(4, '0')}]`,
    );
}

function widthOf({ text, font, rightToLeft }: Omit<Run, 'width'>): number {
  const words = rightToLeft ? [text] : text.split(/(?<= )/);
  return words.reduce((sum, word) => {
    const key = `${font.postscriptName} ${word}`;
    const width =
      widths.get(key) ??
      font.layout(word, rightToLeft ? RIGHT_TO_LEFT : undefined).advanceWidth / font.unitsPerEm;
    widths.set(key, width);
    return sum + width;
  }, 0);
}

export const lineWidth = (line: Line): number => line.reduce((sum, run) => sum + run.width, 0);

function paragraphLines(text: string, wanted: FontName, room: number): Line[] {
  const embedding = bidi.getEmbeddingLevels(text, 'auto');

  function runsOf(start: number, end: number): (Run & { at: number })[] {
    const runs: (Omit<Run, 'width'> & { at: number; level: number })[] = [];
    for (const { 0: letter, index } of text.slice(start, end).matchAll(/./gsu)) {
      const [last, level = 0] = [runs.at(-1), embedding.levels[start + index]];
      const attached = ATTACHED.test(letter) && last?.font.hasGlyphForCodePoint(letter.codePointAt(0) ?? 0);
      const font = attached ? last?.font : UNSEEN.test(letter) ? undefined : fontFor(letter, wanted);
      if (!font) continue;
      const rightToLeft = level % 2 === 1;
      const drawn = (rightToLeft && bidi.getMirroredCharacter(letter)) || letter;
      if (last?.font === font && (attached || last.level === level)) last.text += drawn;
      else runs.push({ text: drawn, font, rightToLeft, level, at: start + index });
    }
    return runs.map((run) => ({ ...run, width: widthOf(run) }));
  }
  const inked = (start: number, end: number): number => start + text.slice(start, end).trimEnd().length;
  const measure = (start: number, end: number): number => lineWidth(runsOf(start, end));

  // A word wider than the line may break between any two letters.
  const breaks = [...new LineBreaker(text)].flatMap(({ position, substring }) => {
    const start = position - substring.length;
    if (measure(start, inked(start, position)) <= room) return position;
    return [...graphemes.segment(substring)].map(({ index, segment }) => start + index + segment.length);
  });

  const starts = [0];
  let [from, used] = [0, 0];
  for (const to of breaks) {
    if (used > 0 && used + measure(from, inked(from, to)) > room) {
      starts.push(from);
      used = 0;
    }
    used += measure(from, to);
    from = to;
  }
  return starts.map((start, index) => {
    const end = inked(start, starts[index + 1] ?? text.length);
    const runs = runsOf(start, end);
    if (runs.length < 2) return runs;
    const order = bidi.getReorderedIndices(text, embedding, start, end - 1);
    return runs.toSorted((a, b) => order.indexOf(a.at, start) - order.indexOf(b.at, start));
  });
}

/** Breaks any text into lines of at most `room` ems, each in the order that the bidi algorithm gives. */
export function linesOf(typed: string, wanted: FontName, room: number): Line[] {
  return typed
    .split(/\r\n|[\n\v\f\r\u0085\u2028\u2029]/)
    .flatMap((paragraph) => paragraphLines(printable(paragraph, wanted), wanted, room));
}
