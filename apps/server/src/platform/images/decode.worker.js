// Plain JavaScript, so that the same file runs as a worker from the source and from the bundle.
/* global WebAssembly */
import { Buffer } from 'node:buffer';
import { parentPort, workerData } from 'node:worker_threads';

const { format, bytes, width, height, spareBytes, mostHeapBytes } = workerData;
const file = Buffer.from(bytes.buffer, bytes.byteOffset, bytes.length);
const rowBytes = width * 3;

const isAsStated = (image) => image.width === width && image.height === height;

async function fromBmp() {
  const { decode } = await import('bmp-ts');
  let image;
  try {
    image = decode(file, { toRGBA: true });
  } catch {
    return null;
  }
  if (!isAsStated(image)) return null;
  // Alpha is dropped: in most BMP files it is zero throughout, and means nothing.
  const { data } = image;
  for (let from = 0, to = 0; from < data.length; from += 4, to += 3) {
    data[to] = data[from];
    data[to + 1] = data[from + 1];
    data[to + 2] = data[from + 2];
  }
  return data;
}

/** A HEIC's coded pictures can be far larger than its header says, and the decoder has no limit to set. */
function limitHeap() {
  const { grow } = WebAssembly.Memory.prototype;
  WebAssembly.Memory.prototype.grow = function (pages) {
    if (this.buffer.byteLength + pages * 2 ** 16 > mostHeapBytes) throw new RangeError('Too large.');
    return grow.call(this, pages);
  };
}

/** The library's own `display` asks for RGBA, with which a 50-megapixel photo would not fit. */
async function fromHeic() {
  limitHeap();
  const { default: heif } = await import('libheif-js/wasm-bundle.js');
  const { heif_colorspace_RGB: rgb } = heif.heif_colorspace;
  const { heif_chroma_interleaved_RGB: interleaved } = heif.heif_chroma;
  let image;
  try {
    const { handle } = new heif.HeifDecoder().decode(file).find((one) => one.is_primary());
    [image] = (await heif.heif_js_decode_image2(handle, rgb, interleaved)).channels;
  } catch {
    return null;
  }
  if (!isAsStated(image)) return null;
  const pixels = new Uint8Array(rowBytes * height + spareBytes);
  for (let y = 0; y < height; y++) {
    pixels.set(image.data.subarray(y * image.stride, y * image.stride + rowBytes), y * rowBytes);
  }
  return pixels;
}

const pixels = await (format === 'heic' ? fromHeic() : fromBmp());
if (pixels) parentPort.postMessage(pixels.buffer, [pixels.buffer]);
