import type { ReactNode } from 'react';
import type { Bytes } from '../import';

export type Facing = 'back' | 'front';
export type CameraStatus = 'starting' | 'live' | 'denied' | 'unavailable';

export interface Camera {
  status: CameraStatus;
  /** Fills its parent, which should have the shape `aspect` so that it shows all that a photo will. */
  preview: ReactNode;
  /** Width over height. */
  aspect: number;
  /** True of the preview only. A photo is never mirrored. */
  mirrored: boolean;
  /** A JPEG. No plain copy of it stays on the device. */
  take: () => Promise<Bytes>;
  /** Asks for permission again, and starts again. */
  retry: () => void;
}
