import type { ReactElement, ReactNode } from 'react';
import { CornerTag, PhotoLayer, Unveiled, type PhotoLayerProps } from './PhotoLayer';
import { UploadMark } from './UploadMark';
import type { PointHandlers } from './useFrameGestures';
import { ZoomFrame, type FrameProps } from './ZoomFrame';

export interface ZoomablePhotoProps extends FrameProps, PointHandlers, PhotoLayerProps {
  /** A dark pill in the top left corner. */
  tag?: string;
  /** Drawn on top, and not zoomed. */
  children?: ReactNode;
}

/** A whole photo on a neutral ground, with pinch, pan, double tap, wheel and keys. */
export function ZoomablePhoto(props: ZoomablePhotoProps): ReactElement {
  const { photo, pose, tracings, tag, children, ...frame } = props;
  return (
    <ZoomFrame {...frame} pixels={pose?.base ?? photo}>
      <Unveiled photos={[photo]}>
        <PhotoLayer {...{ photo, pose, tracings }} label={frame.label} />
        {children}
      </Unveiled>
      {tag ? <CornerTag label={tag} /> : null}
      <UploadMark photo={photo} />
    </ZoomFrame>
  );
}
