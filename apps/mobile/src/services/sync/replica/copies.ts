import {
  can,
  emptyChart,
  EMPTY_SUMMARY,
  patientSchema,
  summaryOf,
  type Actor,
  withChanges,
  type Chart,
  type ChartChanges,
  type CompanionRecord,
  type Instrument,
  type RosterEntry,
} from '@dermomap/core';
import type { Item } from '../queue/items';

/** What the device last had from the server for one patient, with the writes acknowledged since. */
export interface Copy {
  chart: Chart;
  /** Holds acknowledged writes as the device worked them out, so its revision no longer names its content. */
  amended?: boolean;
  /** The changes that take an amended chart back to the server's at that revision. */
  undo?: ChartChanges;
  /** Begun from the patient's list entry while offline. Their earlier encounters are missing. */
  partial?: boolean;
  /** In a companion: the record as fetched. `chart` then holds the home sets only. */
  record?: CompanionRecord;
}

/** All that a workspace holds in memory. Each change makes a new object, and new maps where they differ. */
export interface Held {
  actor: Actor;
  items: readonly Item[];
  /** The copies read so far. Those that an item touches are always among them. */
  copies: ReadonlyMap<string, Copy>;
  roster: ReadonlyMap<string, RosterEntry>;
  /** Undefined until the list has been fetched once. */
  rosterToken: string | undefined;
  instruments: Instrument[] | undefined;
}

/** The chart exactly as the server had it at its revision, if the device can still tell. */
export function serverChartOf(copy: Copy | undefined): Chart | undefined {
  if (copy?.amended === false) return copy.chart;
  return copy?.undo && withChanges(copy.chart, copy.undo);
}

/** A copy that is still shown, but that the next fetch replaces whole. */
export function distrusted(copy: Copy): Copy {
  return { ...copy, amended: true, undo: undefined };
}

export function copyOf(
  { copies, roster }: Pick<Held, 'copies' | 'roster'>,
  patientId: string,
): Copy | undefined {
  const entry = roster.get(patientId);
  return copies.get(patientId) ?? (entry && { chart: emptyChart(patientSchema.parse(entry)), partial: true });
}

/** A partial chart cannot say how the visits stand, so the server's summary is kept. */
export function rosterEntryOf({ chart, partial }: Copy, { actor, roster }: Held): RosterEntry {
  const summary = can(actor, 'view_record') ? summaryOf(chart) : EMPTY_SUMMARY;
  return { ...summary, ...(partial && roster.get(chart.patient.id)), ...chart.patient };
}
