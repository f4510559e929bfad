import {
  ANGLES,
  changeInWords,
  formatDate,
  totalInWords,
  sharedTrends,
  type CompanionRecord,
} from '@dermomap/core';
import type { PhotoLibrary } from '../../../platform/images/library';
import { photoSetsOf } from './photoSets';
import { drawChart } from './chart';
import { drawTiles, loadPrints } from './photos';
import { drawInputs, drawTotals } from './score';
import { Sheet } from './sheet';

/** A patient's own copy. It is given nothing but the companion record, so it can show nothing else. */
export async function renderPatientRecord(
  record: CompanionRecord,
  library: PhotoLibrary,
  now: string,
): Promise<Buffer> {
  const { patient, practice, visits, receipts, definitions, baselines } = record;
  const sets = photoSetsOf(record);
  const trends = sharedTrends({ visits, definitions, baselines });
  const prints = await loadPrints(
    library,
    sets.flatMap((set) => set.photos.map(({ photo }) => photo)),
  );

  const sheet = new Sheet('Your record');
  sheet.text([practice.name, practice.phone].filter(Boolean).join(' · '), 'overline');
  sheet.text('Your record', 'title');
  sheet.y += 4;
  sheet.facts([
    ['Name', patient.display_name],
    ['Downloaded', formatDate(now.slice(0, 10))],
    [
      'What it holds',
      'The visits that your clinic has shared with you, and the photos that you sent from home.',
    ],
    ['Photos', sets.length > 0 ? 'The folders beside this file hold each photo at full size.' : 'None yet.'],
  ]);

  for (const trend of trends) {
    sheet.heading(`${trend.definition.name} over time`, trend.points.length > 1 ? 210 : 80);
    sheet.text(trend.definition.patient_summary);
    sheet.y += 4;
    drawChart(sheet, trend);
    drawTotals(sheet, trend, trend.points);
  }

  for (const { id, date, title, photos } of sets) {
    const receipt = receipts.find((sent) => sent.id === id);
    const retakes = receipt?.retake_angles.map((angle) => ANGLES[angle].everyday).join(', ');
    sheet.heading(`${title}, ${formatDate(date)}`, photos.length > 0 ? 170 : 40);
    sheet.facts([
      ['From your clinic', visits.find((visit) => visit.id === id)?.release_message],
      ['Your note', receipt?.patient_note],
      ['Retake asked for', retakes && [retakes, receipt?.retake_reason].filter(Boolean).join('. ')],
    ]);
    sheet.y += 4;
    drawTiles(
      sheet,
      prints,
      photos.map(({ photo, name }) => ({ photo, title: name })),
    );
    for (const trend of trends) {
      for (const point of trend.points.filter(({ visit }) => visit.id === id)) {
        sheet.needs(120);
        sheet.y += 6;
        sheet.text(`${point.definition.name} ${totalInWords(point)}`, 'strong');
        sheet.y += 2;
        sheet.facts([
          ['Change', changeInWords(point, trend)],
          [
            'Scored by',
            point.score.entered_by_name + (point.score.corrected ? ' (corrected after the visit)' : ''),
          ],
        ]);
        drawInputs(sheet, point, trend);
      }
    }
  }
  return sheet.finish(patient.display_name);
}
