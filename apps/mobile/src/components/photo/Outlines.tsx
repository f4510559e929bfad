import { outlinePath, toPoint, type Photo, type Point, type Tracing } from '@dermomap/core';
import { useMemo, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedProps, useDerivedValue, type SharedValue } from 'react-native-reanimated';
import Svg, { G, Path } from 'react-native-svg';
import { overPhoto } from '@/constants';
import { placeOn, type Pose } from './useLinedUp';
import { useFrame } from './ZoomFrame';
import { toFrame } from './zoomMath';

const AnimatedPath = Animated.createAnimatedComponent(Path);

/** Lines only, white on a dark edge: the skin beneath stays untinted, and they show on any hair. */
const LOOKS = {
  solid: { width: 2, dash: undefined },
  dashed: { width: 1.5, dash: '9 6' },
  dotted: { width: 2, dash: '0.5 5' },
  bold: { width: 4, dash: undefined },
};
type Look = keyof typeof LOOKS;
type Lines = readonly (readonly Point[])[];

const inks = (look: Look, thickness = 1): object[] =>
  [overPhoto.pill, overPhoto.ink].map((stroke, index) => ({
    stroke,
    strokeWidth: (LOOKS[look].width + (index === 0 ? 2 : 0)) * thickness,
    strokeDasharray: LOOKS[look].dash,
    strokeLinecap: 'round',
    strokeLinejoin: 'round',
    fill: 'none',
  }));

interface OutlinesProps {
  /** In fractions of the photo. A shared value lets a finger change them with no React render. */
  lines: Lines | SharedValue<Point[][]>;
  look?: Look;
  open?: boolean;
  testID?: string;
}

/** Lines on the photo of a `ZoomFrame`. They follow its zoom, and stay thin and sharp. */
export function Outlines({ lines, look = 'solid', open = false, testID }: OutlinesProps): ReactElement {
  const { zoom, layout } = useFrame();
  const { view } = zoom;
  const path = useDerivedValue(() => {
    const now = view.get();
    let d = 'M0 0';
    for (const line of 'value' in lines ? lines.get() : lines) {
      line.forEach((point, index) => {
        const { x, y } = toFrame(now, layout, point);
        d += `${index === 0 ? 'M' : 'L'}${Math.round(x * 10) / 10} ${Math.round(y * 10) / 10}`;
      });
      if (!open && line.length > 2) d += 'Z';
    }
    return d;
  }, [lines, view, layout, open]);
  const edge = useAnimatedProps(() => ({ d: path.get() }), [path]);
  const core = useAnimatedProps(() => ({ d: path.get() }), [path]);
  return (
    <View testID={testID} style={styles.over}>
      <Svg aria-hidden {...layout.frame}>
        {inks(look).map((ink, index) => (
          <AnimatedPath key={index} {...ink} animatedProps={index === 0 ? edge : core} />
        ))}
      </Svg>
    </View>
  );
}

type Traced = Pick<Tracing, 'region' | 'patches'>;

/** The region is dashed, a bare patch solid, and a thinned one dotted. */
function byLook(tracings: readonly Traced[]): { look: Look; outlines: Tracing['region'][] }[] {
  const patches = tracings.flatMap((tracing) => tracing.patches);
  return [
    { look: 'dashed', outlines: tracings.map(({ region }) => region) },
    { look: 'solid', outlines: patches.flatMap(({ outline, loss }) => (loss === 100 ? [outline] : [])) },
    { look: 'dotted', outlines: patches.flatMap(({ outline, loss }) => (loss < 100 ? [outline] : [])) },
  ];
}

/** Tracings on the photo of a `ZoomFrame`. */
export function TracingOverlay({ tracings, pose }: { tracings: readonly Traced[]; pose?: Pose }): ReactNode {
  const groups = useMemo(
    () =>
      byLook(tracings).map(({ look, outlines }) => ({
        look,
        lines: outlines.map((outline) => outline.map((corner) => placeOn(pose, toPoint(corner)))),
      })),
    [tracings, pose],
  );
  return groups.map(
    ({ look, lines }) =>
      lines.length > 0 && <Outlines key={look} look={look} lines={lines} testID={`tracing-${look}`} />,
  );
}

/** Tracings on a photo that does not zoom. */
export function StillTracings(props: {
  photo: Photo;
  tracings: readonly Traced[];
  fit?: 'contain' | 'cover';
}): ReactNode {
  const { width, height } = props.photo;
  if (!width || !height) return null;
  return (
    <View testID="tracing" style={styles.over}>
      <Svg
        aria-hidden
        width="100%"
        height="100%"
        viewBox={`0 0 ${width} ${height}`}
        preserveAspectRatio={props.fit === 'cover' ? 'xMidYMid slice' : 'xMidYMid meet'}
      >
        {byLook(props.tracings).map(({ look, outlines }) => (
          <G key={look}>
            {inks(look, 0.6).map((ink, index) => (
              <Path
                key={index}
                {...ink}
                vectorEffect="non-scaling-stroke"
                d={outlines.map((outline) => outlinePath(outline, width, height)).join('')}
              />
            ))}
          </G>
        ))}
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({ over: { ...StyleSheet.absoluteFill, pointerEvents: 'none' } });
