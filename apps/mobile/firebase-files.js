const { existsSync } = require('node:fs');
const path = require('node:path');

const FILES = { android: './google-services.json', ios: './GoogleService-Info.plist' };
const missing = Object.values(FILES).filter((file) => !existsSync(path.join(__dirname, file)));

if (missing.length === 1) {
  throw new Error(`Crash reports need both Firebase files in apps/mobile. ${missing[0]} is missing.`);
}

/** The practice's Firebase files. Without them, Firebase is left out of the phone builds. */
module.exports = { firebaseFiles: missing.length === 0 ? FILES : undefined };
