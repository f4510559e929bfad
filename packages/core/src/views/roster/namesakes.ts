import type { Patient } from '../../records';
import { chartNumberKey, searchTerms } from '../../values/search';

export function sameChartNumber(
  patients: readonly Patient[],
  { chart_no }: Pick<Patient, 'chart_no'>,
): Patient | undefined {
  const key = chartNumberKey(chart_no);
  return patients.find((other) => chartNumberKey(other.chart_no) === key);
}

/** "García, José" is "Jose Garcia", and "van der Berg" is "Vanderberg". */
function sameName(one: string, other: string): boolean {
  const [a, b] = [searchTerms(one), searchTerms(other)];
  return a.join('') === b.join('') || a.sort().join(' ') === b.sort().join(' ');
}

/** A patient with the same name and date of birth, who may well be the same person. */
export function namesakeOf(
  patients: readonly Patient[],
  { display_name, birth_date }: Pick<Patient, 'display_name' | 'birth_date'>,
): Patient | undefined {
  return patients.find(
    (other) => other.birth_date === birth_date && sameName(other.display_name, display_name),
  );
}
