import {
  beside,
  drawAll,
  heightOf,
  INK,
  rule,
  text,
  widthOf,
  type Block,
  type Part,
  type Style,
} from './layout';

/** A title, or a title over figures that stand to the right. */
export type Column = string | { figures: string };

export interface TableRow {
  cells: string[];
  strong?: boolean;
}

const PADDING = { across: 2.5, down: 1.1 };

const total = (widths: readonly number[]): number => widths.reduce((sum, width) => sum + width, 0);

/** Spare room is shared out. Where there is too little, only the widest columns wrap. */
function fitted(wanted: readonly number[], room: number): number[] {
  if (total(wanted) <= room) return wanted.map((width) => (width * room) / total(wanted));
  const rising = wanted.toSorted((a, b) => a - b);
  const widest = Math.max(
    ...rising.map((_, at) => (room - total(rising.slice(0, at))) / (rising.length - at)),
  );
  return wanted.map((width) => Math.min(width, widest));
}

/** Columns are as wide as their content, and the head is repeated on each page that the table reaches. */
export function table(columns: readonly Column[], rows: readonly TableRow[]): Part {
  const { across, down } = PADDING;
  const titles = {
    cells: columns.map((column) => (typeof column === 'string' ? column : column.figures)),
    style: 'small' as Style,
  };
  const body = rows.map(({ cells, strong }) => ({ cells, style: (strong ? 'cellStrong' : 'cell') as Style }));
  return (width) => {
    const room = width - 2 * across * columns.length;
    const wanted = columns.map(
      (_, at) =>
        0.1 + Math.max(...[titles, ...body].map(({ cells, style }) => widthOf(cells[at] ?? '', style))),
    );
    const widths = fitted(wanted, room);
    function rowOf({ cells, style }: typeof titles): Block {
      const parts = widths.map(
        (own, at) =>
          [
            own / room,
            text(cells[at] ?? '', style, typeof columns[at] === 'string' ? 'left' : 'right'),
          ] as const,
      );
      const inner = beside(parts, 2 * across)(width - 2 * across);
      const height = heightOf(inner) + 2 * down;
      return {
        height,
        draw(pdf, x, y) {
          if (style === 'cellStrong') pdf.rect(x, y, width, height).fill(INK.well);
          drawAll(pdf, inner, x + across, y + down);
          rule(pdf, x, y + height, width);
        },
      };
    }
    const head = rowOf(titles);
    return [{ ...head, leads: true }, ...body.map((row) => ({ ...rowOf(row), head }))];
  };
}
