// Hermes has no plural rules of its own.
import 'intl-pluralrules';
import { getLocales } from 'expo-localization';

/** The user's languages, the preferred one first. */
export function deviceLanguages(): readonly string[] {
  return getLocales().map(({ languageTag }) => languageTag);
}

/** Tells screen readers which language the app is in. A phone's own setting decides that. */
export function declareLanguage(_code: string): void {}
