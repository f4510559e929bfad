import { readFileSync } from 'node:fs';
import { createRequire } from 'node:module';
import { create, type Font } from 'fontkit';

export type FontName = 'regular' | 'bold' | 'serif';

/** A typeface, which opens a file only when one of its letters is asked for. */
type Family = (codePoint: number) => Font | undefined;

const { resolve } = createRequire(import.meta.url);
const read = (file: string): Buffer => readFileSync(resolve(file));

/** Given to pdfkit as `features`, which also keeps it from laying a phrase out word by word from the left. */
export const RIGHT_TO_LEFT = ['rtla'] satisfies PDFKit.Mixins.OpenTypeFeatures[];

/** fontkit goes by the script, and would turn Arabic digits round. Here the bidi algorithm has already decided. */
function directed(font: Font): Font {
  const layout = font.layout.bind(font);
  // Contextual forms would print a chart number's "x" as "×".
  font.layout = (text, features) =>
    layout(text, { calt: false }, undefined, undefined, features === RIGHT_TO_LEFT ? 'rtl' : 'ltr');
  return font;
}

function oneFile(file: string): Family {
  let font: Font | undefined;
  return (codePoint) => {
    font ??= directed(create(read(file)) as Font);
    return font.hasGlyphForCodePoint(codePoint) ? font : undefined;
  };
}

/** Fontsource cuts a typeface into small files. Its style sheet lists the letters of each, and the later one wins. */
function slicesOf(folder: string): { file: string; ranges: number[][]; font?: Font }[] {
  const faces = String(read(`${folder}/index.css`)).matchAll(
    /url\(\.\/files\/(.+?)\)[^}]+unicode-range: (.+?);/g,
  );
  return [...faces].reverse().map(([, file = '', list = '']) => ({
    file,
    ranges: list.split(/, ?/).map((range) =>
      range
        .slice(2)
        .split('-')
        .map((hex) => parseInt(hex, 16)),
    ),
  }));
}

function fontsource(name: string, wght = 400): Family {
  const folder = `@fontsource-variable/${name}`;
  let slices: ReturnType<typeof slicesOf> | undefined;
  function open(file: string): Font {
    const font = (create(read(`${folder}/files/${file}`)) as Font).getVariation({ wght });
    // pdfkit takes two fonts of one name for the same.
    const value = file.replace('wght-normal.woff2', String(wght));
    return directed(Object.defineProperty(font, 'postscriptName', { value }));
  }
  return (codePoint) =>
    (slices ??= slicesOf(folder))
      .filter(({ ranges }) => ranges.some(([from = 0, to = from]) => from <= codePoint && codePoint <= to))
      .map((slice) => (slice.font ??= open(slice.file)))
      .find((font) => font.hasGlyphForCodePoint(codePoint));
}

const NOTO_SCRIPTS = [
  ...['devanagari', 'bengali', 'gurmukhi', 'gujarati', 'oriya', 'tamil', 'telugu', 'kannada', 'malayalam'],
  ...['sinhala', 'thai', 'sc', 'jp', 'tc', 'kr'],
];
const noto = NOTO_SCRIPTS.map((script) => fontsource(`noto-sans-${script}`));
const regular = [fontsource('inter'), oneFile('dejavu-fonts-ttf/ttf/DejaVuSans.ttf'), ...noto];
const bold = [fontsource('inter', 600), oneFile('dejavu-fonts-ttf/ttf/DejaVuSans-Bold.ttf'), ...regular];
const FAMILIES: Record<FontName, Family[]> = {
  regular,
  bold,
  serif: [oneFile('@expo-google-fonts/lora/600SemiBold/Lora_600SemiBold.ttf'), ...bold],
};

const found = new Map<string, Font | undefined>();

/** The first font that has a letter. All are embedded, since the standard PDF fonts drop even Ł and ễ. */
export function fontFor(letter: string, wanted: FontName): Font | undefined {
  const key = wanted + letter;
  if (!found.has(key)) {
    const codePoint = letter.codePointAt(0) ?? 0;
    found.set(key, FAMILIES[wanted].find((family) => family(codePoint))?.(codePoint));
  }
  return found.get(key);
}
