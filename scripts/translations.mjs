// Brings each catalogue's messages, and the list of catalogues, up to date with the code.
// With --check it changes nothing, and fails if either is out of date or a message is untranslated.
import { execSync } from 'node:child_process';
import { readFileSync, writeFileSync } from 'node:fs';
import { format, resolveConfig } from 'prettier';
import config from '../lingui.config.js';

const LIST = 'packages/core/src/locales/index.ts';
const files = config.locales.map((code) => `packages/core/src/locales/${code}.json`);
const read = (file) => readFileSync(file, 'utf8');
const before = new Map([LIST, ...files].map((file) => [file, read(file)]));

function entry(code) {
  const name = new Intl.DisplayNames(code, { type: 'language' }).of(code);
  return `{ code: '${code}', name: '${name[0].toUpperCase()}${name.slice(1)}', load: async (): Promise<Catalogue> => ({
    messages: (await import('./${code}.json', { with: { type: 'json' } })).default,
    dates: (await import('date-fns/locale/${code}')).${code} }) }`;
}

const list = `// Written by \`npm run translations\`.
import type { Locale } from 'date-fns';

export interface Catalogue { messages: Record<string, string>; dates: Locale }

export const CATALOGUES = [${config.locales.map(entry)}];`;

execSync('lingui extract --clean', { stdio: ['ignore', 'ignore', 'inherit'] });
writeFileSync(LIST, await format(list, { ...(await resolveConfig(LIST)), filepath: LIST }));

const problems = files.flatMap((file) =>
  Object.entries(JSON.parse(read(file))).flatMap(([english, text]) =>
    text ? [] : `${file} lacks: ${english}`,
  ),
);
if (process.argv.includes('--check')) {
  for (const [file, text] of before) {
    if (read(file) !== text) problems.push(`${file} is out of date. Run \`npm run translations\`.`);
    writeFileSync(file, text);
  }
  process.exitCode = problems.length > 0 ? 1 : 0;
}
for (const problem of problems) console.log(problem);
