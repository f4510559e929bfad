import { randomUUID } from 'node:crypto';
import { Directory, File, Paths } from 'expo-file-system';
import { decode, encode } from 'jpeg-js';
import { createElement, useEffect, useImperativeHandle } from 'react';
import { Platform, View } from 'react-native';

function drawn(width: number, height: number, colourAt: (x: number, y: number) => ArrayLike<number>) {
  const data = new Uint8Array(width * height * 4);
  for (let at = 0; at < width * height; at++) data.set(colourAt(at % width, Math.floor(at / width)), at * 4);
  return { width, height, data };
}

const pixelOf = ({ data, width }, x: number, y: number) =>
  data.subarray((y * width + x) * 4, (y * width + x + 1) * 4);

/** Clockwise. */
function turned(image, degrees: number) {
  if (degrees === 0) return image;
  return turned(
    drawn(image.height, image.width, (x, y) => pixelOf(image, y, image.height - 1 - x)),
    degrees - 90,
  );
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
        rotate: (turn) => Object.assign(steps, { turn }),
        release() {},
        async renderAsync() {
          const from =
            typeof source === 'string' ? decode(await new File(source).bytes(), { useTArray: true }) : source;
          const { width, height, flipped, turn = 0 } = { ...from, ...steps };
          const resized = drawn(width, height, (x, y) =>
            pixelOf(from, Math.floor((x * from.width) / width), Math.floor((y * from.height) / height)),
          );
          const upright = turned(resized, turn);
          const image = drawn(upright.width, upright.height, (x, y) =>
            pixelOf(upright, flipped ? upright.width - 1 - x : x, y),
          );
          const saveAsync = async ({ compress }) => ({
            uri: leavePlainFile(new Uint8Array(encode(image, compress * 100).data)),
          });
          return { ...image, saveAsync, release() {} };
        },
      };
    },
  },
};

/** How far the phone was last leaning from upright, in degrees clockwise. */
export const phone = { leaning: 0 };

/** expo-camera turns each picture to gravity, whatever the screen does. Only iOS says how, and only if asked. */
function takePicture(facing: string, exif: boolean) {
  const turn = (facing === 'back' ? phone.leaning : 360 - phone.leaning) % 360;
  const image = turned(decode(halvedJpeg(48, 64), { useTArray: true }), turn);
  const tagged = exif && Platform.OS === 'ios' && { exif: { Orientation: [6, 3, 8, 1][turn / 90] } };
  const bytes = turn === 0 ? halvedJpeg(48, 64) : new Uint8Array(encode(image, 90).data);
  return { uri: leavePlainFile(bytes), width: image.width, height: image.height, ...tagged };
}

/** Stands in for expo-camera, with permission granted. It sees `halvedJpeg(48, 64)`, and leaves it in a plain file. */
export const camera = {
  useCameraPermissions: jest.fn(() => [{ granted: true }, jest.fn(), jest.fn()]),
  CameraView({ ref, onCameraReady, ...props }) {
    useImperativeHandle(ref, () => ({
      takePictureAsync: async ({ exif }) => takePicture(props.facing, exif),
    }));
    useEffect(() => onCameraReady(), [onCameraReady]);
    return createElement(View, { ...props, testID: 'camera' });
  },
};
