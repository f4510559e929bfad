import { ANGLES, type CompanionRecord, type Visit } from '@dermomap/core';
import { useState, type ReactElement } from 'react';
import { Card, Choice, DocumentationNote, Inline, Section, Text } from '@/components/ui';
import { PhotoDialog, PinnedPhoto, useZoom, ZoomButtons } from '@/components/photo';
import { ScoreCard } from './ScoreCard';
import { useFrameHeight } from './useFrameHeight';
import { ViewGrid } from './ViewGrid';
import { longDate, SHORT_VIEW_NAMES, SOURCE_NAMES } from './words';

export interface VisitProps {
  record: CompanionRecord;
  visit: Visit;
}

/** All that a patient sees of one visit. The clinic's preview is this same component. */
export function VisitContent({ record, visit }: VisitProps): ReactElement {
  const [photoId, setPhotoId] = useState<string>();
  const [closeUpId, setCloseUpId] = useState<string>();
  const zoom = useZoom();
  const photo =
    visit.photos.find(({ id }) => id === photoId) ??
    visit.photos.find(({ id }) => visit.close_ups.some((closeUp) => closeUp.global_photo_id === id)) ??
    visit.photos[0];
  const height = useFrameHeight(photo);
  const pins = visit.close_ups
    .filter((closeUp) => closeUp.global_photo_id === photo?.id)
    .map((closeUp) => ({ ...closeUp, label: closeUp.site_label }));
  const closeUp = visit.close_ups.find(({ id }) => id === closeUpId);
  const subtitle = `${SOURCE_NAMES[visit.source]}, ${longDate(visit.date)}`;

  return (
    <>
      {visit.release_message !== '' && (
        <Card overline="From your clinic">
          <Text>{visit.release_message}</Text>
        </Card>
      )}
      {photo && (
        <>
          <Choice
            label="View"
            hideLabel
            options={visit.photos.map(({ id, angle_code }) => ({
              value: id,
              label: SHORT_VIEW_NAMES[angle_code],
            }))}
            value={photo.id}
            onChange={(id) => {
              zoom.reset();
              setPhotoId(id);
            }}
          />
          <PinnedPhoto
            photo={photo}
            label={ANGLES[photo.angle_code].everyday}
            tag={ANGLES[photo.angle_code].everyday}
            zoom={zoom}
            pins={pins}
            onPinPress={({ id }) => setCloseUpId(id)}
            style={{ height }}
          />
          <Inline justify="space-between" gap="xs" wrap>
            <Text variant="caption">
              {pins.length > 0 ? 'Tap a pin for its close-up.' : 'Zoom in to look closer.'}
            </Text>
            <ZoomButtons zoom={zoom} />
          </Inline>
        </>
      )}
      {visit.close_ups.length > 0 && (
        <Section title="Close-ups" description="Magnified photos of single points on your scalp.">
          <ViewGrid photos={visit.close_ups} subtitle={subtitle} />
        </Section>
      )}
      {visit.scores.length > 0 && (
        <Section title="Scores">
          {visit.scores.map((score) => (
            <ScoreCard key={score.id} record={record} score={score} />
          ))}
        </Section>
      )}
      {visit.photos.length + visit.close_ups.length + visit.scores.length === 0 && (
        <Text color="secondary" align="center">
          This visit has no photos or scores.
        </Text>
      )}
      {visit.signed_by_name && (
        <Text variant="caption" align="center">
          Signed by {visit.signed_by_name}
        </Text>
      )}
      <DocumentationNote />
      {closeUp && (
        <PhotoDialog
          photo={closeUp}
          title={closeUp.site_label}
          subtitle={subtitle}
          onClose={() => setCloseUpId(undefined)}
        >
          <DocumentationNote />
        </PhotoDialog>
      )}
    </>
  );
}
