import { factLine, formatDate, isActiveSite, type AngleCode, type Chart } from '@dermomap/core';
import { useRef, useState, type ReactElement } from 'react';
import { LocalPhoto } from '@/components/camera/LocalPhoto';
import { Button, Card, Chip, Inline, Notice, Text, useWide } from '@/components/ui';
import type { OldPhoto, Place } from './oldPhotos';
import { ANGLE_OPTIONS, DayDialog, LabelDialog, SiteDialog } from './PlaceDialogs';
import type { OldPhotos } from './useOldPhotos';

const DOUBLE_TAP_MS = 400;

interface OldPhotoCardProps {
  chart: Chart;
  photo: OldPhoto;
  waiting: OldPhotos;
  /** The photo has its day and its place, so the next can be shown. */
  onSettled(): void;
}

/** One photo, large, and all that it can be filed as. */
export function OldPhotoCard({ chart, photo, waiting, onSettled }: OldPhotoCardProps): ReactElement {
  const { photos, change, leaveOut } = waiting;
  const wide = useWide();
  const [asking, setAsking] = useState<'site' | 'label' | 'day'>();
  const lastTap = useRef<{ angle_code: AngleCode; at: number }>(undefined);
  const onClose = (): void => setAsking(undefined);
  const { slot, site } = photo.place ?? {};
  const sameDay = photos.filter(({ date }) => date === photo.date).map(({ id }) => id);
  const sites = [...chart.sites.filter(isActiveSite), ...photos.flatMap(({ place }) => place?.site ?? [])];
  const labels = [...chart.global_photos, ...photos.flatMap(({ place }) => place?.slot ?? [])];

  function assign(place: Place): void {
    change([photo.id], { place });
    setAsking(photo.date ? undefined : 'day');
    if (photo.date) onSettled();
  }

  // The next photo takes this one's place at once, so a double tap would give it the same angle.
  function assignAngle(angle_code: AngleCode, at: number): void {
    const double = lastTap.current?.angle_code === angle_code && at - lastTap.current.at < DOUBLE_TAP_MS;
    lastTap.current = { angle_code, at };
    if (!double) assign({ slot: { angle_code } });
  }

  return (
    <Card overline={`Photo ${photos.indexOf(photo) + 1} of ${photos.length}`}>
      <LocalPhoto key={photo.id} photo={photo} label={photo.name} style={{ height: wide ? 340 : 220 }} />
      <Text variant="caption">
        {factLine([photo.name, photo.date ? formatDate(photo.date) : 'No date in the file'])}
      </Text>
      {photo.problem && <Notice tone="error" message={photo.problem} />}
      <Inline wrap gap={6} role="radiogroup" aria-label="File it as">
        {ANGLE_OPTIONS.map(({ value, label }) => (
          <Chip
            role="radio"
            key={value}
            label={label}
            selected={slot?.angle_code === value}
            onPress={() => assignAngle(value, Date.now())}
          />
        ))}
        <Chip
          role="radio"
          label="Close-up…"
          selected={site !== undefined}
          onPress={() => setAsking('site')}
        />
        <Chip
          role="radio"
          label="Extra photo…"
          selected={slot?.angle_code === null}
          onPress={() => setAsking('label')}
        />
      </Inline>
      <Inline wrap gap="sm">
        <Button
          compact
          variant="secondary"
          icon="calendar-outline"
          label={photo.date ? 'Change date' : 'Give a date'}
          onPress={() => setAsking('day')}
        />
        <Button compact variant="quiet" label="Leave out" onPress={() => leaveOut(photo)} />
      </Inline>
      {asking === 'site' && (
        <SiteDialog
          sites={[
            ...new Map(sites.map(({ id, label, angle_code }) => [id, { id, label, angle_code }])).values(),
          ]}
          onDone={(chosen) => assign({ site: chosen })}
          onClose={onClose}
        />
      )}
      {asking === 'label' && (
        <LabelDialog
          used={labels.flatMap(({ label }) => label ?? [])}
          onDone={(label) => assign({ slot: { angle_code: null, label } })}
          onClose={onClose}
        />
      )}
      {asking === 'day' && (
        <DayDialog
          date={photo.date}
          born={chart.patient.birth_date}
          others={sameDay.length - 1}
          onClose={onClose}
          onDone={({ date, all }) => {
            change(all ? sameDay : [photo.id], { date });
            onClose();
            if (photo.place) onSettled();
          }}
        />
      )}
    </Card>
  );
}
