import { act, fireEvent, render, screen, waitFor } from '@testing-library/react-native';
import { useCameraPermissions } from 'expo-camera';
import { NavigationContext } from 'expo-router/react-navigation';
import { Accelerometer } from 'expo-sensors';
import { createRef } from 'react';
import { Linking, Platform } from 'react-native';
import { pixelsOf, preparePhoto } from '@/services/import';
import { halvedJpeg, phone, plainFiles } from '@/testing/photos';
import { CameraStage } from './CameraStage';
import { PhotoReview } from './PhotoReview';

jest.mock('expo-router', () => ({ ...jest.requireActual('expo-router'), useIsFocused: () => true }));
jest.mock('expo-image-manipulator', () => require('@/testing/photos').manipulator);
jest.mock('expo-camera', () => require('@/testing/photos').camera);
jest.mock('@/components/photo/usePicture', () => ({
  usePicture: () => ({ uri: 'data:image/jpeg;base64,' }),
}));

const outline = { photo: { id: 'earlier' }, label: 'Outline · 6 Jan 2026' };

test.each([
  ['back', undefined],
  ['front', [{ scaleX: -1 }]],
])(
  'the %s camera mirrors its outline with its preview, never its photo, and leaves no plain file',
  async (facing, transform) => {
    const camera = createRef();
    render(<CameraStage ref={camera} facing={facing} outline={outline} onImport={jest.fn()} />);
    expect(screen.getByTestId('camera').props).toMatchObject({ facing, mirror: false });
    expect(Object.assign({}, ...[screen.getByTestId('outline').props.style].flat()).transform).toEqual(
      transform,
    );
    expect(Buffer.compare((await camera.current.shoot()).bytes, halvedJpeg(48, 64))).toBe(0);
    expect(plainFiles()).toEqual([]);
  },
);

test('the level follows the accelerometer', () => {
  render(<CameraStage onImport={jest.fn()} />);
  const [report] = jest.mocked(Accelerometer.addListener).mock.lastCall;
  const z = Platform.OS === 'ios' ? -1 : 1;
  act(() => report({ x: 0.3, y: 0, z }));
  expect(screen.getByText('Tilt to centre the dot')).toBeTruthy();
  act(() => report({ x: 0.01, y: 0, z }));
  expect(screen.getByText('Phone is level')).toBeTruthy();
});

test('a refused camera explains the need, links to settings and offers both imports', () => {
  jest.mocked(useCameraPermissions).mockReturnValueOnce([{ granted: false }, jest.fn(), jest.fn()]);
  const openSettings = jest.spyOn(Linking, 'openSettings').mockResolvedValue();
  const onImport = jest.fn();
  render(<CameraStage onImport={onImport} />);
  expect(screen.getByText(/needs the camera/)).toBeTruthy();
  for (const name of ['Open settings', 'Import from library', 'Import a file']) {
    fireEvent.press(screen.getByRole('button', { name }));
  }
  expect(openSettings).toHaveBeenCalled();
  expect(onImport.mock.calls).toEqual([['library'], ['files']]);
});

test('review flips the photo, and keeps it when saving fails', async () => {
  const photo = await preparePhoto({ name: 'a.jpg', bytes: halvedJpeg() });
  const onAccept = jest.fn().mockRejectedValueOnce(new Error('The device is full.'));
  render(<PhotoReview photo={photo} onAccept={onAccept} onRetake={jest.fn()} />);
  fireEvent.press(screen.getByRole('button', { name: 'Use photo' }));
  await screen.findByText('The device is full.');
  expect(onAccept).toHaveBeenLastCalledWith(photo);

  fireEvent.press(screen.getByRole('checkbox', { name: 'Flip' }));
  fireEvent.press(screen.getByRole('button', { name: 'Use photo' }));
  await waitFor(() => expect(onAccept).toHaveBeenCalledTimes(2));
  const [red, , blue] = (await pixelsOf(onAccept.mock.lastCall[0], 8)).data;
  expect(blue).toBeGreaterThan(red);
});

/** The colour of each corner, clockwise from the top left, and whether the photo is taller than wide. */
async function lookOf(file) {
  const { data, width, height } = await pixelsOf(await preparePhoto(file), 12);
  const corners = [0, width - 1, width * height - 1, width * (height - 1)];
  return [corners.map((at) => (data[at * 4] > data[at * 4 + 2] ? 'red' : 'blue')).join(' '), height > width];
}

describe.each(['back', 'front'])('the %s camera', (facing) => {
  afterEach(() => (phone.leaning = 0));

  test.each([0, 90, 180, 270])(
    'stays in portrait when the phone leaned %d° before lying flat',
    async (leaning) => {
      const [camera, navigation] = [createRef(), { setOptions: jest.fn() }];
      jest.mocked(Accelerometer.addListener).mockClear();
      const { unmount } = render(
        <NavigationContext value={navigation}>
          <CameraStage ref={camera} facing={facing} onImport={jest.fn()} />
        </NavigationContext>,
      );
      phone.leaning = leaning;
      const radians = (leaning * Math.PI) / 180;
      const leaned = { x: -0.6 * Math.sin(radians), y: 0.6 * Math.cos(radians), z: 0.8 };
      const flat = { x: -leaned.x / 10, y: -leaned.y / 10, z: 1 };
      for (const [report] of jest.mocked(Accelerometer.addListener).mock.calls)
        act(() => [leaned, flat].forEach(report));

      expect(await lookOf(await camera.current.shoot())).toEqual(['red blue blue red', true]);
      expect(plainFiles()).toEqual([]);
      unmount();
      expect(navigation.setOptions.mock.calls).toEqual([
        [{ orientation: 'portrait_up' }],
        [{ orientation: 'default' }],
      ]);
    },
  );
});

test.each([false, true])('review turns what it shows clockwise (flipped first: %s)', async (flipped) => {
  const onAccept = jest.fn();
  const photo = await preparePhoto({ name: 'a.jpg', bytes: halvedJpeg() });
  render(<PhotoReview photo={photo} onAccept={onAccept} onRetake={jest.fn()} />);
  if (flipped) fireEvent.press(screen.getByRole('checkbox', { name: 'Flip' }));
  fireEvent.press(screen.getByRole('button', { name: 'Rotate' }));
  fireEvent.press(screen.getByRole('button', { name: 'Use photo' }));
  await waitFor(() => expect(onAccept).toHaveBeenCalled());
  expect(await lookOf(onAccept.mock.lastCall[0])).toEqual([
    flipped ? 'blue blue red red' : 'red red blue blue',
    true,
  ]);
});
