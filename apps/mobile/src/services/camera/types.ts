import type { ReactNode } from 'react';
import type { Bytes } from '../import';

export type Facing = 'back' | 'front';
export type CameraSubject = 'head' | 'close-up' | 'extra';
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
  /** Where a browser has several cameras that the front and rear switch does not reach. */
  choice?: { cameras: { id: string; label: string }[]; id: string | undefined; choose: (id: string) => void };
  /** Asks for permission again, and starts again. */
  retry: () => void;
}
