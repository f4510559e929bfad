import type { Condition, Treatment } from '../../records';
import { formatDate, isolated } from '../../values';

// What scores are read against, in words.

/** "Onset March 2024", "Onset 2024" or "Onset not recorded". */
export function onsetInWords({ onset }: Pick<Condition, 'onset'>): string {
  if (onset === null) return 'Onset not recorded';
  return `Onset ${onset.length > 4 ? formatDate(`${onset}-01`, 'MMMM yyyy') : onset}`;
}

/** "Alopecia areata, onset March 2024". */
export function conditionLine(condition: Pick<Condition, 'name' | 'onset'>): string {
  return `${isolated(condition.name)}, ${onsetInWords(condition).replace('O', 'o')}`;
}

/** "Baricitinib 4 mg daily". */
export function treatmentName({ name, dose }: Pick<Treatment, 'name' | 'dose'>): string {
  return [name, dose].filter(Boolean).map(isolated).join(' ');
}

/** "6 Jan 2026 to 1 Jun 2026", or "Since 6 Jan 2026". */
export function periodOf({ start_date, end_date }: Pick<Treatment, 'start_date' | 'end_date'>): string {
  return end_date
    ? `${formatDate(start_date)} to ${formatDate(end_date)}`
    : `Since ${formatDate(start_date)}`;
}

/** "Baricitinib 4 mg daily, since 6 Jan 2026". */
export function treatmentLine(treatment: Treatment): string {
  return `${treatmentName(treatment)}, ${periodOf(treatment).replace(/^S/, 's')}`;
}
