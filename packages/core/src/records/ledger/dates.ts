import { DAY_MS } from '../../values/dates';
import { invalid } from '../../values/refusal';
import { refuseFuture, type Step } from './rule';

/** Refuses a date in the future or before the patient's birth, each with a day's grace for time zones. */
export function refuseImpossibleDate(
  { ledger, now }: Step<unknown>,
  patientId: string,
  field: string,
  label: string,
  date: string | null | undefined,
): void {
  if (!date) return;
  refuseFuture(field, label, date, now);
  if (Date.parse(date) < Date.parse(ledger.get('patients', patientId).birth_date) - DAY_MS) {
    throw invalid({ field, message: `${label} cannot be before the patient's date of birth.` });
  }
}
