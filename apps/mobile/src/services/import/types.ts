import type { Pixels } from '@dermomap/core';

export type Bytes = Uint8Array<ArrayBuffer>;

export interface PickedFile {
  /** For messages only. It is never stored or sent. */
  name: string;
  bytes: Bytes;
  /** Set by the camera. A file's own time comes first. It is only shown, and orders nothing. */
  captured_at?: string;
}

export type ImportSource = 'library' | 'files';

export class LibraryDenied extends Error {
  constructor() {
    super(
      'Dermomap needs your permission to open the photo library. Allow it in Settings, or import from files.',
    );
    this.name = 'LibraryDenied';
  }
}

/** Degrees clockwise. */
export type Turn = 0 | 90 | 180 | 270;

/** The image is resized, then turned, then flipped. */
export interface Rendering {
  width: number;
  height: number;
  quality: number;
  turn?: Turn;
  flip?: boolean;
}

/** An upright image in memory, until it is closed. */
export interface Decoded {
  width: number;
  height: number;
  /** Encoded from the pixels alone, so it has none of the file's metadata. */
  toJpeg: (rendering: Rendering) => Promise<Bytes>;
  toPixels: (width: number, height: number) => Promise<Pixels>;
  close: () => void;
}
