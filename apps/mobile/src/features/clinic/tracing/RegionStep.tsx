import { outlinePath, type Corner, type Point } from '@dermomap/core';
import { useCallback, useEffect, useMemo, type ReactElement } from 'react';
import { useDerivedValue, useSharedValue } from 'react-native-reanimated';
import Svg, { Path } from 'react-native-svg';
import { Outlines } from '@/components/photo/Outlines';
import { PinMarker } from '@/components/photo/PinMarker';
import { Button, Inline, Stack, Text, useTheme } from '@/components/ui';
import { DRAWING, handlesOn, type Guide } from './guides';
import { curveThrough, gripOn, handlesOf, MIDDLE, regionThrough, resized, withHandleAt } from './shapes';

interface RegionProps {
  region: Corner[];
  onChange: (handles: Point[]) => void;
}

/** The region on its photo, following its handles as they are dragged. */
export function RegionHandles({ region, onChange }: RegionProps): ReactElement {
  const handles = useMemo(() => handlesOf(region), [region]);
  const dragged = useSharedValue(handles);
  useEffect(() => dragged.set(handles), [dragged, handles]);
  const lines = useDerivedValue(() => [curveThrough(dragged.get())], [dragged]);
  const onDrag = useCallback(
    (id: string, point: Point) => {
      'worklet';
      dragged.set(withHandleAt(handles, id, point));
    },
    [dragged, handles],
  );
  const onMove = useCallback(
    (id: string, point: Point) => onChange(withHandleAt(handles, id, point)),
    [handles, onChange],
  );
  const moving = { onDrag, onMove };
  return (
    <>
      <Outlines lines={lines} look="dashed" testID="region" />
      <PinMarker {...gripOn(handles)} {...moving} id={MIDDLE} look="hollow" label="Move the whole region" />
      {handles.map((handle, index) => (
        <PinMarker
          key={index}
          {...handle}
          {...moving}
          id={String(index)}
          look="handle"
          label={`Region handle ${index + 1}`}
        />
      ))}
    </>
  );
}

const RESIZE_STEP = 1.06;

/** Shows where this view's region ends on a head, and how to fit it. */
export function RegionControls({ guide, region, onChange }: RegionProps & { guide: Guide }): ReactElement {
  const { colors } = useTheme();
  const { width, height } = DRAWING;
  const resize = (factor: number): void => onChange(resized(handlesOf(region), factor));
  return (
    <>
      <Inline align="flex-start">
        <Svg aria-hidden width={78} height={104} viewBox={`0 0 ${width} ${height}`}>
          <Path
            d={guide.head}
            transform={guide.mirrored ? `translate(${width} 0) scale(-1 1)` : undefined}
            fill="none"
            stroke={colors.outline}
            strokeWidth={2}
            strokeLinejoin="round"
          />
          <Path
            d={outlinePath(regionThrough(handlesOn(guide, width / height)), width, height)}
            fill={colors.ornament}
            fillOpacity={0.3}
            stroke={colors.accent}
            strokeWidth={2}
            strokeDasharray="6 4"
          />
        </Svg>
        <Stack grow gap="xs">
          <Text variant="caption" color="text">
            {guide.ends}
          </Text>
          <Text variant="caption">Drag the handles, or draw round the region.</Text>
        </Stack>
      </Inline>
      <Inline gap="sm" wrap>
        <Button compact variant="secondary" label="Smaller" onPress={() => resize(1 / RESIZE_STEP)} />
        <Button compact variant="secondary" label="Larger" onPress={() => resize(RESIZE_STEP)} />
      </Inline>
    </>
  );
}
