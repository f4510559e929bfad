import { i18n, type Frame } from '@dermomap/core';
import { useIsFocused } from 'expo-router';
import { useEffect, useState, type ReactElement } from 'react';
import { IconButton, Inline, Stack, Text, useReducedMotion } from '@/components/ui';
import { Slider } from '@/components/ui/Slider';
import { usePicture, useVeil, ZoomablePhoto, type LinedUp } from '@/components/photo';

const FRAME_MS = 1400;

interface PlayerProps {
  frames: readonly Frame[];
  labelOf: (frame: Frame) => string;
  height: number;
  linedUp: LinedUp;
}

function Preload({ photo }: Pick<Frame, 'photo'>): null {
  usePicture(photo, 'preview');
  return null;
}

/** The photos one after another in date order. It plays once, and can be scrubbed. */
export function Player({ frames, labelOf, height, linedUp }: PlayerProps): ReactElement | null {
  const { veiled, reveal } = useVeil(...frames.map(({ photo }) => photo.id));
  const still = useReducedMotion() || veiled;
  const [{ at, wanted }, setPlay] = useState({ at: 0, wanted: !still });
  const last = frames.length - 1;
  const playing = useIsFocused() && wanted && at < last;
  useEffect(() => {
    if (!playing) return;
    const timer = setTimeout(() => setPlay({ at: at + 1, wanted: true }), FRAME_MS);
    return () => clearTimeout(timer);
  }, [playing, at]);

  const [frame, next] = frames.slice(Math.min(at, last));
  if (!frame) return null;
  return (
    <>
      <ZoomablePhoto
        photo={frame.photo}
        label={labelOf(frame)}
        tag={labelOf(frame)}
        pose={linedUp.poseOf(frame.photo)}
        style={{ height }}
      />
      {next && !veiled && <Preload photo={next.photo} />}
      <Inline gap="sm">
        <IconButton
          variant="accent"
          icon={playing ? 'pause' : 'play'}
          label={playing ? i18n.t('Pause') : i18n.t('Play in date order')}
          onPress={() => {
            reveal();
            setPlay({ at: at < last ? at : 0, wanted: !playing });
          }}
        />
        <Stack grow>
          <Slider
            label={i18n.t('Photo in date order')}
            min={1}
            max={frames.length}
            value={at + 1}
            onChange={(place) => setPlay({ at: place - 1, wanted: false })}
          />
        </Stack>
        <Text variant="caption" tabular>
          {i18n.t('{place} of {count}', { place: at + 1, count: frames.length })}
        </Text>
      </Inline>
    </>
  );
}
