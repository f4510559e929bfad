import { fireEvent, render, screen } from '@testing-library/react-native';
import { usePhotoUri } from '@/state';
import { Photo, PhotoVeil, PinnedPhoto, Wipe } from '.';

jest.mock('@/state', () => ({ usePhotoUri: jest.fn() }));
jest.mock('@/features/sync', () => jest.requireActual('@/components/status/PendingIcon'));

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
