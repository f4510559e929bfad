import { formatDate, unbroken, type Patient } from '@dermomap/core';

export function birthAndChart({ birth_date, chart_no }: Patient): string {
  return `${unbroken(formatDate(birth_date))} · #${chart_no.replace(/^#/, '')}`;
}

/** Shown wherever something is captured or scored, so that it goes to the right patient. */
export function patientLine(patient: Patient): string {
  return `${patient.display_name} · ${birthAndChart(patient)}`;
}
