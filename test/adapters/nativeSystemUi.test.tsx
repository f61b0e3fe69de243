import { DateTimePicker } from '@expo/ui/community/datetime-picker';
import { render } from '@testing-library/react-native';
import { Alert } from 'react-native';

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
});
