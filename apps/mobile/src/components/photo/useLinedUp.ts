import { alignmentBetween, carryPoint } from '@dermomap/core';
import type { AlignedPair, Alignment, Photo, Point } from '@dermomap/core';
import { useMemo, useState } from 'react';

/** How to show a photo so that it lies as another does. */
export interface Pose {
  base: Photo;
  /** From the photo to its base. */
  alignment: Alignment;
}

/** Where a point of a photo is shown, in fractions of its base. */
export const placeOn = (pose: Pose | undefined, point: Point): Point =>
  pose ? carryPoint(pose.alignment, point) : point;

export interface LinedUp {
  /** Nothing for the first photo, for one that is not lined up with it, and while they show as taken. */
  poseOf: (photo: Photo | undefined) => Pose | undefined;
  /** How many of the photos can be lined up with the first, and how many cannot. */
  found: number;
  missing: number;
  asTaken: boolean;
  setAsTaken: (asTaken: boolean) => void;
}

/** Lines photos up with the first of them, until the user asks to see them as taken. */
export function useLinedUp(pairs: readonly AlignedPair[], photos: readonly (Photo | undefined)[]): LinedUp {
  const [asTaken, setAsTaken] = useState(false);
  const [base, ...rest] = photos.filter((photo) => photo !== undefined);
  const ids = rest.flatMap(({ id }) => (id === base?.id ? [] : id)).join(' ');
  return useMemo(() => {
    const others = ids.split(' ').filter(Boolean);
    const poses = new Map<string | undefined, Pose>();
    for (const id of others) {
      const alignment = base && alignmentBetween(pairs, id, base.id);
      if (alignment) poses.set(id, { base, alignment });
    }
    const poseOf: LinedUp['poseOf'] = (photo) => (asTaken ? undefined : poses.get(photo?.id));
    return { poseOf, found: poses.size, missing: others.length - poses.size, asTaken, setAsTaken };
  }, [pairs, base, ids, asTaken]);
}
