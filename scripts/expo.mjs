import { spawnSync } from 'node:child_process';
import { createRequire } from 'node:module';
import { fileURLToPath } from 'node:url';

const app = new URL('../apps/mobile/', import.meta.url);
const cli = createRequire(app).resolve('expo/bin/cli');

/** Runs Expo's command in the app's folder, without network or telemetry. Throws if it fails. */
export function expo(...args) {
  const { status } = spawnSync(process.execPath, [cli, ...args], {
    cwd: fileURLToPath(app),
    env: { ...process.env, CI: '1', EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
    stdio: 'inherit',
  });
  if (status !== 0) throw new Error(`expo ${args.join(' ')} failed.`);
}
