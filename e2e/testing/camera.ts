import { mkdir, writeFile } from 'node:fs/promises';
import { dirname } from 'node:path';
import { fileURLToPath } from 'node:url';

export const CAMERA_FEED = fileURLToPath(new URL('../../.cache/camera.mjpeg', import.meta.url));

/** Draws what Chromium's fake camera sees. One JPEG is a motion JPEG of one frame. */
export default async function drawCameraFeed() {
  const { drawScalp } = await import('../../apps/server/src/demo/drawing');
  await mkdir(dirname(CAMERA_FEED), { recursive: true });
  await writeFile(CAMERA_FEED, await drawScalp({ width: 900 }));
}
