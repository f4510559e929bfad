// Bundles core and the server into dist/. Packages that the root lists as dependencies stay outside the bundle.
import { mkdirSync, readdirSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { basename, join } from 'node:path';
import { fileURLToPath } from 'node:url';
import { build } from 'esbuild';

const root = fileURLToPath(new URL('..', import.meta.url));
const source = join(root, 'apps/server/src');
const outdir = join(root, 'dist');
const { dependencies } = JSON.parse(readFileSync(join(root, 'package.json'), 'utf8'));
const workers = readdirSync(source, { recursive: true }).filter((file) => file.endsWith('.worker.js'));

const { outputFiles } = await build({
  entryPoints: [
    { in: join(source, 'cli/main.ts'), out: 'dermomap' },
    ...workers.map((file) => ({ in: join(source, file), out: basename(file, '.js') })),
  ],
  outdir,
  bundle: true,
  // Keeps lazy imports lazy, which keeps the start short. Every chunk is in dist/ itself, beside the workers.
  splitting: true,
  platform: 'node',
  target: 'node20',
  format: 'esm',
  external: Object.keys(dependencies),
  write: false,
});

mkdirSync(outdir, { recursive: true });
for (const file of readdirSync(outdir)) if (file.endsWith('.js')) rmSync(join(outdir, file));
for (const { path, contents } of outputFiles) writeFileSync(path, contents, { mode: 0o755 });
