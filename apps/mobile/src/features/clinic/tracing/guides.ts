import type { AngleCode, Point } from '@dermomap/core';
import { fitInside } from '@/components/photo/zoomMath';

/** The drawings are of a head as the camera's oval frames it. */
export const DRAWING = { width: 120, height: 160 };

export interface Guide {
  /** Where the view's region ends, in words. */
  ends: string;
  head: string;
  mirrored?: boolean;
  /** The region's handles, clockwise. */
  handles: [x: number, y: number][];
}

// prettier-ignore
const TOP: Guide = {
  ends: 'The top runs from the original front hairline to just behind the crown. It ends at each side where the head turns downward.',
  head: 'M60 22C90 22 108 48 108 82C108 116 88 140 60 140C32 140 12 116 12 82C12 48 30 22 60 22ZM52 23L60 10L68 23M12 72C4 70 4 94 13 96M108 72C116 70 116 94 107 96',
  handles: [[60, 36], [83, 44], [98, 67], [98, 97], [83, 120], [60, 129], [37, 120], [22, 97], [22, 67], [37, 44]],
};

// prettier-ignore
const BACK: Guide = {
  ends: 'The back runs from just below the crown to the hairline of the nape. It ends at each side a little behind the ear.',
  head: 'M30 146C34 136 33 124 30 114C18 102 12 86 12 66C12 36 32 16 60 16C88 16 108 36 108 66C108 86 102 102 90 114C87 124 86 136 90 146M12 72C3 70 6 98 20 101M108 72C117 70 114 98 100 101',
  handles: [[60, 38], [84, 40], [93, 62], [90, 88], [78, 105], [60, 108], [42, 105], [30, 88], [27, 62], [36, 40]],
};

// prettier-ignore
const SIDE: Guide = {
  ends: 'The side runs from the original hairline of the temple, round the ear, to a little behind it. It ends above where the head turns toward the top.',
  head: 'M46 146L44 124C30 128 19 126 19 118C19 110 16 106 18 98L8 92L19 70C16 40 36 18 66 18C96 18 113 40 113 62C113 80 104 92 95 102C91 116 92 132 98 146M57 78C58 68 71 70 70 82C69 92 62 98 58 92',
  handles: [[32, 42], [60, 41], [89, 45], [99, 62], [97, 82], [84, 94], [74, 73], [61, 67], [50, 78], [41, 59]],
};

export function guideFor(angle: AngleCode): Guide {
  if (angle === 'left' || angle === 'right') return { ...SIDE, mirrored: angle === 'right' };
  return angle === 'posterior' ? BACK : TOP;
}

/** The guide's handles on a photo of any shape, in its fractions. */
export function handlesOn({ handles, mirrored }: Guide, aspect: number): Point[] {
  const drawn = fitInside({ width: aspect, height: 1 }, DRAWING.width / DRAWING.height);
  return handles.map(([x, y]) => ({
    x: 0.5 + ((mirrored ? -1 : 1) * (x / DRAWING.width - 0.5) * drawn.width) / aspect,
    y: 0.5 + (y / DRAWING.height - 0.5) * drawn.height,
  }));
}
