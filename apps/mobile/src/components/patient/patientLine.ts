import { factLine, formatDate, isolated, type Patient } from '@dermomap/core';

type Identity = Pick<Patient, 'display_name' | 'birth_date' | 'chart_no'>;

export function birthAndChart({ birth_date, chart_no }: Identity): string {
  // A word joiner after each hyphen or slash keeps the number on one line.
  const number = chart_no.replace(/^#/, '').replace(/[\p{Pd}/]/gu, '$&\u2060');
  return factLine([formatDate(birth_date), `#${isolated(number)}`]);
}

/** Shown wherever something is captured or scored, so that it goes to the right patient. */
export function patientLine(patient: Identity): string {
  return `${isolated(patient.display_name)} · ${birthAndChart(patient)}`;
}
