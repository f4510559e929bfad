import {
  i18n,
  idsInError,
  inDateOrder,
  inLanguage,
  siteFinder,
  slotName,
  visitsOf,
  type Chart,
  type CloseUp,
  type CompanionRecord,
  type GlobalPhoto,
  type Instrument,
} from '@dermomap/core';
import type { Store } from '../../platform/store/store';
import { sharedSetsOf } from './documents/sharedSets';
import { print } from './printing';
import { pathMaker, plainName, type ZipEntry } from './zip';

export const jsonOf = (value: unknown): Buffer => Buffer.from(`${JSON.stringify(value, null, 2)}\n`);

export const storedPhotoIds = (chart: Chart): string[] =>
  [...chart.global_photos, ...chart.close_ups].flatMap(({ id, media_key }) => (media_key ? id : []));

/** One patient's whole record: a PDF for each visit, every stored photo at full size, and all rows as JSON. */
export async function* recordFiles(
  store: Store,
  chart: Chart,
  instruments: Instrument[],
  root = '',
): AsyncGenerator<ZipEntry> {
  const visits = new Set(visitsOf(chart).map(({ id }) => id));
  const inError = idsInError(chart);
  const siteOf = siteFinder(chart.sites);
  const pathOf = pathMaker();
  const files: Record<string, string> = {};
  const marked = (name: string, { id, superseded }: { id: string; superseded?: boolean }): string =>
    plainName(name) + (inError.has(id) ? ' (entered in error)' : superseded ? ' (earlier shot)' : '');
  const nameOf = (photo: GlobalPhoto | CloseUp): string =>
    'site_id' in photo ? `Close-up, ${photo.signed_label ?? siteOf(photo.site_id)?.label}` : slotName(photo);

  for (const encounter of inDateOrder(chart.encounters)) {
    const { id: encounterId, date, source } = encounter;
    const folder = pathOf(marked(`${date} ${source === 'patient' ? 'Home photos' : 'Visit'}`, encounter));
    if (visits.has(encounterId)) {
      const printed = await print(store, { kind: 'visit', chart, instruments, encounterId, scores: true });
      files[encounterId] = `${folder}/Visit.pdf`;
      yield [root + files[encounterId], Buffer.concat(printed.files)];
    }
    for (const photo of [...chart.global_photos, ...chart.close_ups]) {
      if (photo.encounter_id !== encounterId || !photo.media_key) continue;
      files[photo.id] = `${pathOf(`${folder}/${marked(nameOf(photo), photo)}`)}.jpg`;
      yield [root + files[photo.id], await store.services.photos.read(photo.media_key, 'full')];
    }
  }
  const used = [...chart.score_entries, ...chart.outside_scores].map(
    (row) => `${row.instrument_code} ${row.instrument_version}`,
  );
  const versions = instruments.filter(({ code, version }) => used.includes(`${code} ${version}`));
  yield [
    `${root}record.json`,
    jsonOf({ format: 1, exported_at: store.now(), ...chart, instruments: versions, files }),
  ];
}

/** A patient's own copy: what the companion shows, named in their language. */
export async function* companionFiles(
  store: Store,
  record: CompanionRecord,
  language: string,
): AsyncGenerator<ZipEntry> {
  const [title, sets] = await inLanguage(
    language,
    () => [i18n.t('Your record'), sharedSetsOf(record)] as const,
  );
  const printed = await print(store, { kind: 'patient', record }, 'pdf', language);
  yield [`${plainName(title)}.pdf`, Buffer.concat(printed.files)];
  const pathOf = pathMaker();
  for (const set of sets) {
    for (const { photo, name, date } of set.photos) {
      if (!photo.media_key) continue;
      const path = pathOf(`${date} ${plainName(set.title)}/${plainName(name)}`);
      yield [`${path}.jpg`, await store.services.photos.read(photo.media_key, 'full')];
    }
  }
}
