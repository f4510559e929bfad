import { ANGLES, type AngleCode, type TrendPoint } from '@dermomap/core';
import type { ReactElement } from 'react';
import { Button, Text } from '@/components/ui';
import { baselinePhotoFor, candidateName } from './candidates';
import type { Candidate } from './entry';
import { PhotoStage } from './PhotoStage';
import { toggled, type SupportProps } from './PhotoStrip';

interface JudgedPhotoProps extends SupportProps {
  photo: Candidate | undefined;
  /** The view to offer for capture while there is no photo. */
  angle: AngleCode;
  baselinePoint: TrendPoint | undefined;
  height: number | undefined;
  onCapture: ((angle: AngleCode) => void) | undefined;
}

/** The stage for one of the encounter's photos, or for a view that it lacks. */
export function JudgedPhoto({
  photo,
  angle,
  baselinePoint,
  height,
  onCapture,
  ...props
}: JudgedPhotoProps): ReactElement {
  const { support, setSupport } = props;
  const name = photo ? candidateName(photo) : ANGLES[angle].label;
  const earlier = baselinePhotoFor(
    photo ?? { angle_code: angle, site_id: null, site_label: null },
    baselinePoint,
  );
  return (
    <PhotoStage
      key={photo?.id ?? angle}
      {...{ name, photo, height }}
      baseline={earlier && baselinePoint && { photo: earlier, date: baselinePoint.visit.date }}
      supports={!!photo && !!support[photo.id]}
      onSupport={photo && setSupport && (() => setSupport(photo.id, toggled(props, photo)))}
      missing={
        <>
          <Text color="secondary" align="center">
            No {name.toLowerCase()} photo in this encounter
          </Text>
          {onCapture && (
            <Button
              compact
              variant="secondary"
              label={`Capture ${name.toLowerCase()}`}
              onPress={() => onCapture(angle)}
            />
          )}
        </>
      }
    />
  );
}
