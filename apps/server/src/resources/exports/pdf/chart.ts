import {
  isolated,
  layOutChart,
  MARK_NAMES,
  markerPath,
  translated,
  treatmentName,
  type ChartLayout,
  type Treatment,
  type TrendLabel,
  type TrendMark,
  type TrendView,
} from '@dermomap/core';
import { INK, label, rule, stack, text, widthOf, type Block, type Part, type Pdf } from './layout';

export interface ChartContent {
  view: TrendView;
  height: number;
  /** The id of the dot to ring. */
  baselineId?: string | null;
  labels?: readonly TrendLabel[];
  treatments?: readonly Treatment[];
  /** What the legend calls each mark. */
  markNames?: Partial<Record<TrendMark, string>>;
  baselineName?: string;
}

const AXIS_HEIGHT = 14;
const BAND_HEIGHT = 11;
const DOT = 2.25;
const colorOf = (index: number): string => INK.series[index % INK.series.length] ?? INK.accent;

function drawDot(pdf: Pdf, dot: { mark: TrendMark; x: number; y: number }, color: string): void {
  pdf
    .path(markerPath(dot, DOT))
    .lineWidth(1)
    .fillAndStroke(dot.mark === 'signed' ? color : 'white', color);
}

function drawRing(pdf: Pdf, x: number, y: number): void {
  pdf
    .circle(x, y, 2.2 * DOT)
    .lineWidth(0.5)
    .stroke(INK.text);
}

interface Key {
  name: string;
  draw(pdf: Pdf, x: number, y: number): void;
}

/** Keys in rows, as many to a row as fit. */
function legend(keys: readonly Key[]): Part {
  const [swatch, height] = [13, 11];
  const span = ({ name }: Key): number => swatch + widthOf(name, 'small') + 9;
  return (width) => {
    const rows: Key[][] = [];
    for (const key of keys) {
      const row = rows.at(-1);
      if (row && [...row, key].reduce((sum, each) => sum + span(each), 0) <= width) row.push(key);
      else rows.push([key]);
    }
    return rows.map((row) => ({
      height,
      draw(pdf, x, y) {
        for (const key of row) {
          key.draw(pdf, x + 5, y + height / 2);
          label(pdf, key.name, 'small', x + swatch, y + height / 2);
          x += span(key);
        }
      },
    }));
  };
}

function keysOf({ view, baselineId, markNames, baselineName }: ChartContent): Key[] {
  const values = view.series.flatMap((series) => series.values);
  const lines = view.series.map(({ label: name, everyday }, index): Key => ({
    name: translated(markNames && everyday ? everyday : name),
    draw: (pdf, x, y) =>
      pdf
        .moveTo(x - 5, y)
        .lineTo(x + 5, y)
        .lineWidth(1.25)
        .stroke(colorOf(index)),
  }));
  const marks = [...new Set(values.map(({ mark }) => mark))].map((mark): Key => ({
    name: markNames?.[mark] ?? MARK_NAMES[mark],
    draw: (pdf, x, y) => drawDot(pdf, { mark, x, y }, colorOf(0)),
  }));
  const ringed = baselineName && values.some(({ id }) => id === baselineId);
  return [
    ...(view.series.some(({ tag }) => tag) ? [] : lines),
    ...marks,
    ...(ringed ? [{ name: baselineName, draw: drawRing }] : []),
  ];
}

function drawBands(pdf: Pdf, { bands }: ChartLayout, top: number, width: number): void {
  for (const [row, band] of bands.entries()) {
    const y = top + row * BAND_HEIGHT;
    pdf.roundedRect(band.x, y, band.width, BAND_HEIGHT - 1.5, 2).fill(INK.band);
    // The whole name stands among the facts above, so one line of it will do here.
    const name = treatmentName(band.treatment);
    const x = Math.max(0, Math.min(band.x + 3, width - widthOf(name, 'cell') - 3));
    text(name, 'cell')(width - x)[0]?.draw(pdf, x, y - 0.5);
  }
}

/** A trend as the app draws it, with treatments as bands under the time axis, and a legend. */
export function chart(content: ChartContent): Part {
  const { view, height, baselineId, labels = [], treatments = [] } = content;
  const names = view.ticks.map((tick) => translated(view.names?.[tick] ?? `${tick}`));
  return (width) => {
    const left = Math.max(...names.map((name) => widthOf(name, 'small'))) + 4;
    const frame = { left, right: width, top: 8, bottom: height - AXIS_HEIGHT };
    const layout = layOutChart(
      view,
      labels.map(({ date }) => date),
      frame,
      treatments,
    );
    const shown = labels.filter(({ date }) => layout.shows(date));
    const draw: Block['draw'] = (pdf, x, y) => {
      pdf.save().translate(x, y);
      for (const tick of layout.valueTicks) {
        rule(pdf, left, tick.y, width - left);
        label(pdf, translated(tick.label), 'small', left - 3, tick.y, 'right');
      }
      for (const tick of layout.dateTicks) {
        pdf
          .moveTo(tick.x, frame.bottom)
          .lineTo(tick.x, frame.bottom + 2.5)
          .lineWidth(0.5)
          .stroke(INK.muted);
        label(
          pdf,
          tick.label,
          'small',
          Math.min(tick.x, width - widthOf(tick.label, 'small') / 2),
          frame.bottom + 7.5,
          'center',
        );
      }
      for (const [index, { date }] of shown.entries()) {
        const at = layout.xOf(date);
        pdf
          .moveTo(at, frame.top)
          .lineTo(at, frame.bottom)
          .lineWidth(0.5)
          .dash(2, { space: 2 })
          .stroke(INK.muted)
          .undash();
        label(pdf, String(index + 1), 'small', at, frame.top - 5, 'center');
      }
      for (const [index, { path, dots, tag }] of layout.lines.entries()) {
        if (dots.length > 1) pdf.path(path).lineWidth(1.25).stroke(colorOf(index));
        for (const dot of dots) drawDot(pdf, dot, colorOf(index));
        for (const dot of dots) if (dot.id === baselineId) drawRing(pdf, dot.x, dot.y);
        if (tag) label(pdf, translated(tag.text), 'cell', tag.x, tag.y);
      }
      drawBands(pdf, layout, height, width);
      pdf.restore();
    };
    const band: Key = {
      name: 'Treatment',
      draw: (pdf, x, y) => pdf.roundedRect(x - 5, y - 3, 10, 6, 2).fill(INK.band),
    };
    return stack(
      () => [{ height: height + layout.bands.length * BAND_HEIGHT + 2, draw, leads: true }],
      legend([...keysOf(content), ...(layout.bands.length > 0 ? [band] : [])]),
      shown.length > 0 &&
        text(shown.map((each, index) => `${index + 1}: ${isolated(each.text)}`).join('; '), 'small'),
    )(width);
  };
}
