// Exports the app for browsers into dist/web, which the server serves at /app.
import { cpSync, rmSync } from 'node:fs';
import { fileURLToPath } from 'node:url';
import { generateSW } from 'workbox-build';
import { compressWeb } from './compress-web.mjs';
import { expo } from './expo.mjs';

// Expo writes only inside the app's own folder.
const exported = new URL('../apps/mobile/dist/web/', import.meta.url);
const target = new URL('../dist/web/', import.meta.url);

expo('export', '--platform', 'web', '--output-dir', 'dist/web', ...process.argv.slice(2));
rmSync(target, { recursive: true, force: true });
cpSync(exported, target, { recursive: true });

// The worker caches the app's own files, so that it reloads offline. It has no rule for the API or photos.
await generateSW({
  globDirectory: fileURLToPath(target),
  globPatterns: ['**/*.{html,js,css,ttf,woff2,png,ico,wav,mp3}', 'manifest.json'],
  // Fonts are exported under assets/node_modules, which the default would leave out.
  globIgnores: [],
  swDest: fileURLToPath(new URL('sw.js', target)),
  maximumFileSizeToCacheInBytes: 20 * 1024 * 1024,
  dontCacheBustURLsMatching: /^(_expo\/static|assets)\//,
  navigateFallback: 'index.html',
  inlineWorkboxRuntime: true,
  clientsClaim: true,
  sourcemap: false,
});
compressWeb(fileURLToPath(target));
