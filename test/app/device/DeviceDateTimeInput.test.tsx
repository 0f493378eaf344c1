import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { fireEvent, render, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { DeviceDateTimeInput } from '../../../src/services/device/DeviceDateTimeInput';

const initialValue = new Date(2099, 2, 1, 18, 0);

function renderAndOpen(props = {}) {
  const onChange = jest.fn();
  render(
    <DeviceDateTimeInput
      label="Due"
      value={initialValue}
      displayText="1 Mar, 18:00"
      onChange={onChange}
      colorScheme="light"
      accentColor="#0B6FB0"
      style={null}
      textStyle={null}
      {...props}
    />,
  );
  fireEvent.press(screen.getByRole('button', { name: 'Due' }));
  return onChange;
}

afterEach(() => jest.restoreAllMocks());

describe('on iOS', () => {
  test('reports the start of the chosen minute', () => {
    const onChange = renderAndOpen();
    const timestamp = new Date(2099, 2, 29, 23, 59, 42).getTime();
    fireEvent(screen.UNSAFE_getByType('RNDateTimePicker'), 'change', {
      nativeEvent: { timestamp },
    });
    expect(onChange.mock.calls).toEqual([[new Date(2099, 2, 29, 23, 59)]]);
  });

  test('fills an empty field with the first allowed full hour', () => {
    const onChange = renderAndOpen({ value: null, minimumDate: new Date(2099, 2, 1, 9, 20) });
    expect(onChange).toHaveBeenCalledWith(new Date(2099, 2, 1, 10, 0));
  });

  test('collapses the calendar on a second press', () => {
    renderAndOpen();
    fireEvent.press(screen.getByRole('button', { expanded: true }));
    expect(screen.UNSAFE_queryByType(DateTimePicker)).toBeNull();
  });
});

describe('on Android', () => {
  beforeEach(() => {
    jest.replaceProperty(Platform, 'OS', 'android');
    jest.spyOn(DateTimePickerAndroid, 'open').mockImplementation(() => {});
  });

  function getOpenDialog() {
    return DateTimePickerAndroid.open.mock.lastCall[0];
  }

  test('opens the time dialog on the chosen date', () => {
    renderAndOpen();
    expect(getOpenDialog()).toMatchObject({ mode: 'date', value: initialValue });
    const chosenDate = new Date(2099, 2, 29, 18, 0);
    getOpenDialog().onValueChange({}, chosenDate);
    expect(getOpenDialog()).toMatchObject({ mode: 'time', value: chosenDate });
  });

  test('changes the value only once both dialogs are confirmed', () => {
    const onChange = renderAndOpen();
    getOpenDialog().onValueChange({}, new Date(2099, 2, 29, 18, 0));
    getOpenDialog().onValueChange({}, new Date(2099, 2, 29, 23, 59));
    expect(onChange.mock.calls).toEqual([[new Date(2099, 2, 29, 23, 59)]]);
  });
});
