import { join } from 'node:path';
import { blame, type Config } from '../settings/config';
import { openDatabase } from '../db/open';
import type { Db } from '../db/schema';
import type { Keys } from '../settings/keys';
import { senderOf, smtpMailer, type Mailer } from '../mail/mailer';
import { encrypted, fileStore, s3Store, type BlobStore } from '../blobs';
import { photoLibrary, type PhotoLibrary } from '../images/library';

/** All that the server needs from outside itself. */
export interface Services {
  config: Config;
  keys: Keys;
  /** Unscoped: for sign-in and background work. A practice's records are reached through a `Store`. */
  db: Db;
  /** Takes and gives plain bytes, and stores them encrypted. */
  blobs: BlobStore;
  photos: PhotoLibrary;
  /** Null when there is no mail server. */
  mailer: Mailer | null;
  clock(): Date;
}

/** What tests and the demo put in place of the real thing. A blob store given here is still encrypted. */
export type Replacements = Partial<Pick<Services, 'blobs' | 'mailer' | 'clock'>>;

export const photoFolder = ({ dataDir }: Config): string => join(dataDir, 'photos');

/** Opens the data. Close it with `services.db.destroy()`. */
export async function openServices(config: Config, replacements: Replacements = {}): Promise<Services> {
  const {
    blobs = config.s3 ? s3Store(config.s3) : fileStore(photoFolder(config)),
    mailer = config.smtpUrl ? smtpMailer(config.smtpUrl, senderOf(config)) : null,
    clock = () => new Date(),
  } = replacements;
  // Asking for a photo that is not there shows a wrong bucket or key now, and not at the first upload.
  if (config.s3) await blobs.get('start-check').catch(blame('The store at S3_BUCKET'));
  const { db, keys } = await openDatabase(config);
  const sealed = encrypted(blobs, keys.photos);
  return { config, keys, db, blobs: sealed, photos: photoLibrary(sealed), mailer, clock };
}
