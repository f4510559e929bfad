import type { Photo } from '@dermomap/core';
import type { ReactElement, ReactNode } from 'react';
import { CornerTag, PhotoLayer, Unveiled } from './PhotoLayer';
import { UploadMark } from './UploadMark';
import type { PointHandlers } from './useFrameGestures';
import { ZoomFrame, type FrameProps } from './ZoomFrame';

export interface ZoomablePhotoProps extends FrameProps, PointHandlers {
  photo: Photo;
  /** What it shows, such as "Vertex, 6 Jan 2027". */
  label: string;
  /** A dark pill in the top left corner. */
  tag?: string;
  /** Drawn on top, and not zoomed. */
  children?: ReactNode;
}

/** A whole photo on a neutral ground, with pinch, pan, double tap, wheel and keys. */
export function ZoomablePhoto({ photo, tag, children, ...frame }: ZoomablePhotoProps): ReactElement {
  return (
    <ZoomFrame {...frame} pixels={photo}>
      <Unveiled photos={[photo]}>
        <PhotoLayer photo={photo} label={frame.label} />
        {children}
      </Unveiled>
      {tag ? <CornerTag label={tag} /> : null}
      <UploadMark photo={photo} />
    </ZoomFrame>
  );
}
