export { BlobDamaged, encrypted } from './encrypted';
export { fileStore } from './files';
export { memoryStore } from './memory';
export { s3Store, type S3Settings } from './s3';
export type { BlobStore } from './store';
