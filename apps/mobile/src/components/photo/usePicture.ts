import type { MediaSize, Photo } from '@dermomap/core';
import type { IconName } from '@/components/ui';
import { usePhotoUri, type PhotoStatus } from '@/state';

interface Absence {
  icon: IconName;
  message: string;
}

const ABSENCES: Partial<Record<PhotoStatus, Absence>> = {
  after_upload: { icon: 'cloud-upload-outline', message: 'Preview after upload' },
  not_uploaded: { icon: 'time-outline', message: 'Not uploaded yet' },
  offline: { icon: 'cloud-offline-outline', message: 'Shows when online' },
  error: { icon: 'alert-circle-outline', message: 'Photo did not load' },
};
const REFUSED: Absence = { icon: 'alert-circle-outline', message: 'File was refused' };

/** A photo's address, or why there is none. With neither, it is loading. */
export function usePicture(
  photo: Photo,
  size: MediaSize,
): { uri?: string; absence?: Absence; retry?: () => void } {
  const { uri, status, retry } = usePhotoUri(photo, size);
  if (uri || status === 'loading') return { uri };
  if (photo.upload_state === 'failed') return { absence: REFUSED };
  return { absence: ABSENCES[status], retry: status === 'error' ? retry : undefined };
}
