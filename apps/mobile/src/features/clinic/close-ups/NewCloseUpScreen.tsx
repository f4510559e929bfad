import {
  angleCodeSchema,
  ANGLES,
  formatDate,
  isolated,
  lastCaptureOf,
  nextDuePin,
  shotsOf,
  siteFinder,
  suggestSiteLabel,
  whyLabelIsTaken,
  type AngleCode,
  type Pin,
  type Point,
} from '@dermomap/core';
import { router, useLocalSearchParams } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { DarkRoom } from '@/components/camera/DarkRoom';
import { PhotoReview } from '@/components/camera/PhotoReview';
import { patientLine } from '@/components/patient/patientLine';
import { goBack, useLeaveGuard } from '@/components/ui';
import { routes } from '@/constants';
import { CaptureGate, NoMorePhotos, type Capturing } from '@/features/clinic/capture/CaptureGate';
import { useDraggedPins } from '@/features/clinic/capture/draggedPins';
import { ReviewNotice } from '@/features/clinic/capture/ReviewNotice';
import { Shooting } from '@/features/clinic/capture/Shooting';
import { useInReview, type InReview } from '@/features/clinic/capture/useInReview';
import { useQueuePhoto } from '@/features/clinic/capture/useQueuePhoto';
import { useShot } from '@/features/clinic/capture/useShot';
import { DeadEnd } from '@/features/clinic/gates/DeadEnd';
import type { PreparedPhoto } from '@/services/import';
import { newId } from '@/state';
import { DetailFields, useDetailsForm, type Details } from './DetailFields';
import { SiteLocator } from './SiteLocator';
import { useLastDevice } from './useLastDevice';

/** Where a close-up is being taken. It stays with the photo, whatever then happens to the record. */
interface Spot extends Point {
  angle: AngleCode;
  global_photo_id: string;
  /** Undefined for a new site. A retake names its close-up's own site, even one that has been merged since. */
  site_id: string | undefined;
  label: string;
}

interface NewCloseUpProps extends Capturing {
  spot: Spot;
  inReview: InReview<Spot>;
  /** Lets the screen go without a question. */
  release: () => void;
}

function NewCloseUp({
  chart,
  encounterId,
  encounter,
  spot,
  inReview,
  release,
}: NewCloseUpProps): ReactElement {
  const { angle, global_photo_id, site_id, x, y } = spot;
  const photo = inReview.first?.photo;
  const shot = useShot((taken) => inReview.add({ photo: taken, place: spot }));
  const queuePhoto = useQueuePhoto(chart.patient.id);
  const { placed } = useDraggedPins();
  const [lastDevice, rememberDevice] = useLastDevice();
  const [label] = useState(spot.label);
  const form = useDetailsForm({ label, ...lastDevice });

  const site = site_id ? siteFinder(chart.sites)(site_id) : undefined;
  const ghost = site && lastCaptureOf(chart, encounterId, site.id);
  const globalPhoto = shotsOf(chart, encounterId, angle).find(({ id }) => id === global_photo_id);
  const due =
    globalPhoto && encounter?.state === 'draft' ? nextDuePin(chart, encounterId, angle, site?.id) : undefined;
  const map = routes.map(chart.patient.id, encounterId, angle);

  async function save(
    accepted: PreparedPhoto,
    { label: named, ...device }: Details,
    next?: Pin,
  ): Promise<void> {
    const new_site = { label: named, angle_code: angle };
    const taken = !site_id && named !== label && whyLabelIsTaken(chart.sites, { ...new_site, id: '' });
    if (taken) return form.setError('label', { message: taken });
    const pin = { encounter_id: encounterId, site_id: site_id ?? newId(), global_photo_id, x, y };
    await queuePhoto(accepted, (id, file) => ({
      kind: 'close_up.create',
      id,
      body: { ...file, ...pin, ...device, new_site: site ? undefined : new_site },
    }));
    rememberDevice(device);
    inReview.drop();
    if (next) {
      const at = placed(shotsOf(chart, encounterId, next.angle_code)[0]?.id, next);
      return router.setParams({ angle: at.angle_code, site: at.site_id, x: at.x, y: at.y });
    }
    release();
    goBack(map);
  }
  const accept = (next?: Pin) => (accepted: PreparedPhoto) =>
    form.handleSubmit((details) => save(accepted, details, next))();

  return (
    <DarkRoom
      title={site?.label ?? `New ${ANGLES[angle].label.toLowerCase()} site`}
      subtitle={patientLine(chart.patient)}
      back={map}
    >
      {photo ? (
        <PhotoReview
          photo={photo}
          onRetake={inReview.drop}
          onAccept={accept()}
          next={due && { label: `Save and next: ${isolated(due.label)}`, onAccept: accept(due) }}
        >
          <ReviewNotice photo={photo} encounter={encounter} photoLeft={!globalPhoto} />
          <DetailFields form={form} withLabel={!site} lastPower={ghost?.photo.magnification} />
        </PhotoReview>
      ) : (
        <Shooting
          shot={shot}
          subject="close-up"
          hint={
            ghost
              ? 'Line the hairs up with the ghost.'
              : "Take the close-up, or import the dermatoscope's file."
          }
          outline={ghost && { photo: ghost.photo, label: `Ghost · ${formatDate(ghost.date)}` }}
        >
          {site && globalPhoto && (
            <SiteLocator photo={globalPhoto} at={spot} label={`Where ${isolated(site.label)} is`} />
          )}
        </Shooting>
      )}
    </DarkRoom>
  );
}

