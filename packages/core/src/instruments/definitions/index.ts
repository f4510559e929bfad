import type { Definition } from './schema';
import { FFASS } from './ffass';
import { BROWLASH, LUDWIG, NORWOOD, SINCLAIR } from './grades';
import { HAIRLINE } from './hairline';
import { LPPAI } from './lppai';
import { SALT } from './salt';

/**
 * The definitions that every practice starts with, in the order that screens list them. A later version of one
 * is listed beside the first and takes its year as its number, since 0.1.0 numbered practices' revisions 2, 3 and on.
 */
export const BUILT_IN_DEFINITIONS: readonly Definition[] = [
  SALT,
  LPPAI,
  FFASS,
  HAIRLINE,
  NORWOOD,
  LUDWIG,
  SINCLAIR,
  BROWLASH,
];

export const INSTRUMENT_CODES: readonly string[] = [...new Set(BUILT_IN_DEFINITIONS.map(({ code }) => code))];
