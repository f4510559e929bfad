import { ANGLE_CODES, ANGLES } from '../../values/angles';
import type { Photo } from '../../records/photo/schema';
import type { CompanionRecord } from './companion';
import { photoSetsOf, type PhotoSet } from './homePhotos';

/** One photo of a series, with the visit or home set that it belongs to. */
export interface Frame extends Omit<PhotoSet, 'photos'> {
  photo: Photo;
}

/** Every photo that a patient may see of one view or one site, oldest first. */
export interface PhotoSeries {
  /** An angle's code, or a site's id. */
  key: string;
  kind: 'angle' | 'site';
  label: string;
  frames: Frame[];
}

/** The views that have a photo, then the sites. */
export function photoSeriesOf(record: Pick<CompanionRecord, 'visits' | 'receipts'>): PhotoSeries[] {
  const sets = photoSetsOf(record);
  const angles = ANGLE_CODES.map((key): PhotoSeries => {
    const frames = sets.flatMap(({ photos, ...set }) =>
      photos.filter((photo) => photo.angle_code === key).map((photo) => ({ ...set, photo })),
    );
    return { key, kind: 'angle', label: ANGLES[key].everyday, frames };
  });

  const sites = new Map<string, PhotoSeries>();
  for (const { id, date, source, close_ups } of record.visits) {
    for (const photo of close_ups) {
      const earlier = sites.get(photo.site_id)?.frames.filter((frame) => frame.id !== id) ?? [];
      const frames = [...earlier, { id, date, source, photo }];
      sites.set(photo.site_id, { key: photo.site_id, kind: 'site', label: photo.site_label, frames });
    }
  }
  return [...angles.filter(({ frames }) => frames.length > 0), ...sites.values()];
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
