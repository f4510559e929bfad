import { layOutChart, markerPath, viewsOf, type Trend } from '@dermomap/core';
import { INK, type Sheet } from './sheet';

const HEIGHT = 130;

/** The totals over time, as the app draws them. One value is no trend, and draws nothing. */
export function drawChart(sheet: Sheet, trend: Trend): void {
  const view = viewsOf(trend).find(({ id }) => id === 'total');
  if (!view?.series.some(({ values }) => values.length > 1)) return;
  sheet.needs(HEIGHT);
  const { pdf, y: top } = sheet;
  const frame = {
    left: sheet.left + 26,
    right: sheet.left + sheet.width - 12,
    top: top + 10,
    bottom: top + HEIGHT - 26,
  };
  const { valueTicks, dateTicks, lines } = layOutChart(view, [], frame);
  for (const { y, label } of valueTicks) {
    pdf.moveTo(frame.left, y).lineTo(frame.right, y).lineWidth(0.5).stroke(INK.rule);
    sheet.text(label, 'small', { y: y - 4, width: 22, align: 'right' });
  }
  for (const { x, label } of dateTicks) {
    pdf
      .moveTo(x, frame.bottom)
      .lineTo(x, frame.bottom + 3)
      .stroke(INK.muted);
    sheet.text(label, 'small', { x: x - 30, y: frame.bottom + 6, width: 60, align: 'center' });
  }
  for (const { path, dots } of lines) {
    pdf.path(path).lineWidth(1.25).stroke(INK.accent);
    for (const dot of dots) {
      pdf.path(markerPath(dot, 2.25)).fillAndStroke(dot.mark === 'signed' ? INK.accent : 'white', INK.accent);
    }
  }
  sheet.y = top + HEIGHT;
}
