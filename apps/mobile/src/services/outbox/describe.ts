import {
  ANGLES,
  countOf,
  ENTITY_NAMES,
  ruleOf,
  type Definition,
  type Rows,
  type Table,
  type WriteKind,
} from '@dermomap/core';
import type { Item } from './items';

const TITLES: Partial<Record<WriteKind, string>> = {
  'patient.create': 'New patient',
  'patient.update': 'Patient details',
  'patient.plan_home_photos': 'Home photo plan',
  'encounter.create': 'New encounter',
  'encounter.sign': 'Signature',
  'encounter.release': 'Release to the companion',
  'encounter.withdraw': 'Withdrawal from the companion',
  'global_photo.refile': 'Refiled photo',
  'site.merge': 'Merged sites',
  'home_set.take_back': 'Taking back home photos',
  'home_set.review': 'Review of home photos',
};

/** The item's row as it stood when it was queued, if it is of this table. */
export function rowOf<T extends Table>({ write, subject }: Item, table: T): Rows[T] | undefined {
  return ruleOf(write.kind).table === table ? (subject.row as Rows[T] | undefined) : undefined;
}

function nameOf(item: Item): string {
  const { write, subject, photo_ids } = item;
  if (write.kind === 'encounter.update') return 'notes' in write.body ? 'Encounter notes' : 'Encounter date';
  if (write.kind === 'home_set.send') return `${countOf(photo_ids.length, 'photo')} from home`;
  const [photo, score, site] = [
    rowOf(item, 'global_photos'),
    rowOf(item, 'score_entries'),
    rowOf(item, 'sites'),
  ];
  if (photo) return `${ANGLES[photo.angle_code].label} photo`;
  if (score) return `${score.instrument_code} score`;
  if (site) return `Site ${site.label}`;
  if (subject.site) return `Close-up of ${subject.site.label}`;
  return ENTITY_NAMES[ruleOf(write.kind).table]
    .replace('_', ' ')
    .replace(/^./, (first) => first.toUpperCase());
}

export function titleOf(item: Item): string {
  const { kind } = item.write;
  return TITLES[kind] ?? (ruleOf(kind).method === 'DELETE' ? `Deletion: ${nameOf(item)}` : nameOf(item));
}

/** What the user entered, in words. Empty when the title says it all. */
export function contentOf(item: Item, definitions: readonly Definition[]): string {
  const { body } = item.write;
  const [score, density] = [rowOf(item, 'score_entries'), rowOf(item, 'density_entries')];
  if (score) {
    const items = definitions
      .filter(({ code }) => code === score.instrument_code)
      .flatMap((one) => one.items);
    const inputs = Object.entries(score.inputs).map(
      ([id, value]) => `${items.find((one) => one.id === id)?.label ?? id} ${value}`,
    );
    return `${score.result === null ? 'No total' : `Total ${score.result}`}: ${inputs.join(', ')}`;
  }
  if (density) {
    const units = {
      'hairs per cm²': density.hairs_per_cm2,
      'follicular units per cm²': density.fu_per_cm2,
      '% thin': density.thin_pct,
    };
    return Object.entries(units)
      .flatMap(([unit, value]) => (value === null ? [] : `${value} ${unit}`))
      .join(', ');
  }
  const typed = [
    'display_name',
    'chart_no',
    'notes',
    'text',
    'patient_note',
    'message',
    'retake_reason',
    'device_note',
  ];
  return Object.entries(body)
    .flatMap(([field, value]) => (typed.includes(field) && value ? String(value) : []))
    .join(', ');
}
