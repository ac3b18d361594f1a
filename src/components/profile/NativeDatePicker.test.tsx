import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { render, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';

import { NativeDatePicker } from './NativeDatePicker';

const PROPS = { title: 'Target date', value: '2027-03-31', minimumDate: '2027-01-07' };

function openAndroidDialog() {
  jest.replaceProperty(Platform, 'OS', 'android');
  const openSpy = jest.spyOn(DateTimePickerAndroid, 'open').mockImplementation();
  const dismissSpy = jest.spyOn(DateTimePickerAndroid, 'dismiss').mockResolvedValue(true);
  const callbacks = { onSelect: jest.fn(), onClose: jest.fn() };
  render(<NativeDatePicker {...PROPS} {...callbacks} />);
  return { ...callbacks, openSpy, dismissSpy, options: openSpy.mock.calls[0]?.[0] };
}

afterEach(() => jest.restoreAllMocks());

describe('on Android', () => {
  test('the dialog receives local dates', () => {
    expect(openAndroidDialog().options).toMatchObject({
      value: new Date(2027, 2, 31),
      minimumDate: new Date(2027, 0, 7),
    });
  });

  test('confirming selects the date and closes', () => {
    const { options, onSelect, onClose } = openAndroidDialog();
    const date = new Date(2027, 3, 1);

    options?.onValueChange?.({ nativeEvent: { timestamp: date.getTime(), utcOffset: 540 } }, date);

    expect(onSelect).toHaveBeenCalledWith('2027-04-01');
    expect(onClose).toHaveBeenCalled();
  });

  test('cancelling closes without a selection', () => {
    const { options, onSelect, onClose } = openAndroidDialog();

    options?.onDismiss?.();

    expect(onSelect).not.toHaveBeenCalled();
    expect(onClose).toHaveBeenCalled();
  });

  test('new callbacks do not reopen the dialog', () => {
    const { openSpy } = openAndroidDialog();

    screen.rerender(<NativeDatePicker {...PROPS} onSelect={jest.fn()} onClose={jest.fn()} />);

    expect(openSpy).toHaveBeenCalledTimes(1);
  });

  test('unmounting dismisses the dialog', () => {
    const { dismissSpy } = openAndroidDialog();

    screen.unmount();

    expect(dismissSpy).toHaveBeenCalledWith('date');
  });
});
