// Exports the app for browsers into dist/web, which the server serves at /app.
import { cpSync, rmSync } from 'node:fs';
import { fileURLToPath } from 'node:url';
import { compressWeb } from './compress-web.mjs';
import { expo } from './expo.mjs';

// Expo writes only inside the app's own folder.
const exported = new URL('../apps/mobile/dist/web/', import.meta.url);
const target = new URL('../dist/web/', import.meta.url);

expo('export', '--platform', 'web', '--output-dir', 'dist/web', ...process.argv.slice(2));
rmSync(target, { recursive: true, force: true });
cpSync(exported, target, { recursive: true });
compressWeb(fileURLToPath(target));
