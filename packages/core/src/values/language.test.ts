import { compileMessage } from '@lingui/message-utils/compileMessage';
import { expect, test } from 'vitest';
import {
  formatDate,
  i18n,
  inLanguage,
  languageFor,
  loadLanguage,
  LANGUAGES,
  localNumber,
  translated,
} from '..';

test("the first of a device's languages that we have is chosen, whatever its region", () => {
  expect(languageFor([null, 'fr-FR', 'es-MX', 'en'])).toBe('es');
  expect(languageFor(['constructor'])).toBe('en');
});

test('dates and numbers follow the language, and only for that piece of work', async () => {
  const shown = () => [formatDate('2027-01-06'), localNumber('29.60')];
  expect(await inLanguage('es', shown)).toEqual(['6 ene 2027', '29,60']);
  expect(shown()).toEqual(['6 Jan 2027', '29.60']);
});

test("users' text stays text in a message", async () => {
  const name = "O'{x} \\x41 \\u0041 #";
  expect(i18n.t('The record of {name}', { name })).toBe(`The record of ${name}`);
  expect(await inLanguage('es', () => [translated(name), translated('constructor')])).toEqual([
    name,
    'constructor',
  ]);
});

test.each(LANGUAGES.slice(1))(
  'each message in $name has the placeholders of its English',
  async ({ code }) => {
    const namesIn = (tokens) =>
      tokens
        .filter(Array.isArray)
        .flatMap(([name, , cases = {}]) => [
          name,
          ...Object.values(cases).filter(Array.isArray).flatMap(namesIn),
        ]);
    const placeholders = (text) => [...new Set(namesIn(compileMessage(text)))].sort();
    const { messages } = await loadLanguage(code);
    const differing = Object.entries(messages).filter(
      ([english, text]) => text && `${placeholders(text)}` !== `${placeholders(english)}`,
    );
    expect(differing).toEqual([]);
  },
);
