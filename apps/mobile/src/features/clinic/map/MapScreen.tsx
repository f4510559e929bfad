import {
  countOf,
  factLine,
  formatDate,
  isCaptured,
  keptIn,
  shotsOf,
  slotKey,
  slotName,
  slotOf,
  takesPins,
  type GlobalPhoto,
  type Slot,
} from '@dermomap/core';
import { router, useLocalSearchParams } from 'expo-router';
import { memo, useState, type ReactElement } from 'react';
import { Badge, Button, EmptyState, goBack, IconButton, Inline, Stack, Text } from '@/components/ui';
import { routes } from '@/constants';
import { DeadEnd } from '@/features/clinic/gates/DeadEnd';
import { EncounterGate, type OpenEncounter } from '@/features/clinic/gates/EncounterGate';
import { KeptList } from './KeptList';
import { MapNotices } from './MapNotices';
import { patientLine } from '@/components/patient/patientLine';
import { PhotoAndPanel, useZoom, ZoomButtons } from '@/components/photo';
import { MapPhoto } from './MapPhoto';
import { PhotoMenu } from './PhotoMenu';
import { PinList } from './PinList';
import { SameSiteDialog } from './SameSiteDialog';
import { usePinning } from './usePinning';

/** Memoised: every navigation renders the route again, and 40 rows would hold up the close-up that opens. */
const SlotMap = memo(function SlotMap({
  move,
  angle_code,
  label,
  ...open
}: OpenEncounter & Slot & { move: string | undefined }) {
  const { chart, encounter, editable } = open;
  const slot = { angle_code, label };
  const key = slotKey(slot);
  const zoom = useZoom();
  const [menuFor, setMenuFor] = useState<GlobalPhoto>();
  const [photo, ...earlier] = shotsOf(chart, encounter.id, key);
  const pinning = usePinning(open, slot, photo, move);
  const { pins, placing, offered, due, recaptured } = pinning;

  const patientId = chart.patient.id;
  const pinnable = editable && angle_code !== null && takesPins(photo);
  const listed = pinnable ? pins : pins.filter(isCaptured);
  const kept = keptIn(chart, encounter.id, []).filter(({ id }) => earlier.some((shot) => shot.id === id));
  const takePhoto = (): void => router.push(routes.capture(patientId, encounter.id, key));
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
      title={factLine([slotName(slot), formatDate(encounter.date)])}
      subtitle={patientLine(chart.patient)}
      back={routes.encounter(patientId, encounter.id)}
      action={
        photo && (
          <IconButton icon="ellipsis-horizontal" label="Photo options" onPress={() => setMenuFor(photo)} />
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
            title={`No ${slotName(slot).toLowerCase()} photo`}
            message={
              editable && angle_code
                ? 'Take one to pin close-ups on it.'
                : 'This encounter has no such photo.'
            }
            action={editable ? { label: 'Take photo', icon: 'camera', onPress: takePhoto } : undefined}
          />
        )
      }
    >
      <MapNotices {...open} photo={photo} pinning={pinning} onRetake={takePhoto} />
      {listed.length > 0 && (
        <Inline justify="space-between" wrap gap="sm">
          <Text variant="heading" level={2}>
            Sites
          </Text>
          <Text variant="caption" tabular>
            {due + recaptured > 0
              ? `${recaptured} recaptured · ${due} due`
              : countOf(pins.filter(isCaptured).length, 'close-up')}
          </Text>
        </Inline>
      )}
      {pinnable && (
        <Text variant="caption">
          Press and hold the photo to pin a close-up.
          {!pins.every(isCaptured) && ' Drag a hollow pin onto its spot, then tap it to recapture.'}
        </Text>
      )}
      {photo?.angle_code && !editable && pins.length + pinning.setAside.length === 0 && (
        <Text variant="caption">No close-ups were pinned to this photo.</Text>
      )}
      <PinList
        chart={chart}
        pins={listed}
        setAside={pinning.setAside}
        onPin={pinning.open}
        onCloseUp={(id) => router.push(routes.closeUp(patientId, encounter.id, id))}
      />
      {!angle_code && <Text variant="caption">An extra photo takes no pins.</Text>}
      <KeptList chart={chart} encounter={encounter} kept={kept} />
      {offered[0] && (
        <SameSiteDialog
          pin={offered[0]}
          more={offered.length > 1}
          onAnswer={pinning.answer}
          onClose={pinning.dismiss}
        />
      )}
      {menuFor && (
        <PhotoMenu
          {...open}
          photo={menuFor}
          onMoved={(to) => router.replace(routes.map(patientId, encounter.id, to))}
          onClose={() => setMenuFor(undefined)}
        />
      )}
    </PhotoAndPanel>
  );
});

function AtRouteSlot({
  slotKey: key,
  ...open
}: OpenEncounter & { slotKey: string; move: string | undefined }): ReactElement {
  // Kept, since a typed label is known only while a photo has it.
  const [slot] = useState(() => slotOf(key, open.chart.global_photos));
  if (slot) return <SlotMap {...open} {...slot} />;
  const back = routes.encounter(open.chart.patient.id, open.encounter.id);
  return <DeadEnd title="Angle not found" message="Choose one in the encounter." back={back} />;
}

export function MapScreen(): ReactElement {
  const { angle, move } = useLocalSearchParams<{ angle: string; move?: string }>();
  return (
    <EncounterGate>
      {(open) => <AtRouteSlot key={angle} {...open} slotKey={angle} move={move} />}
    </EncounterGate>
  );
}
