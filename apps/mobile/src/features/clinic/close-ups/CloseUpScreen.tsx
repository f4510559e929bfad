import {
  ANGLES,
  formatInstant,
  idsInError,
  labelOf,
  restingOn,
  siteFinder,
  sortedBy,
  takenLine,
  type CloseUp,
  type Site,
} from '@dermomap/core';
import { router, useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import {
  Badge,
  Card,
  Inline,
  Notice,
  Row,
  RowGroup,
  Section,
  Stack,
  Text,
  useFontScale,
  useWide,
} from '@/components/ui';
import { routes } from '@/constants';
import { useRestingWords } from '@/features/clinic/capture/resting';
import { DeadEnd } from '@/features/clinic/gates/DeadEnd';
import { EncounterGate, type OpenEncounter } from '@/features/clinic/gates/EncounterGate';
import { patientLine } from '@/components/patient/patientLine';
import { Photo, PhotoAndPanel, useZoom, ZoomablePhoto, ZoomButtons } from '@/components/photo';
import { SavePhotoButton } from '@/features/clinic/exports/ExportButton';
import { CloseUpActions } from './CloseUpActions';
import { DensityCard } from '@/features/clinic/density/DensityCard';

function Fact({ name, value }: { name: string; value: string }): ReactElement {
  return (
    <Stack gap={0} style={{ flexGrow: 1, flexBasis: 110 * useFontScale() }}>
      <Text variant="caption">{name}</Text>
      <Text>{value}</Text>
    </Stack>
  );
}

function CloseUpDetail(props: OpenEncounter & { closeUp: CloseUp; site: Site }): ReactElement {
  const { chart, encounter, editable, closeUp, site } = props;
  const zoom = useZoom();
  const wide = useWide();
  const { scoreName } = useRestingWords(chart);
  const label = labelOf(chart, closeUp);
  const inError = idsInError(chart);
  const { scores } = restingOn(chart, [closeUp.id]);
  const siteOf = siteFinder(chart.sites);
  const otherShots = chart.close_ups.filter(
    (row) => row.encounter_id === encounter.id && row.id !== closeUp.id && siteOf(row.site_id) === site,
  );

  return (
    <PhotoAndPanel
      title={label}
      subtitle={patientLine(chart.patient)}
      back={routes.map(chart.patient.id, encounter.id, site.angle_code)}
      photo={
        <>
          <ZoomablePhoto
            testID="close-up"
            photo={closeUp}
            label={`Close-up of ${label}`}
            zoom={zoom}
            fill={wide}
          />
          <Inline justify="space-between" wrap gap="xs">
            <ZoomButtons zoom={zoom} />
            {!editable && <Badge tone="secondary" icon="lock-closed" label="Signed · read-only" />}
          </Inline>
        </>
      }
    >
      {closeUp.upload_state === 'failed' && (
        <Notice
          tone="error"
          title="The server refused this file"
          message="It supports no score. Take the close-up again."
        />
      )}
      {(inError.has(closeUp.id) || inError.has(encounter.id)) && (
        <Notice
          tone="waiting"
          title="Entered in error"
          message="An addendum took this close-up out of the record."
        />
      )}
      {closeUp.superseded && (
        <Notice title="Earlier shot" message="A later close-up of this site took its place." />
      )}
      <Card>
        <Inline align="flex-start" wrap>
          <Fact
            name={closeUp.undated ? 'Added; the file has no date' : 'Captured'}
            value={formatInstant(closeUp.captured_at)}
          />
          <Fact name="Angle" value={ANGLES[site.angle_code].label} />
          <Fact
            name="Magnification"
            value={closeUp.magnification ? `${closeUp.magnification}×` : 'Not noted'}
          />
          <Fact name="Device note" value={closeUp.device_note || 'Not noted'} />
          {scores.length > 0 && <Fact name="Scores resting on it" value={scores.map(scoreName).join(', ')} />}
        </Inline>
      </Card>
      <DensityCard chart={chart} closeUpId={closeUp.id} editable={editable && !closeUp.superseded} />
      <CloseUpActions {...props} />
      <SavePhotoButton photo={closeUp} />
      {otherShots.length > 0 && (
        <Section title="Other shots">
          <RowGroup>
            {sortedBy(otherShots, ({ seq }) => -seq).map((shot) => (
              <Row
                key={shot.id}
                title={shot.superseded ? 'Earlier shot' : 'Current shot'}
                subtitle={takenLine(shot)}
                leading={<Photo photo={shot} side={48} fit="cover" />}
                onPress={() => router.replace(routes.closeUp(chart.patient.id, encounter.id, shot.id))}
              />
            ))}
          </RowGroup>
        </Section>
      )}
    </PhotoAndPanel>
  );
}

export function CloseUpScreen(): ReactElement {
  const { closeUpId } = useLocalSearchParams<{ closeUpId: string }>();
  return (
    <EncounterGate>
      {(place) => {
        const { chart, encounter } = place;
        const closeUp = chart.close_ups.find(
          (row) => row.id === closeUpId && row.encounter_id === encounter.id,
        );
        const site = closeUp && siteFinder(chart.sites)(closeUp.site_id);
        if (closeUp && site)
          return <CloseUpDetail key={closeUp.id} {...place} closeUp={closeUp} site={site} />;
        return (
          <DeadEnd
            title="Close-up not found"
            message="It may have been deleted or refiled."
            back={routes.encounter(chart.patient.id, encounter.id)}
          />
        );
      }}
    </EncounterGate>
  );
}
