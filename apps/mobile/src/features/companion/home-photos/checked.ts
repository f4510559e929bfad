import { checkPhoto, i18n, isolated, LIMITS, PHOTO_CHECK_WIDTH } from '@dermomap/core';
import { pixelsOf, reencodePhoto, type PickedFile } from '@/services/import';
import type { CheckedPhoto } from './draft';

const MAX_SIDE = 3200;

/** Every home photo passes through here, so none is kept or sent with its location. */
export async function checkedPhoto(file: PickedFile, flip = false): Promise<CheckedPhoto> {
  const photo = await reencodePhoto(file, { flip, maxSide: MAX_SIDE });
  if (photo.bytes.length > LIMITS.homePhotoBytes) {
    throw new Error(
      i18n.t('{name} is over the limit of {size} MB. Choose a smaller photo.', {
        name: isolated(file.name),
        size: LIMITS.homePhotoBytes / 2 ** 20,
      }),
    );
  }
  // A file's name can say where or of whom it was taken.
  return { ...photo, name: i18n.t('The photo'), flaws: checkPhoto(await pixelsOf(photo, PHOTO_CHECK_WIDTH)) };
}
