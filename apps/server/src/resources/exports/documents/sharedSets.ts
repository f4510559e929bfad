import {
  dayOfPhoto,
  i18n,
  isolated,
  sortedBy,
  viewName,
  type CompanionRecord,
  type Photo,
  type Slot,
} from '@dermomap/core';

export interface SharedSet {
  id: string;
  date: string;
  title: string;
  /** A home photo keeps its own day, which need not be its set's. */
  photos: { photo: Photo; name: string; date: string }[];
}

type Named = Photo & Slot & { site_label?: string | null };

/** A patient's shared visits and own home sets, oldest first, with each photo once and in everyday words. */
export function sharedSetsOf({ visits, receipts }: CompanionRecord): SharedSet[] {
  const sets = new Map<string, SharedSet>();
  function add(
    { id, date, source }: Pick<CompanionRecord['visits'][number], 'id' | 'date' | 'source'>,
    photos: Named[],
  ): void {
    const title = source === 'patient' ? i18n.t('Home photos') : i18n.t('Visit');
    const set = sets.get(id) ?? { id, date, title, photos: [] };
    sets.set(id, set);
    for (const photo of photos) {
      if (photo.upload_state === 'failed' || set.photos.some((held) => held.photo.id === photo.id)) continue;
      const name = photo.site_label
        ? i18n.t('Close-up, {site}', { site: isolated(photo.site_label) })
        : viewName(photo);
      set.photos.push({ photo, name, date: dayOfPhoto({ date, source }, photo) });
    }
  }
  for (const visit of visits) {
    const { photos, extra_photos, close_ups, scores } = visit;
    add(visit, [...photos, ...extra_photos, ...close_ups, ...scores.flatMap((score) => score.evidence)]);
  }
  for (const receipt of receipts) add({ ...receipt, source: 'patient' }, receipt.photos);
  return sortedBy([...sets.values()], ({ date }) => date);
}
