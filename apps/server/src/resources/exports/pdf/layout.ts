// Pages are made of parts. Given a width, a part becomes blocks of known height, and a page may end between any two.
import { sortedBy } from '@dermomap/core';
import { RIGHT_TO_LEFT, type FontName } from './fonts';
import { linesOf, lineWidth, type Line } from './lines';

export type Pdf = PDFKit.PDFDocument;

export interface Block {
  height: number;
  draw(pdf: Pdf, x: number, y: number): void;
  /** Stays on the page of the block after it. */
  leads?: boolean;
  /** Drawn above it when it opens a page: a table's head. */
  head?: Block;
  /** Left out at the top of a page. */
  blank?: boolean;
}

export type Part = (width: number) => Block[];
type Optional<Value> = Value | false | null | undefined | '';

export const INK = {
  text: '#2B2722',
  muted: '#6A635A',
  accent: '#75644D',
  rule: '#DDD5C7',
  well: '#F4EFE6',
  series: ['#3F6C88', '#75608A', '#9A5442', '#75644D'],
  band: '#E6D9C2',
};

const STYLES = {
  title: { font: 'serif', size: 20, color: INK.text },
  heading: { font: 'serif', size: 13, color: INK.text },
  subheading: { font: 'serif', size: 10, color: INK.text },
  figure: { font: 'serif', size: 12, color: INK.text },
  overline: { font: 'bold', size: 7.5, color: INK.accent },
  strong: { font: 'bold', size: 9, color: INK.text },
  body: { font: 'regular', size: 9, color: INK.text },
  cellStrong: { font: 'bold', size: 7.5, color: INK.text },
  cell: { font: 'regular', size: 7.5, color: INK.text },
  small: { font: 'regular', size: 7.5, color: INK.muted },
  onPin: { font: 'bold', size: 7, color: 'white' },
} satisfies Record<string, { font: FontName; size: number; color: string }>;
export type Style = keyof typeof STYLES;

const LEADING = 1.3;
const GUTTER = 16;

export const heightOf = (blocks: readonly Block[]): number =>
  blocks.reduce((sum, { height }) => sum + height, 0);

export function inBatches<Item>(items: readonly Item[], size: number): Item[][] {
  return Array.from({ length: Math.ceil(items.length / size) }, (_, at) =>
    items.slice(at * size, (at + 1) * size),
  );
}

export function drawAll(pdf: Pdf, blocks: readonly Block[], x: number, y: number): void {
  for (const block of blocks) {
    block.draw(pdf, x, y);
    y += block.height;
  }
}

function drawLine(pdf: Pdf, line: Line, style: Style, x: number, y: number): void {
  const { size, color } = STYLES[style];
  for (const { text, font, rightToLeft, width } of line) {
    // pdfkit takes an opened font, which its types leave out. Opening each once saves parsing it per report.
    pdf.font(font as unknown as Buffer, size).fillColor(color);
    const features = rightToLeft ? RIGHT_TO_LEFT : undefined;
    // Indic scripts draw some letters out of order, so a reader is told what to copy.
    const reordered = !rightToLeft && /\p{M}/u.test(text);
    if (reordered) pdf.markContent('Span', { actual: text });
    pdf.text(text, x, y + size, { lineBreak: false, baseline: 'alphabetic', features });
    if (reordered) pdf.endMarkedContent();
    x += width * size;
  }
}

const SHIFT = { left: 0, center: 0.5, right: 1 };
export type Align = keyof typeof SHIFT;

/** All text goes through here. */
export function text(typed: string, style: Style = 'body', align: Align = 'left'): Part {
  const { font, size } = STYLES[style];
  return (width) =>
    linesOf(style === 'overline' ? typed.toUpperCase() : typed, font, width / size).map((line) => ({
      height: size * LEADING,
      draw: (pdf, x, y) => drawLine(pdf, line, style, x + SHIFT[align] * (width - lineWidth(line) * size), y),
    }));
}

const oneLine = (typed: string, style: Style): Line => linesOf(typed, STYLES[style].font, Infinity)[0] ?? [];

export const widthOf = (typed: string, style: Style): number =>
  lineWidth(oneLine(typed, style)) * STYLES[style].size;

/** A short text at a point of a drawing, with `y` at its middle. */
export function label(
  pdf: Pdf,
  typed: string,
  style: Style,
  x: number,
  y: number,
  align: Align = 'left',
): void {
  const top = y - STYLES[style].size * 0.64;
  drawLine(pdf, oneLine(typed, style), style, x - SHIFT[align] * widthOf(typed, style), top);
}

export function gap(height: number): Part {
  return () => [{ height, blank: true, draw() {} }];
}

export function rule(pdf: Pdf, x: number, y: number, width: number): void {
  pdf
    .moveTo(x, y)
    .lineTo(x + width, y)
    .lineWidth(0.5)
    .stroke(INK.rule);
}

export function stack(...parts: Optional<Part>[]): Part {
  return (width) => parts.flatMap((part) => (part ? part(width) : []));
}

/** Keeps parts on one page with whatever follows them. */
export function leading(...parts: Optional<Part>[]): Part {
  return (width) => stack(...parts)(width).map((block) => ({ ...block, leads: true }));
}

export function heading(words: string): Part {
  return leading(gap(14), text(words, 'heading'), gap(3));
}

/** Columns that stay on one page. Each takes its share of the width. */
export function beside(columns: readonly (readonly [share: number, part: Part])[], gutter = GUTTER): Part {
  return (width) => {
    const room = width - gutter * (columns.length - 1);
    const laidOut = columns.map(([share, part]) => ({
      step: share * room + gutter,
      blocks: part(share * room),
    }));
    const draw: Block['draw'] = (pdf, x, y) => {
      for (const { step, blocks } of laidOut) {
        drawAll(pdf, blocks, x, y);
        x += step;
      }
    };
    return [{ height: Math.max(0, ...laidOut.map(({ blocks }) => heightOf(blocks))), draw }];
  };
}

/** Two columns, with the room shared in whichever way makes them lowest. */
export function balanced(left: Part, right: Part): Part {
  return (width) => {
    const ways = [0.5, 0.54, 0.58, 0.42].map((share) =>
      beside(
        [
          [share, left],
          [1 - share, right],
        ],
        12,
      )(width),
    );
    return sortedBy(ways, heightOf)[0] ?? [];
  };
}

export type Fact = readonly [label: string, value: Optional<string>];

/** Labels with their values beside them. A long value may run on to the next page. */
export function facts(list: readonly Fact[], labelWidth = 72): Part {
  return (width) =>
    list.flatMap(([name, value]) => {
      if (!value) return [];
      const names = text(name, 'small')(labelWidth - 4);
      const lines = text(value)(width - labelWidth).map((line, index): Block => ({
        height: line.height,
        draw(pdf, x, y) {
          if (index === 0) drawAll(pdf, names, x, y + 1.5);
          line.draw(pdf, x + labelWidth, y);
        },
      }));
      return [...lines, ...gap(1.5 + Math.max(0, heightOf(names) - heightOf(lines)))(width)];
    });
}
