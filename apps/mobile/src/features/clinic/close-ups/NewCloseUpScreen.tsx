import {
  ANGLES,
  earlierClinicVisits,
  firstCloseUpOf,
  formatDate,
  shotsOf,
  siteFinder,
  suggestSiteLabel,
  type GlobalPhoto,
  type Point,
  type Site,
  type Write,
} from '@dermomap/core';
import { useLocalSearchParams } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { goBack, useLeaveGuard } from '@/components/ui';
import { routes } from '@/constants';
import { AngleGate, type AtAngle } from '@/features/clinic/capture/AngleGate';
import { DarkRoom } from '@/components/camera/DarkRoom';
import { OtherDayNotice } from '@/features/clinic/capture/OtherDayNotice';
import { PhotoReview } from '@/components/camera/PhotoReview';
import { Shooting } from '@/features/clinic/capture/Shooting';
import { useQueuePhoto } from '@/features/clinic/capture/useQueuePhoto';
import { useShot } from '@/features/clinic/capture/useShot';
import { DeadEnd } from '@/features/clinic/gates/DeadEnd';
import { patientLine } from '@/components/patient/patientLine';
import type { PreparedPhoto } from '@/services/import';
import { newId } from '@/state';
import { DetailFields, useDetailsForm, type Details } from './DetailFields';
import { useLastDevice } from './useLastDevice';

interface NewCloseUpProps extends AtAngle {
  point: Point;
  globalPhoto: GlobalPhoto;
  /** Undefined for a new site. */
  site: Site | undefined;
  /** As the link names it: a retake replaces the close-up of its own site, even one that has been merged since. */
  siteId: string | undefined;
}

function NewCloseUp({
  chart,
  encounter,
  angle,
  point,
  globalPhoto,
  site,
  siteId,
}: NewCloseUpProps): ReactElement {
  const shot = useShot();
  const queuePhoto = useQueuePhoto();
  const release = useLeaveGuard(shot.photo !== undefined);
  const [lastDevice, rememberDevice] = useLastDevice();
  const [label] = useState(() => site?.label ?? suggestSiteLabel(chart.sites, angle, point));
  const form = useDetailsForm({ label, ...lastDevice });
  const ghost = site && firstCloseUpOf(earlierClinicVisits(chart, encounter.id), site.id);
  const map = routes.map(chart.patient.id, encounter.id, angle);

  const save = async (photo: PreparedPhoto, { label, ...device }: Details): Promise<void> => {
    const site_id = (site && siteId) ?? newId();
    const newSite: Write = {
      kind: 'site.create',
      id: site_id,
      body: { patient_id: chart.patient.id, label, angle_code: angle },
    };
    const pin = { encounter_id: encounter.id, site_id, global_photo_id: globalPhoto.id, ...point };
    await queuePhoto(photo, (id, file) => [
      ...(site ? [] : [newSite]),
      { kind: 'close_up.create', id, body: { ...file, ...pin, ...device } },
    ]);
    rememberDevice(device);
    release();
    goBack(map);
  };

  return (
    <DarkRoom
      title={site?.label ?? `New ${ANGLES[angle].label.toLowerCase()} site`}
      subtitle={patientLine(chart.patient)}
      back={map}
    >
      <Shooting
        shot={shot}
        subject="close-up"
        hint={
          ghost
            ? 'Line the hairs up with the ghost.'
            : "Take the close-up, or import the dermatoscope's file."
        }
        outline={ghost && { photo: ghost.photo, label: `Ghost · ${formatDate(ghost.date)}` }}
        review={
          shot.photo && (
            <PhotoReview
              photo={shot.photo}
              onRetake={shot.clear}
              onAccept={(photo) => form.handleSubmit((details) => save(photo, details))()}
            >
              <OtherDayNotice photo={shot.photo} date={encounter.date} />
              <DetailFields form={form} withLabel={!site} lastPower={ghost?.photo.magnification} />
            </PhotoReview>
          )
        }
      />
    </DarkRoom>
  );
}

/** Takes `angle`, the pin's `x` and `y`, and a `site` when it is not a new one. */
export function NewCloseUpScreen(): ReactElement {
  const params = useLocalSearchParams<{ x?: string; y?: string; site?: string }>();
  const point = { x: Number(params.x), y: Number(params.y) };
  return (
    <AngleGate draftOnly>
      {(place) => {
        const { chart, encounter, angle } = place;
        const [globalPhoto] = shotsOf(chart, encounter.id, angle);
        const site = params.site ? siteFinder(chart.sites)(params.site) : undefined;
        if (globalPhoto && [point.x, point.y].every((fraction) => fraction >= 0 && fraction <= 1)) {
          return <NewCloseUp {...place} {...{ point, globalPhoto, site }} siteId={params.site} />;
        }
        return (
          <DeadEnd
            icon="location-outline"
            title="Place a pin first"
            message="A close-up is pinned to a global photo. Open one, then press and hold the spot."
            back={routes.map(chart.patient.id, encounter.id, angle)}
          />
        );
      }}
    </AngleGate>
  );
}
