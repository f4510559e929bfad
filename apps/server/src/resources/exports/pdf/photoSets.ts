import { ANGLES, sortedBy, type CompanionRecord, slotName, type Photo, type Slot } from '@dermomap/core';

export interface PhotoSet {
  id: string;
  date: string;
  title: 'Visit' | 'Home photos';
  photos: { photo: Photo; name: string }[];
}

/** A patient's shared visits and own home sets, oldest first, with each photo once and in everyday words. */
export function photoSetsOf({ visits, receipts }: CompanionRecord): PhotoSet[] {
  const sets = new Map<string, PhotoSet>();
  function add(
    id: string,
    date: string,
    title: PhotoSet['title'],
    photos: (Photo & Slot & { site_label?: string | null })[],
  ): void {
    const set = sets.get(id) ?? { id, date, title, photos: [] };
    sets.set(id, set);
    for (const photo of photos) {
      if (photo.upload_state === 'failed' || set.photos.some((held) => held.photo.id === photo.id)) continue;
      const name = photo.site_label
        ? `Close-up, ${photo.site_label}`
        : photo.angle_code
          ? ANGLES[photo.angle_code].everyday
          : slotName(photo);
      set.photos.push({ photo, name });
    }
  }
  for (const { id, date, source, photos, close_ups, scores } of visits) {
    const evidence = scores.flatMap((score) => score.evidence);
    add(id, date, source === 'patient' ? 'Home photos' : 'Visit', [...photos, ...close_ups, ...evidence]);
  }
  for (const { id, date, photos } of receipts) add(id, date, 'Home photos', photos);
  return sortedBy([...sets.values()], ({ date }) => date);
}
