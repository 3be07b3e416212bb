import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { act, fireEvent, render, screen } from '@testing-library/react-native';

import { AndroidDateTimePicker } from './AndroidDateTimePicker';
import { IosDateTimePicker } from './IosDateTimePicker';

jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: 'DateTimePicker',
  DateTimePickerAndroid: { open: jest.fn(), dismiss: jest.fn() },
}));
jest.mock('expo-localization', () => ({ getCalendars: () => [{ uses24hourClock: true }] }));

// Jest runs in Europe/Paris, where this instant is still 26 August in UTC.
const JUST_AFTER_MIDNIGHT = new Date(2027, 7, 27, 0, 15);

const createProps = (overrides = {}) => ({
  mode: 'date',
  value: '2027-08-20',
  locale: 'en-GB',
  labels: { title: 'Date', confirm: 'Done', cancel: 'Cancel' },
  onConfirm: jest.fn(),
  onCancel: jest.fn(),
  ...overrides,
});

beforeEach(() => jest.clearAllMocks());

describe.each([
  ['date', '2027-08-20', '2027-08-27'],
  ['time', '12:00', '00:15'],
])('in %s mode', (mode, value, expected) => {
  test('iOS confirms the local value', () => {
    const props = createProps({ mode, value });
    render(<IosDateTimePicker {...props} />);
    act(() => screen.UNSAFE_getByType(DateTimePicker).props.onValueChange({}, JUST_AFTER_MIDNIGHT));
    fireEvent.press(screen.getByText('Done'));
    expect(props.onConfirm).toHaveBeenCalledWith(expected);
  });

  test('Android confirms the local value', () => {
    const props = createProps({ mode, value });
    render(<AndroidDateTimePicker {...props} />);
    DateTimePickerAndroid.open.mock.calls[0][0].onValueChange({}, JUST_AFTER_MIDNIGHT);
    expect(props.onConfirm).toHaveBeenCalledWith(expected);
  });
});

test('the limits include the whole of their days', () => {
  render(
    <AndroidDateTimePicker
      {...createProps({ minimumDate: '2027-08-01', maximumDate: '2027-08-31' })}
    />,
  );
  expect(DateTimePickerAndroid.open.mock.calls[0][0]).toMatchObject({
    minimumDate: new Date(2027, 7, 1, 0, 0),
    maximumDate: new Date(2027, 7, 31, 23, 59),
  });
});

test('a new render does not reopen the Android dialog', () => {
  render(<AndroidDateTimePicker {...createProps()} />);
  screen.rerender(<AndroidDateTimePicker {...createProps()} />);
  expect(DateTimePickerAndroid.open).toHaveBeenCalledTimes(1);
});

test('dismissing the Android dialog cancels', () => {
  const props = createProps();
  render(<AndroidDateTimePicker {...props} />);
  DateTimePickerAndroid.open.mock.calls[0][0].onDismiss();
  expect(props.onCancel).toHaveBeenCalledTimes(1);
});

test.each([
  [{ minimumDate: '2027-08-21' }, '2027-08-21'],
  [{ maximumDate: '2027-08-19' }, '2027-08-19'],
])('iOS confirms the nearest date within %p', (limits, expected) => {
  const props = createProps({ value: '2027-08-20', ...limits });
  render(<IosDateTimePicker {...props} />);
  fireEvent.press(screen.getByText('Done'));
  expect(props.onConfirm).toHaveBeenCalledWith(expected);
});
