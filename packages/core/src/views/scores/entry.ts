import { itemsJudgedOn, readTyped, typedOf, type Definition, type Typed } from '../../instruments';
import type { Chart, ScoreEntry, Traced, Write } from '../../records';
import { itemsSupportedBy } from '../../records/score/evidence';
import { hashOf } from '../../values';
import { visitsOf, type ScoredImage, type Visit } from '../visits';
import { samePlace, type Place } from './evidence';
import type { TrendPoint } from './trend';

/** What each photo supports: some items, the whole score (no items), or nothing (null). */
export type Support = Record<string, string[] | null>;

/**
 * What one device has changed in a score and not saved. It holds nothing else, so that whatever a colleague saves
 * meanwhile shows through, and is never sent back as it was before.
 */
export interface ScoreDraft {
  version: string;
  typed: Typed;
  support: Support;
  /** By photo id. Null takes a saved tracing away. */
  tracings?: Record<string, Traced | null>;
  /** For answers taken from a patient's check-in, its date. */
  reported_on?: Record<string, string>;
  /** Why a signed score is being corrected. */
  reason?: string;
}

/** What an encounter's drafts are kept under: the instrument's code, and for a correction also the signed score's id. */
export function draftKey(code: string, correctedId: string | undefined): string {
  return correctedId ? `${code} ${correctedId}` : code;
}

/** One device's work on one score. */
export interface Scoring {
  encounterId: string;
  definition: Definition;
  saved: ScoreEntry | undefined;
  draft: ScoreDraft;
  /** From `candidatesOf`. */
  photos: readonly ScoredImage[];
  /** Staff give answers only. A corrector replaces a signed score. */
  role: 'staff' | 'rater' | 'corrector';
}

function imagesOf({ photos, extra_photos, close_ups }: Visit): ScoredImage[] {
  const blank = { label: null, site_id: null, site_label: null, earlier_shot: false };
  return [...photos, ...extra_photos, ...close_ups].map((photo) => ({ ...blank, ...photo }));
}

/** The photos of an encounter that a score can rest on: the current ones, and the earlier shots that it cites. */
export function candidatesOf(chart: Chart, encounterId: string, citedIds: readonly string[]): ScoredImage[] {
  const encounters = chart.encounters.filter(({ id }) => id === encounterId);
  const current = <Row extends { id: string; superseded: boolean }>(rows: Row[]): Row[] =>
    rows.map((row) => (citedIds.includes(row.id) ? { ...row, superseded: false } : row));
  const [visit] = visitsOf({
    ...chart,
    encounters,
    global_photos: current(chart.global_photos),
    close_ups: current(chart.close_ups),
  });
  const earlier = new Set(
    [...chart.global_photos, ...chart.close_ups].flatMap((row) => (row.superseded ? row.id : [])),
  );
  return (visit ? imagesOf(visit) : []).map((image) => ({ ...image, earlier_shot: earlier.has(image.id) }));
}

/** The counterpart's photo of the same angle, label or site: the one that its score cited, if there is one. */
export function counterpartPhoto(place: Place, { score, visit }: TrendPoint): ScoredImage | undefined {
  return [...score.evidence, ...imagesOf(visit)].find((photo) => samePlace(photo, place));
}

/** The items that are judged on this photo's angle or label. */
export function matchingItems(definition: Definition, photo: Place): string[] {
  return photo.site_id === null ? itemsJudgedOn(definition, photo).map(({ id }) => id) : [];
}

/** The saved answers under this device's changes. */
export function typedIn(saved: ScoreEntry | undefined, draft: ScoreDraft): Typed {
  return { ...typedOf(saved?.inputs ?? {}), ...draft.typed };
}

/** The tracings whose photos are still in the encounter. */
export function tracingsIn({ saved, draft, photos }: Scoring): ScoreEntry['tracings'] {
  return Object.fromEntries(
    Object.entries({ ...saved?.tracings, ...draft.tracings }).flatMap(([photoId, traced]) =>
      traced && photos.some(({ id }) => id === photoId) ? [[photoId, traced]] : [],
    ),
  );
}

function savedSupport({ evidence_ids, evidence_by_item }: ScoreEntry, photoId: string): string[] | null {
  return evidence_ids.includes(photoId) ? itemsSupportedBy(evidence_by_item, photoId) : null;
}

/**
 * What each photo supports. Until a clinician has saved the score, a photo attaches itself to its own items. After
 * that the form shows only what is saved or has been chosen. A traced photo always supports its view.
 */
export function supportIn(scoring: Scoring): Support {
  const { definition, saved, draft, photos } = scoring;
  const tracings = tracingsIn(scoring);
  const scored = saved && (saved.rated || saved.evidence_ids.length > 0);
  return Object.fromEntries(
    photos.map((photo) => {
      const own = matchingItems(definition, photo);
      const usual = scored
        ? savedSupport(saved, photo.id)
        : own.length > 0 && !photo.earlier_shot
          ? own
          : null;
      const { [photo.id]: chosen = usual } = draft.support;
      return [photo.id, tracings[photo.id] ? [...new Set([...(chosen ?? []), ...own])] : chosen];
    }),
  );
}

