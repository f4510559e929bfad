import type { Point } from '@dermomap/core';
import { ImpactFeedbackStyle, impactAsync } from 'expo-haptics';
import type { ReactElement } from 'react';
import { HeldMarker, PinMarker, type PinLook } from './PinMarker';
import { useSteady } from './useSteady';
import { ZoomablePhoto, type ZoomablePhotoProps } from './ZoomablePhoto';

/** Core's `Pin` and `VisitCloseUp` (with a `label`) both fit. */
export interface PhotoPin extends Point {
  id: string;
  label: string;
  /** `filled` by default. */
  state?: PinLook;
  /** A number inside the pin, to match a list. */
  mark?: string;
  /** Said after the label, in place of the state's own word. */
  note?: string;
}

export interface PinnedPhotoProps<Pin extends PhotoPin> extends Omit<ZoomablePhotoProps, 'onHoldStart'> {
  pins: readonly Pin[];
  onPinPress?: (pin: Pin) => void;
  /** Lets every pin that is not filled be dragged, or moved with the arrow keys. */
  onPinMove?: (pin: Pin, point: Point) => void;
}

const STATE_WORDS: Record<PinLook, string> = {
  filled: '',
  hollow: ', due',
  unplaced: ', to be placed',
  placing: '',
  handle: '',
};

/** A browser sends a click as the finger lifts, which must not land on whatever the hold opens. */
const AFTER_CLICK_MS = 60;

const signalHold = (): void => void impactAsync(ImpactFeedbackStyle.Medium);

/** A zoomable photo with pins, which keep their size and follow it with no React render. */
export function PinnedPhoto<Pin extends PhotoPin>(props: PinnedPhotoProps<Pin>): ReactElement {
  const { pins, onPinPress, onPinMove, onHold, children, ...photo } = props;
  const press = useSteady((id: string) => {
    const pin = pins.find((each) => each.id === id);
    if (pin) onPinPress?.(pin);
  });
  const move = useSteady((id: string, point: Point) => {
    const pin = pins.find((each) => each.id === id);
    if (pin) onPinMove?.(pin, point);
  });
  const held = useSteady(onHold);
  const hold = held && ((point: Point) => void setTimeout(() => held(point), AFTER_CLICK_MS));

  return (
    <ZoomablePhoto {...photo} onHold={hold} onHoldStart={signalHold}>
      {photo.photo.width !== null &&
        pins.map(({ id, x, y, label, mark, note, state = 'filled' }) => (
          <PinMarker
            key={id}
            {...{ id, x, y, mark, look: state }}
            label={`Pin: ${label}${note ? `, ${note}` : STATE_WORDS[state]}`}
            onPress={onPinPress && press}
            onMove={onPinMove && state !== 'filled' ? move : undefined}
          />
        ))}
      {onHold && <HeldMarker />}
      {children}
    </ZoomablePhoto>
  );
}
