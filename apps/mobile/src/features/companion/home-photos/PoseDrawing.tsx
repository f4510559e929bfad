import type { AngleCode } from '@dermomap/core';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import Svg, { Circle, G, Path, Rect } from 'react-native-svg';
import { radius } from '@/constants';
import { Arm, BackHead, FrontHead, INKS, SideHead, TopHead, Torso, type Joint } from './Figure';
import type { Mode } from './steps';

type Limb = readonly [Joint, Joint, Joint];

interface Pose {
  /** Where the phone is: degrees clockwise from the right of the head. */
  bearing: number;
  /** Sides are drawn from behind, so that the drawing's left is the reader's left. */
  fromBehind?: boolean;
  bow?: number;
  /** The hand that holds the hair back. */
  hairArm?: Limb;
  ownArm: Limb;
  helperAt: Joint;
  helperArm: Limb;
  mirrored?: boolean;
}

const SIDE: Pose = {
  bearing: 0,
  fromBehind: true,
  ownArm: [
    [20, 32],
    [45, 38],
    [53, 11],
  ],
  helperAt: [88, -8],
  helperArm: [
    [88, 25],
    [66, 36],
    [53, 11],
  ],
};

const POSES: Record<AngleCode, Pose> = {
  frontal: {
    bearing: -8,
    hairArm: [
      [-7, 30],
      [-30, 4],
      [-4, -21],
    ],
    ownArm: [
      [3, 33],
      [33, 35],
      [53, 4],
    ],
    helperAt: [88, -12],
    helperArm: [
      [88, 21],
      [67, 30],
      [53, 4],
    ],
  },
  vertex: {
    bearing: -90,
    ownArm: [
      [7, 31],
      [35, -8],
      [12, -52],
    ],
    helperAt: [72, -42],
    helperArm: [
      [70, -10],
      [39, -22],
      [12, -52],
    ],
  },
  left: { ...SIDE, mirrored: true },
  right: SIDE,
  posterior: {
    bearing: 180,
    ownArm: [
      [-5, 32],
      [-36, 37],
      [-53, 11],
    ],
    helperAt: [-88, -8],
    helperArm: [
      [-88, 25],
      [-66, 36],
      [-53, 11],
    ],
  },
  midline_part: {
    bearing: -65,
    bow: 28,
    ownArm: [
      [5, 33],
      [42, 2],
      [32, -42],
    ],
    helperAt: [80, -38],
    helperArm: [
      [78, -6],
      [52, -12],
      [32, -42],
    ],
  },
};

/** The head as the finished photo shows it. */
function Subject({ angle }: { angle: AngleCode }): ReactElement {
  if (angle === 'frontal') return <FrontHead />;
  if (angle === 'posterior') return <BackHead />;
  if (angle === 'vertex' || angle === 'midline_part') return <TopHead parted={angle === 'midline_part'} />;
  return (
    <G transform={angle === 'left' ? 'scale(-1 1)' : undefined}>
      <SideHead />
    </G>
  );
}

/** A small picture of what a view shows, for a place that has no photo yet. */
export function ViewSketch({ angle, size }: { angle: AngleCode; size: number }): ReactElement {
  return (
    <Svg aria-hidden width={size} height={size} viewBox="-32 -32 64 64">
      <Circle r={32} fill={INKS.ground} />
      <Subject angle={angle} />
    </Svg>
  );
}

export interface PoseDrawingProps {
  angle: AngleCode;
  mode: Mode;
  width: number;
}

/** Where the phone goes for a view. The step's sentence says the same, so screen readers skip it. */
export function PoseDrawing({ angle, mode, width }: PoseDrawingProps): ReactElement {
  const { bearing, fromBehind, bow = 0, hairArm, ownArm, helperAt, helperArm, mirrored } = POSES[angle];
  const towards = Math.sign(helperAt[0]);
  const middle = towards * (mode === 'helper' ? 40 : 14) * (mirrored ? -1 : 1);
  return (
    <View
      aria-hidden
      style={{ borderRadius: radius.photo, overflow: 'hidden', backgroundColor: INKS.ground }}
    >
      <Svg width={width} height={width * 0.78} viewBox={`${middle - 84} -72 168 131`}>
        <G transform={mirrored ? 'scale(-1 1)' : undefined}>
          <Path
            transform={`rotate(${bearing})`}
            d="M49 -2L6 -25Q-4 0 6 25L49 2Z"
            fill={INKS.sight}
            opacity={0.6}
          />
          {mode === 'helper' && (
            <G transform={`translate(${helperAt.join(' ')}) scale(${-towards} 1)`}>
              <Torso shirt={INKS.helper} />
              <SideHead />
            </G>
          )}
          {hairArm && <Arm joints={hairArm} shirt={INKS.shirt} />}
          <Torso wide={fromBehind} shirt={INKS.shirt} />
          <G transform={`rotate(${bow} 0 12)`}>{fromBehind ? <BackHead /> : <SideHead />}</G>
          {mode === 'helper' ? (
            <Arm joints={helperArm} shirt={INKS.helper} />
          ) : (
            <Arm joints={ownArm} shirt={INKS.shirt} />
          )}
          <G transform={`rotate(${bearing})`}>
            <Rect x={47} y={-14} width={6} height={28} rx={2.5} fill={INKS.phone} />
            <Circle cx={47} r={2} fill={INKS.sight} stroke={INKS.phone} />
          </G>
        </G>
      </Svg>
    </View>
  );
}
