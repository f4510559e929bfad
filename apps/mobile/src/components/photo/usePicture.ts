import { i18n, type MediaSize, type Photo } from '@dermomap/core';
import type { IconName } from '@/components/ui';
import { usePhotoUri, type PhotoStatus } from '@/state';

interface Absence {
  icon: IconName;
  message: string;
}

const ABSENCES: Partial<Record<PhotoStatus, Absence>> = {
  after_upload: { icon: 'cloud-upload-outline', message: /* i18n */ 'Preview after upload' },
  not_uploaded: { icon: 'time-outline', message: /* i18n */ 'Not uploaded yet' },
  offline: { icon: 'cloud-offline-outline', message: /* i18n */ 'Shows when online' },
  error: { icon: 'alert-circle-outline', message: /* i18n */ 'Photo did not load' },
};
const REFUSED: Absence = { icon: 'alert-circle-outline', message: /* i18n */ 'File was refused' };

/** A photo's address, or why there is none. With neither, it is loading. */
export function usePicture(
  photo: Photo,
  size: MediaSize,
  listed = false,
): { uri?: string; absence?: Absence; retry?: () => void } {
  const { uri, status, retry } = usePhotoUri(photo, size, { listed });
  if (uri || status === 'loading') return { uri };
  const absence = photo.upload_state === 'failed' ? REFUSED : ABSENCES[status];
  return {
    absence: absence && { ...absence, message: i18n.t(absence.message) },
    retry: absence === ABSENCES.error ? retry : undefined,
  };
}
