import type { ReactElement } from 'react';
import { Circle, Ellipse, G, Path, Rect } from 'react-native-svg';

// The parts of the pose drawings. A head is centred on the origin. The colours are nobody's skin or hair.

export const INKS = {
  ground: '#EFE9DF',
  line: '#4A4034',
  skin: '#FBF8F2',
  hair: '#665845',
  shirt: '#B79B6E',
  helper: '#8FA9B9',
  phone: '#2B2722',
  sight: '#F2CF7E',
};

const OUTLINE = {
  stroke: INKS.line,
  strokeWidth: 1.2,
  strokeLinejoin: 'round',
  strokeLinecap: 'round',
} as const;
const SKIN = { ...OUTLINE, fill: INKS.skin };
const HAIR = { ...OUTLINE, fill: INKS.hair };
const DETAIL = { ...OUTLINE, fill: 'none' };
const STRAND = { ...DETAIL, stroke: INKS.shirt, strokeWidth: 0.9 };

/** Facing right. */
export function SideHead(): ReactElement {
  return (
    <G>
      <Path
        {...SKIN}
        d="M-15 -2C-15 -14 -7 -19 1 -19C10 -19 15 -13 15 -5L18.5 3L15 4.5C15 12 13 17 7 17C2 17 -2 14 -5 11C-11 10 -15 5 -15 -2Z"
      />
      <Path
        {...HAIR}
        d="M12.5 -14C7 -24 -17 -24 -17 -3C-17 4 -13 10 -8 12C-6 9 -6 5 -5 0C-4 -4 0 -4 2 -2C3 -7 5 -12 12.5 -14Z"
      />
      <Path {...STRAND} d="M5 -16C-3 -18 -11 -13 -12 -4M0 -11C-5 -11 -9 -6 -9 2" />
      <Ellipse {...SKIN} cx={-2} cy={2} rx={2.8} ry={4} />
      <Circle cx={10.5} cy={-2} r={1.2} fill={INKS.line} />
      <Path {...DETAIL} d="M8 -6Q10.5 -7.2 13 -6M11 9.5Q12.5 10.2 14 9.5" />
    </G>
  );
}

function Ears(): ReactElement {
  return (
    <G>
      <Ellipse {...SKIN} cx={-15.5} cy={2} rx={3} ry={4.2} />
      <Ellipse {...SKIN} cx={15.5} cy={2} rx={3} ry={4.2} />
    </G>
  );
}

export function BackHead(): ReactElement {
  return (
    <G>
      <Ears />
      <Path
        {...HAIR}
        d="M0 -21C11 -21 16 -13 16 -4C16 5 12 12 8 15Q0 18 -8 15C-12 12 -16 5 -16 -4C-16 -13 -11 -21 0 -21Z"
      />
      <Path {...STRAND} d="M0 -12Q-9 -8 -9 5M1 -9Q-2 0 -1 11M3 -12Q10 -6 8 6M-3 -15Q-8 -16 -11 -11" />
    </G>
  );
}

export function FrontHead(): ReactElement {
  return (
    <G>
      <Ears />
      <Ellipse {...SKIN} rx={14.5} ry={18} />
      <Path
        {...HAIR}
        d="M-14.5 -1C-19 -15 -10 -22 0 -22C10 -22 19 -15 14.5 -1C13 -5 12 -9 10 -12Q0 -15 -10 -12C-12 -9 -13 -5 -14.5 -1Z"
      />
      <Circle cx={-5.5} cy={1} r={1.2} fill={INKS.line} />
      <Circle cx={5.5} cy={1} r={1.2} fill={INKS.line} />
      <Path {...DETAIL} d="M-9 -3Q-6 -5 -2.5 -3.5M9 -3Q6 -5 2.5 -3.5M-1.5 7H1.5M-3.5 11.5Q0 13.2 3.5 11.5" />
    </G>
  );
}

/** From above, with the nose at the top, or at the bottom for a bowed head with its parting. */
export function TopHead({ parted }: { parted?: boolean }): ReactElement {
  return (
    <G transform={parted ? 'rotate(180)' : undefined}>
      <Ears />
      <Path {...SKIN} d="M-4 -18L0 -23.5L4 -18Z" />
      <Ellipse {...HAIR} rx={15.5} ry={19} />
      {parted ? (
        <>
          <Path
            {...STRAND}
            d="M0 -11Q-7 -12 -11 -7M0 -11Q7 -12 11 -7M0 -3Q-8 -4 -12 2M0 -3Q8 -4 12 2M0 5Q-6 5 -9 11M0 5Q6 5 9 11"
          />
          <Path {...DETAIL} stroke={INKS.skin} strokeWidth={2} d="M0 -18V11" />
        </>
      ) : (
        <Path {...STRAND} d="M0 6Q-7 0 -4 -13M2 5Q3 -5 8 -10M3 7Q9 4 12 -1M1 9Q4 14 8 12M-2 8Q-9 9 -12 0" />
      )}
    </G>
  );
}

export function Torso({ wide, shirt }: { wide?: boolean; shirt: string }): ReactElement {
  const side = wide ? 25 : 15;
  return (
    <G>
      <Rect {...SKIN} x={-6.5} y={8} width={13} height={20} />
      <Path
        {...OUTLINE}
        fill={shirt}
        d={`M${-side} 110V40Q${-side} 24 -7 23Q0 26 7 23Q${side} 24 ${side} 40V110Z`}
      />
    </G>
  );
}

export type Joint = readonly [x: number, y: number];

/** From the shoulder, by the elbow, to the hand. */
export function Arm({
  joints,
  shirt,
}: {
  joints: readonly [Joint, Joint, Joint];
  shirt: string;
}): ReactElement {
  const [shoulder, elbow, hand] = joints;
  const d = `M${shoulder.join(' ')}L${elbow.join(' ')}L${hand.join(' ')}`;
  return (
    <G>
      <Path {...DETAIL} d={d} strokeWidth={9.6} />
      <Path {...DETAIL} d={d} strokeWidth={7.2} stroke={shirt} />
      <Circle {...SKIN} cx={hand[0]} cy={hand[1]} r={5} />
    </G>
  );
}
