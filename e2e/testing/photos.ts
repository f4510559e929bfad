import type { CloseUp, Encounter, Patient, Point, Rows } from '@dermomap/core';
import { expect, type Locator, type Page } from '@playwright/test';
import sharp from 'sharp';
import { drawCloseUp, drawScalp } from '../../apps/server/src/demo/drawing';
import { ok, type Client } from '../../apps/server/src/testing/client';
import { button } from '.';

let drawn: Promise<Buffer[]> | undefined;

/** A scalp, 3 wide to 4 high, and a close-up. */
export const drawings = () => (drawn ??= Promise.all([drawScalp({ width: 600 }), drawCloseUp({ seed: 1 })]));

export const addressOf = (encounter: Encounter, screen: string) =>
  `/app/patients/${encounter.patient_id}/encounters/${encounter.id}/${screen}`;

/** An encounter with a vertex photo, and a close-up at each pin: of its `site_id`, or else of a new site. */
export async function addVisit(
  client: Client,
  patient: Patient,
  date: string,
  pins: (Point & { site_id?: string })[] = [],
) {
  const [scalp, bytes] = await drawings();
  const encounter = await client.addEncounter(patient, { date });
  const photo = await client.addPhoto(encounter, { bytes: scalp });
  const closeUps: CloseUp[] = [];
  for (const { x, y, ...pin } of pins) {
    const site = {
      patient_id: patient.id,
      angle_code: 'vertex' as const,
      label: `Vertex ${closeUps.length + 1}`,
    };
    const site_id = pin.site_id ?? (await client.add('site.create', site)).id;
    const { id } = await client.addCloseUp(photo, { site_id, bytes });
    closeUps.push(ok(await client.write('close_up.update', id, { x, y })));
  }
  return { encounter, photo, closeUps };
}

/** Where a point of an unzoomed photo is on the screen. */
export async function placeOn(frame: Locator, { x, y }: Point) {
  const image = frame.locator('img').first();
  await expect.poll(() => image.evaluate((img: HTMLImageElement) => img.naturalWidth)).toBeGreaterThan(0);
  const aspect = await image.evaluate((img: HTMLImageElement) => img.naturalWidth / img.naturalHeight);
  const box = (await frame.boundingBox())!;
  const width = Math.min(box.width, box.height * aspect);
  return {
    x: box.x + box.width / 2 + (x - 0.5) * width,
    y: box.y + box.height / 2 + ((y - 0.5) * width) / aspect,
  };
}

/** Where a point of a photo is on the screen, however it is zoomed or lined up. */
export async function shownAt(frame: Locator, { x, y }: Point) {
  const picture = frame.getByTestId(/^(as-taken|lined-up)$/).last();
  return picture.evaluate(
    (element, style) => {
      const probe = element.appendChild(document.createElement('i'));
      Object.assign(probe.style, style);
      const { x, y } = probe.getBoundingClientRect();
      probe.remove();
      return { x, y };
    },
    { position: 'absolute', left: `${x * 100}%`, top: `${y * 100}%` },
  );
}

export async function middleOf(element: Locator) {
  const { x, y, width, height } = (await element.boundingBox())!;
  return { x: x + width / 2, y: y + height / 2 };
}

export const near = ({ x, y }: Point, digits = 2) => ({
  x: expect.closeTo(x, digits),
  y: expect.closeTo(y, digits),
});

export async function importFile(page: Page, name: string, buffer: Buffer) {
  const choosing = page.waitForEvent('filechooser');
  await button(page, 'Import a file').first().click();
  await (await choosing).setFiles({ name, buffer, mimeType: 'application/octet-stream' });
}

/** A table's rows, once it has this many and their files have all arrived. */
export async function storedRows(
  client: Client,
  patient: Patient,
  table: 'global_photos' | 'close_ups',
  count: number,
) {
  const rows = async (): Promise<Rows[typeof table][]> =>
    (await client.chart(patient))[table].sort((a: CloseUp, b: CloseUp) =>
      a.created_at.localeCompare(b.created_at),
    );
  await expect
    .poll(async () => (await rows()).map((row) => row.upload_state), { timeout: 30_000, intervals: [100] })
    .toEqual(Array(count).fill('stored'));
  return rows();
}

/** An image as 16 by 16 colours, upright, to tell whether two show the same thing the same way round. */
export const glance = (image: Buffer) =>
  sharp(image, { autoOrient: true }).resize(16, 16, { fit: 'fill' }).removeAlpha().raw().toBuffer();
