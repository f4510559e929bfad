import { fireEvent, render, screen } from '@testing-library/react-native';
import { PixelRatio, StyleSheet } from 'react-native';
import { usePhotoUri } from '@/state';
import { Photo, PhotoVeil, PinnedPhoto, Wipe, ZoomablePhoto } from '.';

jest.mock('@/state', () => ({ usePhotoUri: jest.fn() }));

jest.mock('./useZoom', () => ({ ...jest.requireActual('./useZoom'), useZoomedPast: () => true }));

const photo = { id: 'a', media_key: 'a', width: 900, height: 1200, upload_state: 'stored' };
const layOut = () =>
  fireEvent(screen.getByTestId('frame'), 'layout', { nativeEvent: { layout: { width: 300, height: 400 } } });

beforeEach(() =>
  jest.mocked(usePhotoUri).mockReset().mockReturnValue({ uri: 'data:image/jpeg;base64,', status: 'ready' }),
);

test('a photo is cached in memory only', () => {
  render(<Photo photo={photo} label="Vertex" />);
  expect(screen.getByLabelText('Vertex').props.cachePolicy).toBe('memory');
});

test('a photo that only the server can decode says so, and is marked as pending', () => {
  jest.mocked(usePhotoUri).mockReturnValue({ status: 'after_upload' });
  render(<Photo photo={{ ...photo, upload_state: 'queued' }} />);
  expect(screen.getByLabelText('Preview after upload')).toBeTruthy();
  expect(screen.getByLabelText('Upload pending')).toBeTruthy();
});

test('a pin reports its press', () => {
  const pin = { id: 'pin', label: 'Vertex 1', x: 0.2, y: 0.3, state: 'hollow' };
  const onPinPress = jest.fn();
  render(
    <PinnedPhoto
      testID="frame"
      photo={photo}
      label="Vertex"
      pins={[pin]}
      onPinPress={onPinPress}
      onPinMove={jest.fn()}
    />,
  );
  layOut();
  fireEvent.press(screen.getByRole('button', { name: 'Pin: Vertex 1, due' }));
  expect(onPinPress).toHaveBeenCalledWith(pin);
});

test('veiled photos are not fetched until tapped, and a screen reader can then move the wipe', () => {
  render(
    <PhotoVeil on>
      <Photo photo={photo} />
      <Wipe
        testID="frame"
        before={{ photo, label: 'Before' }}
        after={{ photo: { ...photo, id: 'b' }, label: 'After' }}
      />
    </PhotoVeil>,
  );
  layOut();
  expect(usePhotoUri).not.toHaveBeenCalled();
  fireEvent.press(screen.getByRole('button', { name: 'Show hidden photo' }));
  fireEvent(screen.getByRole('slider'), 'accessibilityAction', { nativeEvent: { actionName: 'increment' } });
  expect(screen.getByRole('slider')).toHaveAccessibilityValue({ now: 60 });
});

test.each([
  [3000, 4000, 12],
  [6000, 8000, 12.6],
  [10_000, 10_000, 16.8],
])(
  'zoomed in, a photo of %d by %d is decoded to %d megapixels, which Android can draw',
  (width, height, decoded) => {
    jest.mocked(usePhotoUri).mockImplementation((_, size) => ({ uri: `data:${size}`, status: 'ready' }));
    render(<ZoomablePhoto testID="frame" photo={{ ...photo, width, height }} label="Vertex" />);
    layOut();
    const [image] = screen.UNSAFE_root.findAll(({ props }) => props.source?.uri === 'data:full');
    // expo-image decodes every pixel unless it may downscale, and then as many as its view is laid out with.
    const view = image.props.allowDownscaling && StyleSheet.flatten(screen.getByTestId('capped').props.style);
    const share = view ? Math.min(1, (view.height * PixelRatio.get()) / height) : 1;
    expect((width * height * share ** 2) / 1e6).toBeCloseTo(decoded, 1);
    if (view)
      expect(view.height * view.transform[0].scale).toBeCloseTo(Math.min(400, (300 * height) / width));
  },
);