/** The photos taken or retaken since a score was saved that it could rest on, and does not. */
export function takenSince(chart: Chart, scoring: Scoring): ScoredImage[] {
  const { definition, saved, photos } = scoring;
  if (!saved) return [];
  const support = supportIn(scoring);
  const isLater = ({ id }: ScoredImage): boolean =>
    chart.global_photos.some((row) => row.id === id && row.created_at > saved.entered_at);
  const retakes = (photo: ScoredImage): boolean =>
    photos.some((old) => old.earlier_shot && support[old.id] && samePlace(old, photo));
  return photos.filter(
    (photo) =>
      !photo.earlier_shot &&
      !support[photo.id] &&
      (retakes(photo) || (isLater(photo) && matchingItems(definition, photo).length > 0)),
  );
}

/** A draft that rests on these photos, each in the place of its earlier shots. A retake inherits no tracing. */
export function draftRestingOn(taken: readonly ScoredImage[], scoring: Scoring): ScoreDraft {
  const { definition, draft, photos } = scoring;
  const before = supportIn(scoring);
  const [support, tracings] = [{ ...draft.support }, { ...draft.tracings }];
  for (const photo of taken) {
    const earlier = photos.filter((old) => old.earlier_shot && before[old.id] && samePlace(old, photo));
    support[photo.id] = (earlier[0] && before[earlier[0].id]) ?? matchingItems(definition, photo);
    for (const { id } of earlier) support[id] = tracings[id] = null;
  }
  return { ...draft, support, tracings };
}

function without<Value>(
  changes: Record<string, Value> | undefined,
  same: (key: string, value: Value) => boolean,
): Record<string, Value> {
  return Object.fromEntries(Object.entries(changes ?? {}).filter(([key, value]) => !same(key, value)));
}

/** A draft less whatever the saved entry already says. Undefined if nothing is left. */
export function unsavedPart(draft: ScoreDraft, saved: ScoreEntry | undefined): ScoreDraft | undefined {
  const typed = without(draft.typed, (id, text) => text === `${saved?.inputs[id] ?? ''}`);
  const tracings = without(draft.tracings, (id, traced) => !traced && !saved?.tracings[id]);
  const support = without(
    draft.support,
    (id, items) =>
      !!saved?.rated &&
      hashOf(items && [...items].sort()) === hashOf(savedSupport(saved, id)?.sort() ?? null),
  );
  const reported_on = without(draft.reported_on, (id) => !typed[id]);
  const changed = draft.reason || [typed, tracings, support].some((part) => Object.keys(part).length > 0);
  return changed ? { ...draft, typed, tracings, support, reported_on } : undefined;
}

function citedBy(
  definition: Definition,
  support: Support,
): Pick<ScoreEntry, 'evidence_ids' | 'evidence_by_item'> {
  const evidence_ids = Object.keys(support).filter((id) => support[id] !== null);
  const byItem = definition.items
    .map((item) => [item.id, evidence_ids.filter((id) => support[id]?.includes(item.id))] as const)
    .filter(([, ids]) => ids.length > 0);
  return { evidence_ids, evidence_by_item: Object.fromEntries(byItem) };
}

/** The write that saves a draft. It names only the answers that this device changed, so that others' stay. */
export function scoreWrite(scoring: Scoring, newId: () => string): Write {
  const { encounterId: encounter_id, definition, saved, draft, role } = scoring;
  const { inputs } = readTyped(definition, typedIn(saved, draft));
  const kept = tracingsIn(scoring);
  // A correction also leaves behind the tracing of a photo that was struck.
  const struck = role === 'corrector' ? Object.keys(saved?.tracings ?? {}).filter((id) => !kept[id]) : [];
  const tracings = Object.fromEntries(
    [...Object.keys(draft.tracings ?? {}), ...struck].map((id) => [id, kept[id]?.tracing ?? null]),
  );
  const cited = citedBy(definition, supportIn(scoring));
  if (saved && role === 'corrector') {
    const correction = { id: newId(), inputs, tracings, ...cited };
    return {
      kind: 'addendum.create',
      id: newId(),
      body: { encounter_id, text: draft.reason ?? '', in_error_id: saved.id, correction },
    };
  }
  const photosChanged = !saved?.rated || Object.keys({ ...draft.support, ...tracings }).length > 0;
  const content = {
    inputs: Object.fromEntries(Object.keys(draft.typed).map((id) => [id, inputs[id] ?? null])),
    reported_on: draft.reported_on,
    ...(role === 'rater' && photosChanged && { tracings, ...cited }),
  };
  if (saved?.instrument_version === definition.version)
    return { kind: 'score.update', id: saved.id, body: content };
  const instrument = { instrument_code: definition.code, instrument_version: definition.version };
  return {
    kind: 'score.create',
    id: newId(),
    body: { encounter_id, ...instrument, ...content, merge: true },
  };
}
