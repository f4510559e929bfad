import { setupI18n } from '@lingui/core';
import { compileMessage, type CompiledMessage } from '@lingui/message-utils/compileMessage';
import { setDefaultOptions } from 'date-fns/setDefaultOptions';
import { CATALOGUES, type Catalogue } from '../locales';

// The code holds the English, and each other language is one catalogue in locales/.

export interface Language extends Partial<Catalogue> {
  code: string;
}

export const ENGLISH: Language = { code: 'en' };

/** Each language, named in itself. */
export const LANGUAGES = [
  { code: 'en', name: 'English' },
  ...CATALOGUES.map(({ code, name }) => ({ code, name })),
];

const compiled = new Map<string, CompiledMessage>();
const lingui = setupI18n({ locale: 'en', messages: { en: {} } }).setMessagesCompiler((text) => {
  if (!compiled.has(text)) compiled.set(text, compileMessage(text));
  return compiled.get(text) as CompiledMessage;
});
let active = ENGLISH;

/** The first of these tags, such as `es-MX`, that we have a language for. */
export function languageFor(tags: readonly (string | null | undefined)[]): string {
  const codes = tags.map((tag) => tag?.toLowerCase().split('-')[0]);
  return codes.find((code) => LANGUAGES.some((language) => language.code === code)) ?? ENGLISH.code;
}

export async function loadLanguage(tag: string | null | undefined): Promise<Language> {
  const found = CATALOGUES.find(({ code }) => code === languageFor([tag]));
  return found ? { code: found.code, ...(await found.load()) } : ENGLISH;
}

/** Sets the language of all messages, dates and numbers in this thread. */
export function activateLanguage(language: Language): void {
  if (language === active) return;
  active = language;
  lingui.loadAndActivate({ locale: language.code, messages: language.messages ?? {} });
  setDefaultOptions({ locale: language.dates });
}

/** For a server, where requests share the thread: `write` must not await anything. */
export async function inLanguage<Result>(
  tag: string | null | undefined,
  write: () => Result,
): Promise<Result> {
  const language = await loadLanguage(tag);
  const before = active;
  activateLanguage(language);
  try {
    return write();
  } finally {
    activateLanguage(before);
  }
}

/** Lingui decodes escapes in what it returns, so a backslash that a user typed goes in as one. */
const verbatim = (value: unknown): unknown =>
  typeof value === 'string' ? value.replaceAll('\\', '\\x5c') : value;

/** Lingui's extractor looks for calls under this name. A message is English, in ICU's syntax. */
export const i18n = {
  t(message: string, values: Record<string, unknown> = {}): string {
    const entries = Object.entries(values).map(([name, value]) => [name, verbatim(value)]);
    return lingui._(message, Object.fromEntries(entries));
  },
};

/** Text that may or may not be one of our messages, such as a server's error. It is never read as ICU. */
export function translated(text: string): string {
  return (active.messages && Object.hasOwn(active.messages, text) && active.messages[text]) || text;
}

/** A number with the language's decimal mark, and with exactly the digits given. */
export function localNumber(number: number | string): string {
  return active === ENGLISH
    ? String(number)
    : String(number).replace(/(?<=\d)\.(?=\d)/g, lingui.number(0.5).charAt(1));
}
