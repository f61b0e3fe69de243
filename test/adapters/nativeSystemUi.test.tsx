import { DateTimePicker } from '@expo/ui/community/datetime-picker';
import { fireEvent, render, screen } from '@testing-library/react-native';
import { Alert, Platform, StyleSheet } from 'react-native';

import { NativeDatePicker } from '@/adapters/NativeDatePicker';
import { nativeSystemUi } from '@/adapters/nativeSystemUi';

jest.mock('@expo/ui/community/datetime-picker', () => ({ DateTimePicker: jest.fn(() => null) }));

describe('requestConfirmation', () => {
  function openAlert() {
    const showAlert = jest.spyOn(Alert, 'alert').mockImplementation(() => {});
    const result = nativeSystemUi.requestConfirmation({
      title: 'T',
      message: 'M',
      confirmLabel: 'Delete',
    });
    const [, , buttons, options] = showAlert.mock.lastCall;
    return { result, buttons, options };
  }

  test.each([
    ['Delete', true],
    ['Cancel', false],
  ])('the %s button resolves to %s', async (text, expected) => {
    const { result, buttons } = openAlert();
    buttons.find((button) => button.text === text).onPress();
    await expect(result).resolves.toBe(expected);
  });

  test('a dismissal by the back button resolves to false', async () => {
    const { result, options } = openAlert();
    options.onDismiss();
    await expect(result).resolves.toBe(false);
  });
});

describe('NativeDatePicker', () => {
  function renderPicker(mode, value) {
    const onChange = jest.fn();
    render(<NativeDatePicker mode={mode} value={value} onChange={onChange} />);
    return { onChange, pickerProps: DateTimePicker.mock.lastCall[0] };
  }

  test('a calendar date is passed as that date in the zone of the device', () => {
    expect(renderPicker('date', '2027-04-04').pickerProps.value).toEqual(new Date(2027, 3, 4));
  });

  test.each([
    ['date', '2027-04-04', '2027-10-03'],
    ['time', '06:00', '18:45'],
  ])('a picked %s is reported as wall-clock text', (mode, value, expected) => {
    const { onChange, pickerProps } = renderPicker(mode, value);
    pickerProps.onValueChange({}, new Date(2027, 9, 3, 18, 45));
    expect(onChange).toHaveBeenCalledWith(expected);
  });

  test('the value that Android reports on mount is not a change', () => {
    const { onChange, pickerProps } = renderPicker('date', '2027-04-04');
    pickerProps.onValueChange({}, pickerProps.value);
    expect(onChange).not.toHaveBeenCalled();
  });

  test('a picked time is passed back to the picker only on iOS', () => {
    const { onChange } = renderPicker('time', '06:00');
    screen.rerender(<NativeDatePicker mode="time" value="07:00" onChange={onChange} />);
    expect(DateTimePicker.mock.lastCall[0].value.getHours()).toBe(Platform.OS === 'ios' ? 7 : 6);
  });

  test('the calendar is scaled into a narrow card only on Android', () => {
    renderPicker('date', '2027-04-04');
    fireEvent(screen.root, 'layout', { nativeEvent: { layout: { width: 288 } } });
    const style = StyleSheet.flatten(screen.toJSON().children[0].props.style);
    expect(style?.transform).toEqual(Platform.OS === 'android' ? [{ scale: 0.8 }] : undefined);
  });
});
