import {
  dayOfPhoto,
  formatDate,
  i18n,
  isolated,
  scoresInOrder,
  viewPhotosOf,
  viewName,
  type CompanionRecord,
  type Visit,
} from '@dermomap/core';
import { useState, type ReactElement } from 'react';
import { Card, Choice, DocumentationNote, Inline, Section, Text } from '@/components/ui';
import { PhotoDialog, PinnedPhoto, useZoom, ZoomButtons } from '@/components/photo';
import { ScoreCard } from './ScoreCard';
import { useFrameHeight } from './useFrameHeight';
import { ViewGrid } from './ViewGrid';
import { longDate, looseLine, shortViewName, sourceName } from './words';

export interface VisitProps {
  record: CompanionRecord;
  visit: Visit;
}

/** All that a patient sees of one visit. The clinic's preview is this same component. */
export function VisitContent({ record, visit, whose }: VisitProps & { whose?: string }): ReactElement {
  const [photoId, setPhotoId] = useState<string>();
  const [closeUpId, setCloseUpId] = useState<string>();
  const zoom = useZoom();
  const photos = viewPhotosOf(visit);
  const photo =
    photos.find(({ id }) => id === photoId) ??
    photos.find(({ id }) => visit.close_ups.some((closeUp) => closeUp.global_photo_id === id)) ??
    photos[0];
  const height = useFrameHeight(photo);
  const pins = visit.close_ups
    .filter((closeUp) => closeUp.global_photo_id === photo?.id)
    .map((closeUp) => ({ ...closeUp, label: closeUp.site_label }));
  const closeUp = visit.close_ups.find(({ id }) => id === closeUpId);
  const subtitle = looseLine([whose, sourceName(visit.source), longDate(visit.date)]);
  const day = photo && dayOfPhoto(visit, photo);

  return (
    <>
      {visit.release_message !== '' && (
        <Card overline={i18n.t('From your clinic')}>
          <Text>{visit.release_message}</Text>
        </Card>
      )}
      {photo && (
        <>
          <Choice
            label={i18n.t('View')}
            hideLabel
            options={photos.map((each) => ({ value: each.id, label: shortViewName(each) }))}
            value={photo.id}
            onChange={(id) => {
              zoom.reset();
              setPhotoId(id);
            }}
          />
          <PinnedPhoto
            photo={photo}
            label={viewName(photo)}
            tag={looseLine([viewName(photo), day && day !== visit.date && formatDate(day)])}
            zoom={zoom}
            pins={pins}
            onPinPress={({ id }) => setCloseUpId(id)}
            style={{ height }}
          />
          <Inline justify="space-between" gap="xs" wrap>
            <Text variant="caption">
              {pins.length > 0 ? i18n.t('Tap a pin for its close-up.') : i18n.t('Zoom in to look closer.')}
            </Text>
            <ZoomButtons zoom={zoom} />
          </Inline>
        </>
      )}
      {visit.close_ups.length > 0 && (
        <Section
          title={i18n.t('Close-ups')}
          description={i18n.t('Magnified photos of single points on your scalp.')}
        >
          <ViewGrid photos={visit.close_ups} set={visit} whose={whose} />
        </Section>
      )}
      {visit.scores.length > 0 && (
        <Section title={i18n.t('Scores')}>
          {scoresInOrder(record, visit).map(({ score }) => (
            <ScoreCard key={score.id} record={record} score={score} />
          ))}
        </Section>
      )}
      {photos.length + visit.close_ups.length + visit.scores.length === 0 && (
        <Text color="secondary" align="center">
          {i18n.t('This visit has no photos or scores.')}
        </Text>
      )}
      {visit.signed_by_name && (
        <Text variant="caption" align="center">
          {i18n.t('Signed by {name}', { name: isolated(visit.signed_by_name) })}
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
