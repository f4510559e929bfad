// What people type and paste, made fit to store and to show.

const DIGIT = /\p{Nd}/u;

/** Unicode keeps each script's digits in a run from zero to nine, and some runs follow one another. */
function valueOfDigit(digit: string): string {
  const point = digit.codePointAt(0) ?? 0;
  let first = point;
  while (DIGIT.test(String.fromCodePoint(first - 1))) first -= 1;
  return String((point - first) % 10);
}

/** Writes every script's digits as 0 to 9: `٥٠` and `५०` become `50`. */
export function plainDigits(text: string): string {
  return text.replace(/(?![0-9])\p{Nd}/gu, valueOfDigit);
}

/** Drops what takes no room on screen, as a paste often brings: zero-width marks, soft hyphens, direction controls. */
export function withoutInvisibles(text: string): string {
  return text.replace(/\p{Default_Ignorable_Code_Point}/gu, '');
}

const SIGNS: Record<string, string> = { '−': '-', '٫': '.', '٬': ',', '٪': '%' };

/** A number or a code in the characters of a plain keypad, whichever keypad or clipboard it came from. */
export function plainSigns(text: string): string {
  return plainDigits(withoutInvisibles(text).normalize('NFKC')).replace(
    /[−٫٬٪]/g,
    (sign) => SIGNS[sign] ?? sign,
  );
}

/** No database stores a NUL or half a surrogate pair faithfully, so each becomes a visible replacement mark. */
export function storable(text: string): string {
  return text.replace(/[\0\p{Surrogate}]/gu, '\ufffd');
}

/** Joiners and variation selectors are invisible, but shape the letters beside them, as in Persian or Japanese names. */
const SHAPES_NOTHING = /(?![\p{Join_Control}\p{Variation_Selector}])\p{Default_Ignorable_Code_Point}/gu;

/** One line with single spaces, composed accents and no controls. Empty if nothing in it can be seen. */
export function tidyLine(text: string): string {
  const bare = text.replace(SHAPES_NOTHING, '').replace(/(?![\s\u0085])\p{Cc}/gu, '');
  // U+2800 is a blank Braille cell, which passes for a space.
  const words = storable(bare).split(/[\s\u0085\u2800]+/);
  return words
    .filter((word) => /[^\p{M}\p{Cf}]/u.test(word))
    .join(' ')
    .normalize('NFC');
}

const DIRECTION_CONTROLS = /[\u202a-\u202e\u2066-\u2069]/g;
const RIGHT_TO_LEFT =
  /[\u0590-\u08ff\u200f\ufb1d-\ufdff\ufe70-\ufefc\u{10800}-\u{10fff}\u{1e800}-\u{1efff}]/u;

/**
 * A user's text, ready to be joined to other words: if it runs right to left, it keeps its own order and moves nothing
 * beside it. The leading mark keeps the whole line left to right, in a view that goes by the first letter.
 */
export function isolated(text: string): string {
  const bare = text.replace(DIRECTION_CONTROLS, '');
  return RIGHT_TO_LEFT.test(bare) ? `\u200e\u2068${bare}\u2069` : bare;
}
