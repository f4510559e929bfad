// Checks what can be checked without a phone SDK: that both native projects generate with the
// settings that protect patients, and that both bundles build. Leaves the checkout as it was.
import assert from 'node:assert/strict';
import { existsSync, readFileSync, rmSync } from 'node:fs';
import { expo } from './expo.mjs';

const inApp = (path) => new URL(`../apps/mobile/${path}`, import.meta.url);
const read = (path) => readFileSync(inApp(path), 'utf8');

const scratch = ['ios', 'android', 'dist/phone'].filter((folder) => !existsSync(inApp(folder)));

try {
  expo('prebuild', '--no-install');

  const android = read('android/app/src/main/AndroidManifest.xml');
  assert.match(android, /android:allowBackup="false"/);
  assert.match(android, /android:scheme="dermomap"/);
  assert.match(android, /c2dm\.permission\.RECEIVE" tools:node="remove"/);
  assert.doesNotMatch(read('ios/Dermomap/Dermomap.entitlements'), /aps-environment/);

  const ios = read('ios/Dermomap/Info.plist');
  assert.match(ios, /<string>dermomap<\/string>/);
  assert.doesNotMatch(ios, /NSMicrophoneUsageDescription/);
  for (const use of ['Camera', 'PhotoLibrary', 'Motion', 'FaceID']) {
    assert.match(ios, new RegExp(`NS${use}UsageDescription</key>\\s*<string>Dermomap `));
  }

  // The Hermes compiler is not published for Linux on Arm.
  const bytecode = process.platform === 'linux' && process.arch === 'arm64' ? ['--no-bytecode'] : [];
  expo('export', '--platform', 'ios', '--platform', 'android', '--output-dir', 'dist/phone', ...bytecode);
} finally {
  for (const folder of scratch) rmSync(inApp(folder), { recursive: true, force: true });
}
