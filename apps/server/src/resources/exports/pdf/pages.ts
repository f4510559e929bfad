import { buffer } from 'node:stream/consumers';
import { DOCUMENTATION_NOTE, i18n, translated, type Practice } from '@dermomap/core';
import PDFDocument from 'pdfkit';
import { beside, drawAll, heightOf, rule, stack, text, type Block, type Part, type Pdf } from './layout';

/** A document before it is cut into pages. */
export interface Paper {
  /** Goes into the file's properties, so it must name no patient. */
  title: string;
  /** Says on every page whose record it is. */
  about: string;
  /** Content that flows over pages; or that must be one page, and is told how high that is. */
  body: { flow: Part } | { onePage(height: number): Part };
}

const MARGIN = 36;
const SIZES = { letter: 'LETTER', a4: 'A4' } satisfies Record<Practice['paper'], string>;

function newPdf(title: string, size: string | [number, number], lang?: string): Pdf {
  const info = { Title: title, Creator: 'Dermomap' };
  return new PDFDocument({ size, margin: 0, font: '', lang, info });
}

function paginate(blocks: readonly Block[], room: number): Block[][] {
  let page: Block[] = [];
  const pages = [page];
  for (const [index, block] of blocks.entries()) {
    let last = index;
    while (blocks[last]?.leads) last += 1;
    const group = blocks[index - 1]?.leads ? block.height : heightOf(blocks.slice(index, last + 1));
    if (!block.blank || block.leads) {
      if (page.length > 0 && heightOf(page) + group > room)
        pages.push((page = block.head ? [block.head] : []));
    }
    if (!block.blank || page.length > 0) page.push(block);
  }
  return pages;
}

/** Lays a part out as if the page were larger, until it fits. The scale is 1 unless there is a great deal to say. */
function shrunk(part: (height: number) => Part, width: number, height: number, scale = 1): Block[] {
  const blocks = part(height / scale)(width / scale);
  if (heightOf(blocks) > height / scale + 0.01) return shrunk(part, width, height, scale * 0.96);
  const draw: Block['draw'] = (pdf, x, y) => {
    pdf.save().translate(x, y).scale(scale);
    drawAll(pdf, blocks, 0, 0);
    pdf.restore();
  };
  return [{ height, draw }];
}

/** Every page carries the note, whose record it is, and its number. */
export function pdfOf(
  { title, about, body }: Paper,
  paper: Practice['paper'],
  language: string,
): Promise<Buffer> {
  const pdf = newPdf(title, SIZES[paper], language);
  const width = pdf.page.width - 2 * MARGIN;
  const footerOf = (page: number, count: number): Block[] =>
    beside([
      [0.85, stack(text(translated(DOCUMENTATION_NOTE), 'small'), text(about, 'small'))],
      [0.15, text(i18n.t('Page {page} of {count}', { page, count }), 'small', 'right')],
    ])(width);
  const footerTop = pdf.page.height - MARGIN - heightOf(footerOf(1, 1)) + 6;
  const room = footerTop - 10 - MARGIN;
  const pages = 'flow' in body ? paginate(body.flow(width), room) : [shrunk(body.onePage, width, room)];
  for (const [index, blocks] of pages.entries()) {
    if (index > 0) pdf.addPage();
    drawAll(pdf, blocks, MARGIN, MARGIN);
    rule(pdf, MARGIN, footerTop - 4, width);
    drawAll(pdf, footerOf(index + 1, pages.length), MARGIN, footerTop);
  }
  pdf.end();
  return buffer(pdf);
}

/** One page that is just as large as its content, to be turned into an image. */
export function posterOf(part: Part, width: number): Promise<Buffer> {
  const edge = 8;
  const blocks = part(width);
  const pdf = newPdf('', [width + 2 * edge, heightOf(blocks) + 2 * edge]);
  drawAll(pdf, blocks, edge, edge);
  pdf.end();
  return buffer(pdf);
}
