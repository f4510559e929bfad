// What the export worker does. Each document is composed twice: once to list its photos, and once to draw it.
import {
  activateLanguage,
  loadLanguage,
  Refusal,
  type CompanionRecord,
  type FieldError,
  type Photo,
} from '@dermomap/core';
import { pdfOf, posterOf } from '../pdf/pages';
import { Gallery, type Prints } from '../pdf/photos';
import type { ReportRequest } from './choices';
import { comparison, type ComparisonRequest } from './comparison';
import { patientRecord } from './patientRecord';
import { report } from './report';
import type { Setting } from './setting';
import { summary } from './summary';
import { visit } from './visit';
import type { VisitRequest } from './visitNote';

export type Document =
  | ({ kind: 'summary' | 'report' } & ReportRequest)
  | ({ kind: 'visit' } & VisitRequest)
  | ({ kind: 'comparison' } & ComparisonRequest)
  | { kind: 'patient'; record: CompanionRecord };

/** `preview` and `image` give a JPEG of each page. */
export type Output = 'pdf' | 'preview' | 'image';

interface Job {
  document: Document;
  setting: Setting;
}

const RASTER = { preview: { scale: 2, quality: 70 }, image: { scale: 5, quality: 90 } };

async function compose(
  { document, setting }: Job,
  gallery: Gallery,
): Promise<ReturnType<typeof report | typeof comparison>> {
  activateLanguage(await loadLanguage(setting.language));
  if (document.kind === 'patient') return patientRecord(document.record, setting, gallery);
  if (document.kind === 'comparison') return comparison(document, gallery);
  if (document.kind === 'visit') return visit(document, setting, gallery);
  return { summary, report }[document.kind](document, setting, gallery);
}

export async function plan(
  job: Job,
): Promise<{ photos: Photo[]; encounter_ids: string[] } | { refused: FieldError[] }> {
  const gallery = new Gallery();
  try {
    const { encounter_ids } = await compose(job, gallery);
    return { photos: [...gallery.photos.values()], encounter_ids };
  } catch (error) {
    // An error loses its class between threads.
    if (error instanceof Refusal) return { refused: error.errors };
    throw error;
  }
}

export async function draw(job: Job & { prints: Prints; output: Output }): Promise<Uint8Array[]> {
  const { setting, prints, output } = job;
  const composed = await compose(job, new Gallery(prints));
  const pdf = await ('poster' in composed
    ? posterOf(composed.poster, composed.width)
    : pdfOf(composed, setting.practice.paper, setting.language));
  return output === 'pdf' ? [pdf] : (await import('../pdf/raster')).imagesOf(pdf, RASTER[output]);
}
