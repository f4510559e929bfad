// Brings each catalogue's messages, and the list of catalogues, up to date with the code.
// With --check it changes nothing, and fails if either is out of date or a message is untranslated.
import { execSync } from 'node:child_process';
import { existsSync, readFileSync, writeFileSync } from 'node:fs';
import { format, resolveConfig } from 'prettier';
import config from '../lingui.config.js';

const FOLDER = 'packages/core/src/locales';
const HEAD = '// Written by `npm run translations`.';
const files = config.locales.map((code) => `${FOLDER}/${code}.json`);
const read = (file) => (existsSync(file) ? readFileSync(file, 'utf8') : '');

function entry(code) {
  const name = new Intl.DisplayNames(code, { type: 'language' }).of(code);
  return `{ code: '${code}', name: '${name[0].toUpperCase()}${name.slice(1)}', load: (): Promise<Catalogue> => import('./${code}') }`;
}

// A module for each language, so that a bundler loads it only when it is chosen.
const modules = new Map(
  config.locales.map((code) => [
    `${FOLDER}/${code}.ts`,
    `${HEAD}\nexport { ${code} as dates } from 'date-fns/locale/${code}';
    export { default as messages } from './${code}.json' with { type: 'json' };`,
  ]),
).set(
  `${FOLDER}/index.ts`,
  `${HEAD}\nimport type { Locale } from 'date-fns';\n
  export interface Catalogue { messages: Record<string, string>; dates: Locale }\n
  export const CATALOGUES = [${config.locales.map(entry)}];`,
);

const before = new Map([...modules.keys(), ...files].map((file) => [file, read(file)]));
execSync('lingui extract --clean', { stdio: ['ignore', 'ignore', 'inherit'] });
for (const [filepath, code] of modules) {
  writeFileSync(filepath, await format(code, { ...(await resolveConfig(filepath)), filepath }));
}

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
