import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { act, fireEvent, render as renderAlone, screen } from '@testing-library/react-native';
import { BackHandler, Modal, Platform } from 'react-native';
import {
  ConfirmHost,
  DateField,
  Dialog,
  OverlayHost,
  SchemeScope,
  SelectField,
  Text,
  useConfirm,
  useTheme,
} from '.';

const render = (element) => renderAlone(element, { wrapper: OverlayHost });

test('a date in 1948 can be chosen when only a latest date is given', () => {
  const onChange = jest.fn();
  render(<DateField label="Date of birth" value="" max="2027-01-06" onChange={onChange} />);
  fireEvent.press(screen.getByRole('button', { name: 'Date of birth' }));

  const picker =
    Platform.OS === 'ios'
      ? screen.UNSAFE_getByType('DateTimePicker').props
      : DateTimePickerAndroid.open.mock.lastCall[0];
  const birthday = new Date(1948, 2, 14);
  expect(picker.minimumDate < birthday).toBe(true);
  act(() => picker.onValueChange({}, birthday));
  if (Platform.OS === 'ios') fireEvent.press(screen.getByRole('button', { name: 'Done' }));

  expect(onChange).toHaveBeenCalledWith('1948-03-14');
});

test("a select field hands over the option picked in the phone's picker", () => {
  const onChange = jest.fn();
  const options = [
    { value: 'female', label: 'Female' },
    { value: 'male', label: 'Male' },
  ];
  render(<SelectField label="Sex" options={options} value={undefined} onChange={onChange} />);
  if (Platform.OS === 'ios') fireEvent.press(screen.getByRole('button', { name: 'Sex' }));
  fireEvent(screen.UNSAFE_getByProps({ mode: 'dropdown' }), 'valueChange', 'male');
  expect(onChange).toHaveBeenCalledWith('male');
});

test.each([
  ['Delete', true],
  ['Cancel', false],
  ['Close', false],
])('pressing %s answers a question with %s', async (name, expected) => {
  let confirm;
  function Asker() {
    confirm = useConfirm();
    return <ConfirmHost />;
  }
  render(<Asker />);
  let answer;
  act(() => void (answer = confirm({ title: 'Delete this photo?', confirmLabel: 'Delete' })));
  fireEvent.press(screen.getByRole('button', { name }));
  expect(await answer).toBe(expected);
  expect(screen.queryByText('Delete this photo?')).toBeNull();
});

describe('a question over an open dialog', () => {
  let confirm;
  function Scheme() {
    return <Text>{useTheme().scheme}</Text>;
  }
  function Asker({ onClose, user = 'first' }) {
    confirm = useConfirm();
    return (
      <>
        <SchemeScope value="dark">
          <Dialog title="Label" onClose={onClose}>
            <Scheme />
          </Dialog>
        </SchemeScope>
        <ConfirmHost key={user} />
      </>
    );
  }
  function ask() {
    let answer;
    act(() => void (answer = confirm({ title: 'Discard?', confirmLabel: 'Discard' })));
    return answer;
  }

  test('shows without a native modal, of which iOS presents one at a time', async () => {
    const listen = jest.spyOn(BackHandler, 'addEventListener');
    const onClose = jest.fn();
    render(<Asker onClose={onClose} />);
    const answer = ask();
    expect(screen.UNSAFE_queryAllByType(Modal)).toEqual([]);
    expect(screen.getByText('Discard?')).toBeTruthy();
    expect(screen.queryByText('Label')).toBeNull();

    // Android gives its back button to the latest listener.
    act(() => void listen.mock.lastCall[1]());
    expect(await answer).toBe(false);
    expect(onClose).not.toHaveBeenCalled();
    expect(screen.getByText('dark')).toBeTruthy();
  });

  test('is answered no and taken away when the user changes', async () => {
    render(<Asker />);
    const answer = ask();
    screen.rerender(<Asker user="second" />);
    expect(await answer).toBe(false);
    expect(screen.queryByText('Discard?')).toBeNull();
  });
});
