import type { Point } from '@dermomap/core';
import { ImpactFeedbackStyle, impactAsync } from 'expo-haptics';
import { useCallback, useEffect, useRef, type ReactElement } from 'react';
import { HeldMarker, PinMarker, type PinLook } from './PinMarker';
import { ZoomablePhoto, type ZoomablePhotoProps } from './ZoomablePhoto';

/** Core's `Pin` and `VisitCloseUp` (with a `label`) both fit. */
export interface PhotoPin extends Point {
  id: string;
  label: string;
  /** `filled` by default. */
  state?: PinLook;
  /** A number inside the pin, to match a list. */
  mark?: string;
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
};

/** A browser sends a click as the finger lifts, which must not land on whatever the hold opens. */
const AFTER_CLICK_MS = 60;

const signalHold = (): void => void impactAsync(ImpactFeedbackStyle.Medium);

/** A zoomable photo with pins, which keep their size and follow it with no React render. */
export function PinnedPhoto<Pin extends PhotoPin>(props: PinnedPhotoProps<Pin>): ReactElement {
  const { pins, onPinPress, onPinMove, onHold, onTap, children, ...photo } = props;
  // Steady handlers, so that a refreshed chart neither redraws 40 pins nor interrupts a gesture.
  const latest = useRef(props);
  useEffect(() => {
    latest.current = props;
  });
  const press = useCallback((id: string) => {
    const pin = latest.current.pins.find((each) => each.id === id);
    if (pin) latest.current.onPinPress?.(pin);
  }, []);
  const move = useCallback((id: string, point: Point) => {
    const pin = latest.current.pins.find((each) => each.id === id);
    if (pin) latest.current.onPinMove?.(pin, point);
  }, []);
  const tap = useCallback((point: Point) => latest.current.onTap?.(point), []);
  const hold = useCallback((point: Point) => {
    setTimeout(() => latest.current.onHold?.(point), AFTER_CLICK_MS);
  }, []);

  return (
    <ZoomablePhoto {...photo} onTap={onTap && tap} onHold={onHold && hold} onHoldStart={signalHold}>
      {photo.photo.width !== null &&
        pins.map(({ id, x, y, label, mark, state = 'filled' }) => (
          <PinMarker
            key={id}
            {...{ id, x, y, mark, look: state }}
            label={`Pin: ${label}${STATE_WORDS[state]}`}
            onPress={onPinPress && press}
            onMove={onPinMove && state !== 'filled' ? move : undefined}
          />
        ))}
      {onHold && <HeldMarker />}
      {children}
    </ZoomablePhoto>
  );
}
