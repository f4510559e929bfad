import { randomUUID } from 'node:crypto';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

const { TEST_DATABASE_URL, TEST_S3_ENDPOINT, TEST_S3_ACCESS_KEY_ID, TEST_S3_SECRET_ACCESS_KEY } = process.env;

/** True under `npm run test:scaled`. */
export const onPostgres = Boolean(TEST_DATABASE_URL);

export interface Storage {
  folder: string;
  /** The settings that put a server on this storage. */
  env: Record<string, string>;
  remove(): Promise<void>;
}

async function onPostgresServer(statement: string) {
  const { default: pg } = await import('pg');
  const client = new pg.Client(TEST_DATABASE_URL);
  await client.connect();
  await client.query(statement).finally(() => client.end());
}

async function newBucket(Bucket: string, endpoint: string) {
  const { S3Client, CreateBucketCommand } = await import('@aws-sdk/client-s3');
  const credentials = { accessKeyId: TEST_S3_ACCESS_KEY_ID!, secretAccessKey: TEST_S3_SECRET_ACCESS_KEY! };
  const client = new S3Client({ endpoint, region: 'us-east-1', forcePathStyle: true, credentials });
  await client.send(new CreateBucketCommand({ Bucket })).finally(() => client.destroy());
  return {
    S3_BUCKET: Bucket,
    S3_ENDPOINT: endpoint,
    S3_ACCESS_KEY_ID: credentials.accessKeyId,
    S3_SECRET_ACCESS_KEY: credentials.secretAccessKey,
  };
}

/** A temporary folder; and, under `npm run test:scaled` and unless `embedded`, a new database and bucket. */
export async function newStorage({ embedded = false } = {}): Promise<Storage> {
  const folder = await mkdtemp(join(tmpdir(), 'dermomap-'));
  const name = `test${randomUUID().replaceAll('-', '')}`;
  const env: Record<string, string> = {
    DERMOMAP_DATA: join(folder, 'data'),
    DERMOMAP_KEY_FILE: join(folder, 'key'),
  };
  if (TEST_DATABASE_URL && !embedded) {
    await onPostgresServer(`create database ${name}`);
    env.DATABASE_URL = new URL(`/${name}`, TEST_DATABASE_URL).href;
  }
  if (TEST_S3_ENDPOINT && !embedded) Object.assign(env, await newBucket(name, TEST_S3_ENDPOINT));
  return { folder, env, remove: () => rm(folder, { recursive: true, force: true }) };
}
