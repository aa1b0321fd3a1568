import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { fireEvent, render, screen } from '@testing-library/react-native';

import type { DatePickerProps } from '../../../types/injectedComponents';
import { consoleLogger } from '../../logger';
import { NativeDatePicker } from '../NativeDatePicker';
import { setPlatform } from './setPlatform';

jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: 'DateTimePicker',
  DateTimePickerAndroid: { open: jest.fn(), dismiss: jest.fn() },
}));

const PICKED_DATE = new Date(2003, 0, 1, 0, 30);
const CHANGE_EVENT = { nativeEvent: { timestamp: PICKED_DATE.getTime(), utcOffset: 0 } };
const props = {
  value: '2001-09-05',
  minimumDate: '1950-01-01',
  maximumDate: '2015-12-31',
  locale: 'th',
  colorScheme: 'dark',
  accessibilityLabel: 'Birth date',
  onChange: jest.fn(),
  onClose: jest.fn(),
} satisfies DatePickerProps;

beforeEach(() => {
  jest.restoreAllMocks();
  jest.clearAllMocks();
});

describe('NativeDatePicker on iOS', () => {
  beforeEach(() => {
    setPlatform('ios');
    render(<NativeDatePicker {...props} />);
  });

  it('starts at local noon of the value', () => {
    expect(screen.getByLabelText('Birth date')).toHaveProp('value', new Date(2001, 8, 5, 12));
  });

  it("requests the Gregorian calendar in the app's language", () => {
    expect(screen.getByLabelText('Birth date').props.locale).toMatch(/^th@calendar=gregorian/);
  });

  it('reports the local calendar date and stays open', () => {
    fireEvent(screen.getByLabelText('Birth date'), 'valueChange', CHANGE_EVENT, PICKED_DATE);

    expect(props.onChange).toHaveBeenCalledWith('2003-01-01');
    expect(props.onClose).not.toHaveBeenCalled();
  });
});

describe('NativeDatePicker on Android', () => {
  function getDialogOptions() {
    return jest.mocked(DateTimePickerAndroid.open).mock.lastCall?.[0];
  }

  beforeEach(() => {
    setPlatform('android');
    render(<NativeDatePicker {...props} />);
  });

  it('opens the dialog at local noon of the value', () => {
    expect(getDialogOptions()?.value).toEqual(new Date(2001, 8, 5, 12));
  });

  it('does not reopen the dialog on a new render', () => {
    screen.rerender(<NativeDatePicker {...props} onChange={jest.fn()} />);

    expect(DateTimePickerAndroid.open).toHaveBeenCalledTimes(1);
  });

  it('reports the local calendar date and closes', () => {
    getDialogOptions()?.onValueChange?.(CHANGE_EVENT, PICKED_DATE);

    expect(props.onChange).toHaveBeenCalledWith('2003-01-01');
    expect(props.onClose).toHaveBeenCalledTimes(1);
  });

  it('closes without a change on dismissal', () => {
    getDialogOptions()?.onDismiss?.();

    expect(props.onChange).not.toHaveBeenCalled();
    expect(props.onClose).toHaveBeenCalledTimes(1);
  });

  it('logs the error and closes when the dialog cannot open', () => {
    const logError = jest.spyOn(consoleLogger, 'logError').mockImplementation(() => undefined);
    const error = new Error('No activity');

    getDialogOptions()?.onError?.(error);

    expect(logError).toHaveBeenCalledWith('openDateDialog', error);
    expect(props.onClose).toHaveBeenCalledTimes(1);
  });

  it('dismisses the dialog on unmount', () => {
    screen.unmount();

    expect(DateTimePickerAndroid.dismiss).toHaveBeenCalledWith('date');
  });
});
