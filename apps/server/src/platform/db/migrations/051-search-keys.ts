// Works out each patient's search text, chart number key and search fragments again, by the rules of this level.
import { sql } from 'kysely';
import { readRows, type MigrationDb } from './steps';

type Patient = Record<'id' | 'practice_id' | 'display_name' | 'chart_no' | 'birth_date', string> & {
  chart_no_key: string | null;
};

const PLAIN = new Map(
  'łl øo đd ðd ıi ħh ßss æae œoe þth ςσ'.split(' ').map((pair) => [pair.charAt(0), pair.slice(1)]),
);

function digitValue(digit: string): string {
  const point = digit.codePointAt(0) ?? 0;
  let run = 0;
  while (/\p{Nd}/u.test(String.fromCodePoint(point - run - 1))) run += 1;
  return String(run % 10);
}

function wordsOf(text: string): string[] {
  const folded = text
    .replace(/[\p{Default_Ignorable_Code_Point}'`´‘’‛′＇｀\u02b9\u02bb-\u02bf\u02ca\u02cb\u05f3\ua78c]/gu, '')
    .normalize('NFKD')
    .replace(/(?![0-9])\p{Nd}/gu, digitValue)
    .toLowerCase()
    .replace(/[\p{M}\p{Cf}]/gu, '')
    .replace(/[^a-z]/gu, (letter) => PLAIN.get(letter) ?? letter);
  return folded.match(/[\p{L}\p{N}]+/gu) ?? [];
}

function endingsOf(words: string[]): string[] {
  const letters = [...words.join('')];
  return letters.map((_, at) => letters.slice(at, at + 8).join(''));
}

export async function up(db: MigrationDb): Promise<void> {
  const patients = await readRows<Patient>(db, 'patients');
  const taken = new Set(patients.map(({ practice_id, chart_no_key }) => `${practice_id} ${chart_no_key}`));
  await sql`delete from search_fragments`.execute(db);

  for (const { id, practice_id, display_name, chart_no, birth_date, chart_no_key: old } of patients) {
    const [name, number] = [wordsOf(display_name), wordsOf(chart_no)];
    const key = number.join('-').replace(/(?<=\p{L})-(?=\p{N})|(?<=\p{N})-(?=\p{L})/gu, '');
    // One number in two scripts' digits used to be two. Both patients stay, and the second keeps its old key.
    const chart_no_key = old === null || taken.has(`${practice_id} ${key}`) ? old : key;
    taken.delete(`${practice_id} ${old}`);
    taken.add(`${practice_id} ${chart_no_key}`);
    const search_text = [name.join(' '), name.join(''), number.join(''), key].join('\t');
    await db.updateTable('patients').set({ search_text, chart_no_key }).where('id', '=', id).execute();

    const fragments = new Set([...endingsOf(name), ...endingsOf(number), `=${birth_date}`]);
    const rows = [...fragments].map((fragment) => ({ practice_id, fragment, patient_id: id }));
    await db.insertInto('search_fragments').values(rows).execute();
  }
}
