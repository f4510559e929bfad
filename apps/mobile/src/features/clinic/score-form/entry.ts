import { readInput, type Definition, type Evidence, type Inputs, type ScoreEntry } from '@dermomap/core';

/** What each photo supports: some items, the whole score (no items), or nothing (null). */
export type Support = Record<string, string[] | null>;

/** A score as it is being filled in. Answers are kept as typed, so that "1." can become "1.01". */
export interface Entry {
  version: string;
  typed: Record<string, string>;
  /** Only the photos that someone has decided on. The others follow their angle. */
  support: Support;
  /** Why a signed score is being corrected. */
  reason?: string;
}

/** A photo of the encounter that a score could rest on. */
export interface Candidate extends Omit<Evidence, 'item_ids'> {
  /** Null for a global photo. */
  site_id: string | null;
  created_at: string;
  /** A retake replaced it, but a score still cites it. */
  superseded: boolean;
}

export interface Reading {
  inputs: Inputs;
  /** By item id, for answers that cannot be used. */
  problems: Record<string, string>;
}

export function readTyped(definition: Definition, typed: Entry['typed']): Reading {
  const reading: Reading = { inputs: {}, problems: {} };
  for (const item of definition.items) {
    const { value, problem } = readInput(item, typed[item.id]);
    if (problem !== undefined) reading.problems[item.id] = problem;
    else if (value !== null) reading.inputs[item.id] = value;
  }
  return reading;
}

/** A blank entry, or a saved one. Photos that the saved one passed over stay out; those taken since may attach. */
export function entryOf(version: string, saved: ScoreEntry | undefined, photos: readonly Candidate[]): Entry {
  if (!saved) return { version, typed: {}, support: {} };
  const itemsOf = (id: string): string[] =>
    Object.keys(saved.evidence_by_item).filter((item) => saved.evidence_by_item[item]?.includes(id));
  const passedOver = photos.filter((photo) => photo.created_at <= saved.entered_at);
  return {
    version: saved.instrument_version,
    typed: Object.fromEntries(Object.entries(saved.inputs).map(([id, value]) => [id, String(value)])),
    support: Object.fromEntries([
      ...passedOver.map(({ id }) => [id, null]),
      ...saved.evidence_ids.map((id) => [id, itemsOf(id)]),
    ]),
  };
}

/** The items that are judged on this photo's angle. */
export function matchingItems(definition: Definition, photo: Candidate): string[] {
  const wholeScalp = photo.site_label === null;
  return definition.items.filter((item) => wholeScalp && item.angle === photo.angle_code).map(({ id }) => id);
}

/** What each of the encounter's photos supports. A photo that has left the encounter drops out. */
export function supportOf(definition: Definition, decided: Support, photos: readonly Candidate[]): Support {
  return Object.fromEntries(
    photos.map((photo) => {
      const matching = photo.superseded ? [] : matchingItems(definition, photo);
      const byAngle = matching.length > 0 ? matching : null;
      const choice = decided[photo.id];
      return [photo.id, choice === undefined ? byAngle : choice];
    }),
  );
}

export function evidenceOf(
  definition: Definition,
  support: Support,
): Pick<ScoreEntry, 'evidence_ids' | 'evidence_by_item'> {
  const evidence_ids = Object.keys(support).filter((id) => support[id] !== null);
  const byItem = definition.items
    .map((item) => [item.id, evidence_ids.filter((id) => support[id]?.includes(item.id))] as const)
    .filter(([, ids]) => ids.length > 0);
  return { evidence_ids, evidence_by_item: Object.fromEntries(byItem) };
}
