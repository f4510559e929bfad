import { fileURLToPath } from 'node:url';
import { defineConfig } from 'vitest/config';

export default defineConfig({
  resolve: { alias: { '@': fileURLToPath(new URL('./apps/mobile/src', import.meta.url)) } },
  test: {
    // In the app, `.test.ts` runs here on Node and `.phone.test.ts(x)` runs under Jest's phone presets.
    include: ['packages/core/src/**/*.test.ts', 'apps/*/src/**/*.test.ts', 'tests/**/*.test.ts'],
    exclude: ['**/node_modules/**', '**/*.phone.test.ts'],
    testTimeout: 60_000,
    hookTimeout: 60_000,
  },
});
