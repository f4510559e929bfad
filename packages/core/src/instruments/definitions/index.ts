import type { Definition } from './schema';
import { FFASS } from './ffass';
import { HAIRLINE } from './hairline';
import { LPPAI } from './lppai';
import { SALT } from './salt';

/** The definitions that every practice starts with, in the order that screens list them. */
export const BUILT_IN_DEFINITIONS: readonly Definition[] = [SALT, LPPAI, FFASS, HAIRLINE];
