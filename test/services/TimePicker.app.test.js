import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { render, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { TimePicker } from '../../src/services/TimePicker';

jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: 'DateTimePicker',
  DateTimePickerAndroid: { open: jest.fn() },
}));

const onChange = jest.fn();
const onClose = jest.fn();

/** Returns the props of the iOS wheel, or the options of the Android dialog. */
function getPickerProps() {
  if (Platform.OS === 'ios') return screen.UNSAFE_getByType('DateTimePicker').props;
  return DateTimePickerAndroid.open.mock.lastCall[0];
}

const chooseTime = (time) => getPickerProps().onValueChange({}, new Date(`2001-01-15T${time}:00`));

beforeEach(() => {
  jest.clearAllMocks();
  render(<TimePicker value="02:30" onChange={onChange} onClose={onClose} />);
});

test('the picker starts at the current value', () => {
  expect(getPickerProps().value.toTimeString()).toMatch(/^02:30/);
});

test('a chosen time is reported as HH:mm', () => {
  chooseTime('17:05');

  expect(onChange).toHaveBeenCalledWith('17:05');
});

test('choosing a time closes the Android dialog and leaves the iOS wheel open', () => {
  chooseTime('17:05');

  expect(onClose).toHaveBeenCalledTimes(Platform.select({ android: 1, ios: 0 }));
});

if (Platform.OS === 'android') {
  test.each(['onDismiss', 'onError'])('%s closes the dialog without a change', (callbackName) => {
    getPickerProps()[callbackName]();

    expect(onClose).toHaveBeenCalledTimes(1);
    expect(onChange).not.toHaveBeenCalled();
  });

  test('new callbacks do not reopen the dialog', () => {
    screen.rerender(<TimePicker value="02:30" onChange={jest.fn()} onClose={jest.fn()} />);

    expect(DateTimePickerAndroid.open).toHaveBeenCalledTimes(1);
  });
}
