// Builds what the package ships. The web app takes a minute or two, so it is exported only when its sources changed.
import { createHash } from 'node:crypto';
import { existsSync, readdirSync, readFileSync, statSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { fileURLToPath } from 'node:url';

const root = fileURLToPath(new URL('..', import.meta.url));
const stamp = join(root, 'dist/web.sha256');
const below = (folder, recursive) =>
  readdirSync(join(root, folder), { recursive }).map((file) => join(root, folder, file));

const sources = [
  join(root, 'package-lock.json'),
  ...['apps/mobile', 'scripts'].flatMap((folder) => below(folder, false)),
  ...['app', 'src', 'assets', 'public'].flatMap((folder) => below(`apps/mobile/${folder}`, true)),
  ...below('packages/core/src', true),
].filter((file) => statSync(file).isFile());

const hash = createHash('sha256');
for (const file of sources.sort()) hash.update(file).update(readFileSync(file));
const digest = hash.digest('hex');

await import('./build-server.mjs');
if (!existsSync(join(root, 'dist/web')) || !existsSync(stamp) || readFileSync(stamp, 'utf8') !== digest) {
  await import('./build-web.mjs');
  writeFileSync(stamp, digest);
}
