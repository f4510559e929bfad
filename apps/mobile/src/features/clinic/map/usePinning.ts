import {
  angleMapOf,
  isCaptured,
  slotKey,
  type Slot,
  sitesNear,
  whyAngleIsFull,
  type AngleMap,
  type GlobalPhoto,
  type Pin,
  type Point,
} from '@dermomap/core';
import { router } from 'expo-router';
import { useMemo, useState } from 'react';
import { messageOf } from '@/components/ui';
import { routes } from '@/constants';
import { useDraggedPins } from '@/features/clinic/capture/draggedPins';
import type { OpenEncounter } from '@/features/clinic/gates/EncounterGate';
import { useWrite } from '@/state';

/** A cross-hair that waits to be confirmed: for a new pin, or for the pin `pinId`. */
export interface Placing extends Point {
  pinId?: string;
}

export interface Pinning extends Omit<AngleMap, 'pins'> {
  /** Hollow ones are where they were dragged to. */
  pins: (Pin & { mark: string })[];
  placing: Placing | undefined;
  /** The sites still to be offered as the same site, nearest first. */
  offered: Pin[];
  problem: string | undefined;
  setPlacing: (placing: Placing | undefined) => void;
  /** True once the cross-hair has been dealt with. */
  confirmPlacing: () => Promise<boolean>;
  /** Pins every unplaced close-up to the current photo, where it is shown. */
  keepPlaces: () => void;
  drop: (point: Point) => void;
  answer: (same: boolean) => void;
  dismiss: () => void;
  drag: (pinId: string, point: Point) => void;
  open: (pin: Pin) => void;
}

const rounded = ({ x, y }: Point): Point => ({ x: Number(x.toFixed(5)), y: Number(y.toFixed(5)) });

/** All that can be done with an angle's pins. With `moveId`, it starts by moving that close-up's pin. */
export function usePinning(
  { chart, encounter, editable }: OpenEncounter,
  slot: Slot,
  photo: GlobalPhoto | undefined,
  moveId?: string,
): Pinning {
  const { submit } = useWrite();
  const angle = slotKey(slot);
  const map = useMemo(() => angleMapOf(chart, encounter.id, angle), [chart, encounter.id, angle]);
  const dragged = useDraggedPins();
  const [placing, setPlacing] = useState<Placing | undefined>(() => {
    const pin = map.pins.find(({ id }) => id === moveId);
    return pin && photo && { pinId: pin.id, x: pin.x, y: pin.y };
  });
  const [question, setQuestion] = useState<{ point: Point; sites: Pin[] }>();
  const [problem, setProblem] = useState<string>();
  const pins = map.pins.map((pin, index) => ({
    ...dragged.placed(photo?.id, pin),
    mark: String(index + 1),
  }));

  const capture = (point: Point, site?: string): void =>
    router.push(routes.newCloseUp(chart.patient.id, encounter.id, { angle, site, ...rounded(point) }));

  const offer = (point: Point, sites: Pin[]): void => {
    setQuestion(sites.length > 0 ? { point, sites } : undefined);
    const full =
      sites.length === 0 && slot.angle_code ? whyAngleIsFull(chart.sites, slot.angle_code) : undefined;
    setProblem(full);
    if (sites.length === 0 && !full) capture(point);
  };
  const drop = (point: Point): void => offer(point, sitesNear(chart, pins, point));

  const place = async (moved: Pin[]): Promise<boolean> => {
    try {
      await submit(
        moved.map((pin) => ({
          kind: 'close_up.update' as const,
          id: pin.id,
          body: { global_photo_id: photo?.id, ...rounded(pin) },
        })),
      );
      setProblem(undefined);
      return true;
    } catch (error) {
      setProblem(messageOf(error));
      return false;
    }
  };

  return {
    ...map,
    pins,
    placing: editable ? placing : undefined,
    offered: (editable && question?.sites) || [],
    problem,
    setPlacing,
    drop,
    async confirmPlacing() {
      if (!placing) return false;
      const pin = pins.find(({ id }) => id === placing.pinId);
      if (!pin) drop(placing);
      else if (!(await place([{ ...pin, x: placing.x, y: placing.y }]))) return false;
      setPlacing(undefined);
      return true;
    },
    keepPlaces: () => void place(pins.filter((pin) => pin.state === 'unplaced')),
    answer(same) {
      if (!question) return;
      if (!same) return offer(question.point, question.sites.slice(1));
      setQuestion(undefined);
      capture(question.point, question.sites[0]?.site_id);
    },
    dismiss: () => setQuestion(undefined),
    drag(pinId, point) {
      const pin = pins.find(({ id }) => id === pinId);
      if (pin && !isCaptured(pin)) dragged.drag(photo?.id, pin, point);
      else setPlacing({ ...point, pinId: pin?.id });
    },
    open(pin) {
      if (!isCaptured(pin)) capture(pin, pin.site_id);
      else router.push(routes.closeUp(chart.patient.id, encounter.id, pin.id));
    },
  };
}
