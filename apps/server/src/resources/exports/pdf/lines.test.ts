import { isolated } from '@dermomap/core';
import { expect, it } from 'vitest';
import { RIGHT_TO_LEFT } from './fonts';
import { linesOf, lineWidth } from './lines';

/** Each line's letters as they stand on the page, from left to right. */
const drawn = (text, room = Infinity) =>
  linesOf(text, 'regular', room).map((line) =>
    line
      .flatMap(
        ({ text, font, rightToLeft }) => font.layout(text, rightToLeft ? RIGHT_TO_LEFT : undefined).glyphs,
      )
      .map(({ codePoints }) => String.fromCodePoint(...codePoints))
      .join(''),
  );
const backwards = (text) => [...text].reverse().join('');

it('sets a right-to-left name in order, and leaves the digits beside it alone', () => {
  expect(drawn('כהן, דוד')).toEqual([backwards('כהן, דוד')]);
  expect(drawn('١٢٣-45')).toEqual(['١٢٣-45']);
  expect(drawn(`${isolated('כהן (דוד)')} · 17 May 1980 · ${isolated('١٢٣-45')}`)).toEqual([
    `(${backwards('דוד')}) ${backwards('כהן')} · 17 May 1980 · ١٢٣-45`,
  ]);
});

it('starts a right-to-left paragraph on its first line', () => {
  expect(drawn('אבג דהו זחט', 2.5)).toEqual(['אבג', 'דהו', 'זחט'].map(backwards));
});

it('keeps empty lines, and breaks a word that is wider than the line without losing a letter', () => {
  const text = `a\n\n${'w'.repeat(50)} 山田`;
  expect(drawn(text, 10).slice(0, 2)).toEqual(['a', '']);
  expect(drawn(text, 10).join('').replace(' ', '')).toBe(text.replace(/\s/g, ''));
  for (const line of linesOf(text, 'regular', 10)) expect(lineWidth(line)).toBeLessThanOrEqual(10);
});
