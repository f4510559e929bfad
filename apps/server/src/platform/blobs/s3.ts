import type { BlobStore } from './store';

export interface S3Settings {
  bucket: string;
  region: string;
  /** Left out for AWS itself. */
  endpoint?: string;
  accessKeyId: string;
  secretAccessKey: string;
}

async function connect({ region, endpoint, accessKeyId, secretAccessKey }: S3Settings) {
  const sdk = await import('@aws-sdk/client-s3');
  const client = new sdk.S3Client({
    region,
    endpoint,
    forcePathStyle: endpoint !== undefined,
    credentials: { accessKeyId, secretAccessKey },
    // Several S3 stores refuse the checksums that the SDK adds by default. Every blob has its own, in its seal.
    requestChecksumCalculation: 'WHEN_REQUIRED',
    responseChecksumValidation: 'WHEN_REQUIRED',
    requestHandler: { connectionTimeout: 5_000, socketTimeout: 30_000 },
  });
  return { sdk, client };
}

/** An object per blob in one bucket. The SDK loads on first use, since it would double the start-up time. */
export function s3Store(settings: S3Settings): BlobStore {
  const Bucket = settings.bucket;
  let connection: ReturnType<typeof connect> | undefined;
  const connected = () => (connection ??= connect(settings));

  return {
    async put(Key, Body) {
      const { sdk, client } = await connected();
      await client.send(new sdk.PutObjectCommand({ Bucket, Key, Body }));
    },
    async get(Key) {
      const { sdk, client } = await connected();
      try {
        const { Body } = await client.send(new sdk.GetObjectCommand({ Bucket, Key }));
        return Body ? Buffer.from(await Body.transformToByteArray()) : null;
      } catch (error) {
        if (error instanceof sdk.NoSuchKey) return null;
        throw error;
      }
    },
    async delete(Key) {
      const { sdk, client } = await connected();
      await client.send(new sdk.DeleteObjectCommand({ Bucket, Key }));
    },
    async *list() {
      const { sdk, client } = await connected();
      for await (const page of sdk.paginateListObjectsV2({ client }, { Bucket })) {
        yield* (page.Contents ?? []).flatMap(({ Key }) => Key ?? []);
      }
    },
  };
}
