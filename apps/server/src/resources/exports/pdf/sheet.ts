import { buffer } from 'node:stream/consumers';
import { DOCUMENTATION_NOTE } from '@dermomap/core';
import PDFDocument from 'pdfkit';
import { FONTS, printable, type FontName } from './fonts';

export const INK = { text: '#2B2722', muted: '#6A635A', accent: '#75644D', rule: '#DDD5C7', well: '#F4EFE6' };

const STYLES = {
  title: { font: 'serif', size: 24, color: INK.text },
  heading: { font: 'serif', size: 15, color: INK.text },
  overline: { font: 'bold', size: 7.5, color: INK.accent },
  strong: { font: 'bold', size: 9, color: INK.text },
  body: { font: 'regular', size: 9, color: INK.text },
  small: { font: 'regular', size: 7.5, color: INK.muted },
} satisfies Record<string, { font: FontName; size: number; color: string }>;
export type Style = keyof typeof STYLES;

interface Place {
  x?: number;
  y?: number;
  width?: number;
  align?: 'left' | 'center' | 'right';
}

export interface Column {
  title: string;
  /** Its part of the page's width, from 0 to 1. */
  share: number;
  align?: 'right';
}

export interface TableRow {
  cells: string[];
  strong?: boolean;
}

const MARGIN = 48;
const FOOTER = 68;
const CELL_PADDING = 3.5;
const SPELLED_OUT = 'Letters that these fonts lack are written as Unicode code points, in square brackets.';

/** A4 pages that flow downwards. All text goes through `printable`, and every page carries the note. */
export class Sheet {
  readonly pdf: PDFKit.PDFDocument;
  readonly left = MARGIN;
  readonly width: number;
  private spelledOut = false;

  /** `title` goes into the file's properties, so it must name no patient. */
  constructor(title: string) {
    this.pdf = new PDFDocument({
      size: 'A4',
      margins: { top: MARGIN, left: MARGIN, right: MARGIN, bottom: FOOTER },
      font: '',
      lang: 'en',
      bufferPages: true,
      info: { Title: title, Creator: 'Dermomap' },
    });
    // pdfkit takes an opened font, which its types leave out. Opening each once saves parsing it per report.
    for (const [name, font] of Object.entries(FONTS)) this.pdf.registerFont(name, font as unknown as Buffer);
    this.width = this.pdf.page.width - 2 * MARGIN;
  }

  get y(): number {
    return this.pdf.y;
  }

  set y(y: number) {
    this.pdf.y = y;
  }

  private styled(typed: string, style: Style): string {
    const { font, size, color } = STYLES[style];
    const shown = printable(style === 'overline' ? typed.toUpperCase() : typed, font);
    this.spelledOut ||= shown.spelledOut;
    this.pdf
      .font(shown.font)
      .fontSize(size)
      .fillColor(color)
      .lineGap(size / 5);
    return shown.text;
  }

  text(typed: string, style: Style = 'body', place: Place = {}): void {
    const { x = this.left, y = this.y, width = this.width, align } = place;
    this.pdf.text(this.styled(typed, style), x, y, { width, align });
  }

  heightOf(typed: string, style: Style, width = this.width): number {
    return this.pdf.heightOfString(this.styled(typed, style), { width });
  }

  /** Starts a new page unless this much fits on the present one. Says whether it did. */
  needs(height: number): boolean {
    const full = this.y + height > this.pdf.page.maxY() && this.y > MARGIN;
    if (full) this.pdf.addPage();
    return full;
  }

  rule(y = this.y): void {
    this.pdf
      .moveTo(this.left, y)
      .lineTo(this.left + this.width, y)
      .lineWidth(0.5)
      .stroke(INK.rule);
  }

  /** A heading, kept on one page with the first `keep` points of what follows it. */
  heading(text: string, keep = 60): void {
    if (!this.needs(42 + keep) && this.y > MARGIN) this.y += 18;
    this.text(text, 'heading');
    this.y += 2;
  }

  /** Labels with their values beside them. */
  facts(facts: (readonly [label: string, value: string | null | undefined | false])[]): void {
    const labelWidth = 84;
    for (const [label, value] of facts) {
      if (!value) continue;
      this.needs(26);
      const { y } = this;
      this.text(label, 'small', { y: y + 1.5, width: labelWidth });
      this.text(value, 'body', { x: this.left + labelWidth, y, width: this.width - labelWidth });
      this.y += 2;
    }
  }

  /** The head is repeated on each page that the table reaches. */
  table(columns: Column[], rows: TableRow[]): void {
    const widths = columns.map(({ share }) => share * this.width);
    const inner = (index: number): number => (widths[index] ?? 0) - 2 * CELL_PADDING;
    const heightOf = (cells: string[], style: Style): number =>
      2 * CELL_PADDING + Math.max(...cells.map((cell, index) => this.heightOf(cell, style, inner(index))));
    const draw = (cells: string[], style: Style): void => {
      const [top, height] = [this.y, heightOf(cells, style)];
      if (style === 'strong') this.pdf.rect(this.left, top, this.width, height).fill(INK.well);
      let x = this.left + CELL_PADDING;
      for (const [index, cell] of cells.entries()) {
        this.text(cell, style, {
          x,
          y: top + CELL_PADDING + 1,
          width: inner(index),
          align: columns[index]?.align,
        });
        x += widths[index] ?? 0;
      }
      this.y = top + height;
      this.rule();
    };
    const titles = columns.map(({ title }) => title);
    this.needs(50);
    draw(titles, 'small');
    for (const { cells, strong } of rows) {
      const style = strong ? 'strong' : 'body';
      if (this.needs(heightOf(cells, style) + 2)) draw(titles, 'small');
      draw(cells, style);
    }
    this.y += 8;
  }

  /** `about` says on every page whose record it is. */
  finish(about: string): Promise<Buffer> {
    const { pdf } = this;
    const { count } = pdf.bufferedPageRange();
    const footer = this.styled(about, 'small');
    for (let page = 0; page < count; page++) {
      pdf.switchToPage(page);
      pdf.page.margins.bottom = 0;
      const top = pdf.page.height - FOOTER + 10;
      this.rule(top);
      this.text(DOCUMENTATION_NOTE, 'small', { y: top + 5 });
      this.text(`Page ${page + 1} of ${count}`, 'small', { y: top + 5, align: 'right' });
      if (this.spelledOut) this.text(SPELLED_OUT, 'small');
      pdf.text(footer, this.left, this.y, { width: this.width, height: 20, ellipsis: true });
    }
    pdf.end();
    return buffer(pdf);
  }
}
