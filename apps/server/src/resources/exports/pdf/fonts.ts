import { readFileSync } from 'node:fs';
import { createRequire } from 'node:module';
import { create, type Font } from 'fontkit';

const { resolve } = createRequire(import.meta.url);
const open = (file: string) => create(readFileSync(resolve(file))) as Font;

/** Embedded, because the standard PDF fonts drop letters such as Ł and ễ. */
export const FONTS = {
  regular: open('dejavu-fonts-ttf/ttf/DejaVuSans.ttf'),
  bold: open('dejavu-fonts-ttf/ttf/DejaVuSans-Bold.ttf'),
  serif: open('@expo-google-fonts/lora/600SemiBold/Lora_600SemiBold.ttf'),
};
export type FontName = keyof typeof FONTS;

const RIGHT_TO_LEFT = '[\\p{Script=Arabic}\\p{Script=Hebrew}]';
const SPACE_IN_RIGHT_TO_LEFT = new RegExp(`(?<=${RIGHT_TO_LEFT}\\p{M}*) (?=${RIGHT_TO_LEFT})`, 'gu');

const codePointOf = (letter: string): number => letter.codePointAt(0) ?? 0;
const has = (font: FontName, letter: string): boolean =>
  letter === '\n' || FONTS[font].hasGlyphForCodePoint(codePointOf(letter));

export interface Printable {
  font: FontName;
  text: string;
  /** Some letters are in no font, and are written as their code points. */
  spelledOut: boolean;
}

/** Chooses a font that has every letter. A letter that none has becomes "[U+5C71]", and is never dropped. */
export function printable(typed: string, wanted: FontName): Printable {
  const letters = [
    ...typed
      .normalize('NFC')
      .replace(/\r\n?/g, '\n')
      .replaceAll('\t', ' ')
      // pdfkit lays words out from the left, so a right-to-left phrase must reach it as one word.
      .replace(SPACE_IN_RIGHT_TO_LEFT, '\u00a0'),
  ];
  const whole = [wanted, 'regular' as const].find((font) => letters.every((letter) => has(font, letter)));
  const font = whole ?? 'regular';
  const spell = (letter: string): string =>
    `[U+${codePointOf(letter).toString(16).toUpperCase().padStart(4, '0')}]`;
  const text = letters.map((letter) => (has(font, letter) ? letter : spell(letter))).join('');
  return { font, text, spelledOut: whole === undefined };
}
