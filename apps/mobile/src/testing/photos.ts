import { randomUUID } from 'node:crypto';
import { Directory, File, Paths } from 'expo-file-system';
import { decode, encode } from 'jpeg-js';
import { createElement, useEffect, useImperativeHandle } from 'react';
import { View } from 'react-native';

function drawn(width: number, height: number, colourAt: (x: number, y: number) => ArrayLike<number>) {
  const data = new Uint8Array(width * height * 4);
  for (let at = 0; at < width * height; at++) data.set(colourAt(at % width, Math.floor(at / width)), at * 4);
  return { width, height, data };
}

/** Red on the left and blue on the right. */
export function halvedJpeg(width = 64, height = 48) {
  const image = drawn(width, height, (x) => (x < width / 2 ? [220, 0, 0, 255] : [0, 0, 220, 255]));
  return new Uint8Array(encode(image, 90).data);
}

/** Writes a file in the cache, as the camera and the pickers do, and gives its address. */
export function leavePlainFile(bytes: Uint8Array) {
  const file = new File(Paths.cache, randomUUID());
  file.create({ intermediates: true });
  file.write(bytes);
  return file.uri;
}

export function plainFiles(folder = new Directory(Paths.cache)): string[] {
  return folder.list().flatMap((entry) => (entry instanceof Directory ? plainFiles(entry) : [entry.uri]));
}

/** Stands in for expo-image-manipulator. It reads and writes real JPEGs, and no other format. */
export const manipulator = {
  SaveFormat: { JPEG: 'jpeg' },
  ImageManipulator: {
    manipulate(source) {
      const steps = {};
      return {
        resize: (size) => Object.assign(steps, size),
        flip: () => Object.assign(steps, { flipped: true }),
        release() {},
        async renderAsync() {
          const from =
            typeof source === 'string' ? decode(await new File(source).bytes(), { useTArray: true }) : source;
          const { width, height, flipped } = { ...from, ...steps };
          const image = drawn(width, height, (x, y) => {
            const column = Math.floor(((flipped ? width - 1 - x : x) * from.width) / width);
            const at = (Math.floor((y * from.height) / height) * from.width + column) * 4;
            return from.data.subarray(at, at + 4);
          });
          const saveAsync = async ({ compress }) => ({
            uri: leavePlainFile(new Uint8Array(encode(image, compress * 100).data)),
          });
          return { ...image, saveAsync, release() {} };
        },
      };
    },
  },
};

/** Stands in for expo-camera, with permission granted. Each picture is `halvedJpeg`, left in a plain file. */
export const camera = {
  useCameraPermissions: jest.fn(() => [{ granted: true }, jest.fn(), jest.fn()]),
  CameraView({ ref, onCameraReady, ...props }) {
    useImperativeHandle(ref, () => ({
      takePictureAsync: async () => ({ uri: leavePlainFile(halvedJpeg()) }),
    }));
    useEffect(() => onCameraReady(), [onCameraReady]);
    return createElement(View, { ...props, testID: 'camera' });
  },
};
