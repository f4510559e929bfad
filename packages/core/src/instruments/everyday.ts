import { i18n, localNumber, translated } from '../values/language';
import { withUnit } from './breakdown';
import type { Definition, Item } from './definitions/schema';

// A definition's words for patients, in their language.

export function everydayName({ everyday }: Item): string {
  return translated(everyday);
}

export function everydayQuestion({ question, everyday }: Item): string {
  return translated(question ?? everyday);
}

export function everydayAnswer(item: Item, value: number | undefined): string {
  if (value === undefined) return i18n.t('Not answered');
  if (item.kind !== 'choice') return withUnit(localNumber(`${value}`), item.unit);
  const option = item.options.find((each) => each.value === value);
  return translated(option?.everyday ?? option?.label ?? `${value}`);
}

export function patientSummary({ patient_summary }: Definition): string {
  return translated(patient_summary);
}
