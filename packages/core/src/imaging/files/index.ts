export * from './check';
export { JPEG_END, jpegSegments, pngChunks, viewOf } from './containers';
export { bmpSize, isJpegMetadata, type ImageFormat } from './headers';
