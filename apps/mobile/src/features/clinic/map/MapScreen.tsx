import { ANGLES, countOf, formatDate, idsInError, shotsOf, unbroken } from '@dermomap/core';
import { router, useLocalSearchParams } from 'expo-router';
import { memo, useState, type ReactElement } from 'react';
import { Badge, Button, EmptyState, goBack, IconButton, Inline, Notice, Stack, Text } from '@/components/ui';
import { routes } from '@/constants';
import { AngleGate, type AtAngle } from '@/features/clinic/capture/AngleGate';
import { patientLine } from '@/components/patient/patientLine';
import { PhotoAndPanel, useZoom, ZoomButtons } from '@/components/photo';
import { MapPhoto } from './MapPhoto';
import { PhotoMenu } from './PhotoMenu';
import { PinList } from './PinList';
import { SameSiteDialog } from './SameSiteDialog';
import { usePinning } from './usePinning';

/** Memoised: every navigation renders the route again, and 40 rows would hold up the close-up that opens. */
const AngleMapView = memo(function AngleMapView({ move, ...place }: AtAngle & { move: string | undefined }) {
  const { chart, encounter, angle, editable } = place;
  const zoom = useZoom();
  const [menuOpen, setMenuOpen] = useState(false);
  const [photo] = shotsOf(chart, encounter.id, angle);
  const pinning = usePinning(place, photo, move);
  const { pins, placing, offered, due, recaptured } = pinning;

  const patientId = chart.patient.id;
  const { label } = ANGLES[angle];
  const inError = idsInError(chart);
  const failed = photo?.upload_state === 'failed';
  const pinnable = editable && photo?.width != null && !failed;
  const unplaced = pins.filter((pin) => pin.state === 'unplaced').length;
  const takePhoto = (): void => router.push(routes.capture(patientId, encounter.id, angle));
  const endPlacing = (): void =>
    move ? goBack(routes.closeUp(patientId, encounter.id, move)) : pinning.setPlacing(undefined);

  const placingControls = placing && (
    <Stack gap="sm">
      <Text variant="caption" align="center">
        Tap the spot, drag the cross-hair, or move it with the arrow keys.
      </Text>
      <Inline gap="sm">
        <Button variant="secondary" label="Cancel" onPress={endPlacing} style={{ flex: 1 }} />
        <Button
          label="Pin here"
          onPress={async () => {
            if (await pinning.confirmPlacing()) endPlacing();
          }}
          style={{ flex: 1 }}
        />
      </Inline>
    </Stack>
  );

  return (
    <PhotoAndPanel
      title={`${label} · ${unbroken(formatDate(encounter.date))}`}
      subtitle={patientLine(chart.patient)}
      back={routes.encounter(patientId, encounter.id)}
      action={
        photo && (
          <IconButton icon="ellipsis-horizontal" label="Photo options" onPress={() => setMenuOpen(true)} />
        )
      }
      footer={placingControls}
      photo={
        photo ? (
          <>
            <MapPhoto photo={photo} date={encounter.date} pinning={pinning} zoom={zoom} pinnable={pinnable} />
            <Inline justify="space-between" wrap gap="xs">
              <ZoomButtons zoom={zoom} />
              {pinnable && !placing && (
                <Button
                  compact
                  variant="secondary"
                  icon="add"
                  label="Add pin"
                  onPress={() => pinning.setPlacing(zoom.middle())}
                />
              )}
              {encounter.state === 'signed' && (
                <Badge tone="secondary" icon="lock-closed" label="Signed · read-only" />
              )}
            </Inline>
          </>
        ) : (
          <EmptyState
            icon="camera-outline"
            title={`No ${label.toLowerCase()} photo`}
            message={
              editable ? 'Take one to pin close-ups on it.' : 'This encounter has no photo from this angle.'
            }
            action={editable ? { label: 'Take photo', icon: 'camera', onPress: takePhoto } : undefined}
          />
        )
      }
    >
      {pinning.problem && <Notice tone="error" message={pinning.problem} />}
      {failed && (
        <Notice
          tone="error"
          title="The server refused this photo's file"
          message="It takes no pins and supports no score."
        >
          {editable && <Button compact variant="secondary" label="Retake" onPress={takePhoto} />}
        </Notice>
      )}
      {(inError.has(encounter.id) || (photo && inError.has(photo.id))) && (
        <Notice
          tone="waiting"
          title="Entered in error"
          message="An addendum took this photo out of the record."
        />
      )}
      {editable && photo?.width === null && !failed && (
        <Notice tone="waiting" message="Pins can be placed once this photo has uploaded." />
      )}
      {pinnable && unplaced > 0 && !placing && (
        <Notice
          tone="waiting"
          title={`${countOf(unplaced, 'pin')} to place`}
          message="Dashed pins were set on an earlier shot. Drag each to its spot on this one."
        >
          <Button
            compact
            variant="secondary"
            label="They are in the right place"
            onPress={pinning.keepPlaces}
          />
        </Notice>
      )}
      {pins.length > 0 && (
        <Inline justify="space-between" wrap gap="sm">
          <Text variant="heading" level={2}>
            Sites
          </Text>
          <Text variant="caption" tabular>
            {due + recaptured > 0
              ? `${recaptured} recaptured · ${due} due`
              : countOf(pins.length, 'close-up')}
          </Text>
        </Inline>
      )}
      {pinnable && (
        <Text variant="caption">
          Press and hold the photo to pin a close-up.
          {due > 0 && ' Drag a hollow pin onto its spot, then tap it to recapture.'}
        </Text>
      )}
      {photo && !editable && pins.length + pinning.setAside.length === 0 && (
        <Text variant="caption">No close-ups were pinned to this photo.</Text>
      )}
      <PinList
        chart={chart}
        pins={pinnable ? pins : pins.filter((pin) => pin.state !== 'hollow')}
        setAside={pinning.setAside}
        onPin={pinning.open}
        onCloseUp={(id) => router.push(routes.closeUp(patientId, encounter.id, id))}
      />
      {offered[0] && (
        <SameSiteDialog
          site={offered[0]}
          pin={pins.find((pin) => pin.site_id === offered[0]?.site_id)}
          more={offered.length > 1}
          onAnswer={pinning.answer}
          onClose={pinning.dismiss}
        />
      )}
      {photo && menuOpen && <PhotoMenu {...place} photo={photo} onClose={() => setMenuOpen(false)} />}
    </PhotoAndPanel>
  );
});

export function MapScreen(): ReactElement {
  const { move } = useLocalSearchParams<{ move?: string }>();
  return <AngleGate>{(place) => <AngleMapView key={place.angle} {...place} move={move} />}</AngleGate>;
}
