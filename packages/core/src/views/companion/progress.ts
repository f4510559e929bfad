import { OWN_PHOTO_LABEL } from '../../records/check-in';
import type { Photo } from '../../records/photo';
import { viewsNamed, type HomeView } from '../../records/retake-request';
import { slotKey } from '../../values/slots';
import { groupedBy, sortedBy } from '../../values/lists';
import type { CompanionRecord } from './companion';
import { dayOfPhoto, photoSetsOf, type PhotoSet } from './homePhotos';
import type { ViewPhoto } from './receipts';

/** One photo of a series, with its own day and the visit or home set that it belongs to. */
export interface Frame extends Omit<PhotoSet, 'photos'> {
  photo: Photo;
}

/** Every photo that a patient may see of one view or one site, oldest first. */
export type PhotoSeries = {
  /** A view's key, or a site's id. */
  key: string;
  frames: Frame[];
} & ({ kind: 'view'; view: HomeView } | { kind: 'site'; label: string });

/** The photos of these sets in the order of their own days. Of two sent from home on one day, the later stands. */
export function framesOf(sets: readonly PhotoSet[]): (Frame & { photo: ViewPhoto })[] {
  const frames = sets.flatMap(({ photos, ...set }) =>
    photos.map((photo) => ({ ...set, date: dayOfPhoto(set, photo), photo })),
  );
  const standing = new Map(
    frames.map((frame) => [
      frame.source === 'patient' ? frame.date + slotKey(frame.photo) : frame.photo.id,
      frame,
    ]),
  );
  return sortedBy([...standing.values()], (frame) => frame.date);
}

/** The views that have a photo, then the sites. Photos of the patient's own choosing show anything, so make no series. */
export function photoSeriesOf(record: Pick<CompanionRecord, 'visits' | 'receipts'>): PhotoSeries[] {
  const all = framesOf(photoSetsOf(record)).filter(({ photo }) => photo.label !== OWN_PHOTO_LABEL);
  const framesAt = groupedBy(all, ({ photo }) => slotKey(photo));
  const views = viewsNamed(
    all.flatMap(({ photo }) => photo.angle_code ?? []),
    all.flatMap(({ photo }) => photo.label ?? []),
  ).map((view): PhotoSeries => ({ key: slotKey(view), kind: 'view', view, frames: framesAt(slotKey(view)) }));

  const sites = new Map<string, PhotoSeries>();
  for (const { id, date, source, close_ups } of record.visits) {
    for (const photo of close_ups) {
      const earlier = sites.get(photo.site_id)?.frames.filter((frame) => frame.id !== id) ?? [];
      const frames = [...earlier, { id, date, source, photo }];
      sites.set(photo.site_id, { key: photo.site_id, kind: 'site', label: photo.site_label, frames });
    }
  }
  return [...views, ...sites.values()];
}

/**
 * First against latest, both from the clinic or else both from home. There is no mixed default: a change of light
 * and camera can look like a change of hair.
 */
export function defaultPair(frames: readonly Frame[]): [Frame, Frame] | undefined {
  for (const source of ['clinic', 'patient']) {
    const [first, ...later] = frames.filter((frame) => frame.source === source);
    const latest = later.at(-1);
    if (first && latest) return [first, latest];
  }
  return undefined;
}