function useSpotInRoute({ chart, encounterId }: Capturing): Spot | undefined {
  const params = useLocalSearchParams<{ angle?: string; x?: string; y?: string; site?: string }>();
  const { data: angle } = angleCodeSchema.safeParse(params.angle);
  const point = { x: Number(params.x), y: Number(params.y) };
  const [photo] = angle ? shotsOf(chart, encounterId, angle) : [];
  if (!angle || !photo || ![point.x, point.y].every((fraction) => fraction >= 0 && fraction <= 1))
    return undefined;
  const site = params.site ? siteFinder(chart.sites)(params.site) : undefined;
  const label = site?.label ?? suggestSiteLabel(chart.sites, angle, point);
  return { ...point, angle, global_photo_id: photo.id, site_id: site && params.site, label };
}

function AtSpot(capturing: Capturing): ReactElement {
  const { chart, encounterId, encounter } = capturing;
  const patient_id = chart.patient.id;
  const route = routes.newCloseUp(patient_id, encounterId);
  const inReview = useInReview<Spot>(`close-up ${encounterId}`, {
    title: 'Close-up in review',
    patient_id,
    route,
  });
  const release = useLeaveGuard(inReview.first !== undefined, inReview.drop);
  const inRoute = useSpotInRoute(capturing);
  const spot = inReview.first?.place ?? inRoute;
  const back = routes.encounter(patient_id, encounterId);

  if (!inReview.loaded)
    return <DarkRoom title="Close-up" subtitle={patientLine(chart.patient)} back={back} />;
  if (!inReview.first && encounter?.state !== 'draft') return <NoMorePhotos {...capturing} />;
  if (spot)
    return (
      <NewCloseUp
        key={`${spot.site_id} ${spot.x} ${spot.y}`}
        {...capturing}
        {...{ spot, inReview, release }}
      />
    );
  return (
    <DeadEnd
      icon="location-outline"
      title="Place a pin first"
      message="A close-up is pinned to a global photo. Open one, then press and hold the spot."
      back={back}
    />
  );
}

/** Takes `angle`, the pin's `x` and `y`, and a `site` when it is not a new one. */
export function NewCloseUpScreen(): ReactElement {
  return <CaptureGate>{(place) => <AtSpot key={place.encounterId} {...place} />}</CaptureGate>;
}
