import { invalid, type Photo } from '@dermomap/core';
import { loadSharp } from '../../platform/images/sharp';
import type { Store } from '../../platform/store/store';
import { offThread } from '../../platform/workers';
import type { Document, draw, Output, plan } from './documents';

const THREADS = 2;
const PHOTOS_AT_ONCE = 3;

/** The longer side of a photo, which at each document's printed size leaves room to zoom on a screen. */
const PRINT_PIXELS: Record<Document['kind'], number> = {
  summary: 720,
  report: 560,
  visit: 800,
  patient: 640,
  comparison: 1600,
};

// Laying a document out takes long enough to stall other users, and pdfkit and its fonts would slow the start.
const worker = offThread<{ plan: typeof plan; draw: typeof draw }>(
  new URL('./export.worker.js', import.meta.url),
  THREADS,
);

async function loadPrints(
  { services }: Store,
  photos: readonly Photo[],
  pixels: number,
): Promise<Map<string, Uint8Array>> {
  const sharp = await loadSharp();
  const prints = new Map<string, Uint8Array>();
  const queue = photos.values();
  async function work(): Promise<void> {
    for (const { id, media_key } of queue) {
      if (!media_key) continue;
      const small = sharp(await services.photos.read(media_key, 'preview'))
        .resize(pixels, pixels, { fit: 'inside', withoutEnlargement: true })
        .jpeg({ quality: pixels > 1000 ? 92 : 70 });
      prints.set(id, await small.toBuffer());
    }
  }
  await Promise.all(Array.from({ length: PHOTOS_AT_ONCE }, work));
  return prints;
}

export interface Printed {
  /** One PDF, or a JPEG for each page. */
  files: Buffer[];
  /** What it shows, for the audit log. */
  photoIds: string[];
  encounter_ids: string[];
}

/** Makes a document on another thread. It checks nobody's access and audits nothing. */
export async function print(
  store: Store,
  document: Document,
  output: Output = 'pdf',
  language = 'en',
): Promise<Printed> {
  const { name, phone, paper, time_zone } = await store.practice();
  const setting = {
    practice: { name, phone, paper, time_zone },
    author: store.actor.name,
    now: store.now(),
    language,
  };
  const job = { document, setting };
  const planned = await worker('plan', job);
  if ('refused' in planned) throw invalid(...planned.refused);
  const prints = await loadPrints(store, planned.photos, PRINT_PIXELS[document.kind]);
  const files = await worker('draw', { ...job, prints, output });
  return {
    files: files.map((file) => Buffer.from(file.buffer, file.byteOffset, file.length)),
    photoIds: [...prints.keys()],
    encounter_ids: planned.encounter_ids,
  };
}
