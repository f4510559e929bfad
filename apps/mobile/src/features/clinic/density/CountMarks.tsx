import { isInFrame, toPoint, type FollicularUnit, type HairCount } from '@dermomap/core';
import { memo, useEffect, useMemo, type ReactElement } from 'react';
import { StyleSheet, Text, View } from 'react-native';
import Animated, { useSharedValue } from 'react-native-reanimated';
import { Outlines } from '@/components/photo/Outlines';
import { usePlacedAt } from '@/components/photo/PinMarker';
import { overPhoto, radius, SANS, size } from '@/constants';

const UnitMark = memo(function UnitMark(props: FollicularUnit & { counted: boolean; selected: boolean }) {
  const { x, y, hairs, thin, counted, selected } = props;
  const point = useSharedValue(toPoint([x, y]));
  useEffect(() => point.set(toPoint([x, y])), [point, x, y]);
  return (
    <Animated.View
      aria-hidden
      testID="unit"
      style={[styles.mark, !counted && styles.outside, usePlacedAt(point)]}
    >
      <View style={[styles.ring, selected && styles.selected]} />
      <Text allowFontScaling={false} numberOfLines={1} style={styles.number}>
        {hairs}
        {thin > 0 && `/${thin}`}
      </Text>
    </Animated.View>
  );
});

/** A count's frame and marks, inside a `ZoomFrame`. A mark reads its hairs and, after a stroke, how many are thin. */
export function CountMarks(props: Pick<HairCount, 'frame' | 'units'> & { selected?: number }): ReactElement {
  const { frame, units, selected } = props;
  const lines = useMemo(() => {
    const [a, b] = [toPoint(frame[0]), toPoint(frame[1])];
    return [[a, { x: b.x, y: a.y }, b, { x: a.x, y: b.y }]];
  }, [frame]);
  return (
    <>
      <Outlines lines={lines} testID="counting-frame" />
      {units.map((unit, index) => (
        <UnitMark key={index} {...unit} counted={isInFrame(frame, unit)} selected={index === selected} />
      ))}
    </>
  );
}

const styles = StyleSheet.create({
  mark: {
    position: 'absolute',
    left: 0,
    top: 0,
    width: size.target,
    height: size.target,
    alignItems: 'center',
    justifyContent: 'center',
    pointerEvents: 'none',
  },
  outside: { opacity: 0.45 },
  ring: {
    width: 12,
    height: 12,
    borderRadius: radius.round,
    borderWidth: 1.5,
    borderColor: overPhoto.ink,
    boxShadow: `0 0 0 1px ${overPhoto.pill}`,
  },
  selected: { width: 22, height: 22, borderWidth: 3 },
  number: {
    position: 'absolute',
    top: 1,
    paddingHorizontal: 3,
    borderRadius: 6,
    overflow: 'hidden',
    fontFamily: SANS,
    fontSize: 10,
    lineHeight: 13,
    fontWeight: '700',
    color: overPhoto.ink,
    backgroundColor: overPhoto.pill,
  },
});
