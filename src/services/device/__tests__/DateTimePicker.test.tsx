import NativeDateTimePicker, {
  DateTimePickerAndroid,
} from '@react-native-community/datetimepicker';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';

import { initializeI18n } from '../../../locales';
import type { DateTimePickerProps } from '../../DateTimePickerProps';
import DateTimePicker from '../DateTimePicker';

jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: () => null,
  DateTimePickerAndroid: { open: jest.fn(), dismiss: jest.fn() },
}));

const SELECTED_DATE = new Date('2027-03-05T15:00:00Z');
const CHANGE_EVENT = { nativeEvent: { timestamp: SELECTED_DATE.getTime(), utcOffset: 180 } };

const props: DateTimePickerProps = {
  mode: 'date',
  value: new Date('2027-03-01T15:00:00Z'),
  timeZone: 'Asia/Riyadh',
  locale: 'ar',
  colorScheme: 'light',
  onConfirm: jest.fn(),
  onCancel: jest.fn(),
};

beforeAll(() => initializeI18n('en'));
afterEach(() => jest.restoreAllMocks());

describe('on Android', () => {
  const getDialogOptions = () => jest.mocked(DateTimePickerAndroid.open).mock.lastCall?.[0];

  beforeEach(() => {
    jest.replaceProperty(Platform, 'OS', 'android');
    render(<DateTimePicker {...props} />);
  });

  test('opens the dialog in the given time zone', () => {
    expect(getDialogOptions()).toMatchObject({ value: props.value, timeZoneName: 'Asia/Riyadh' });
  });

  test('does not reopen the dialog on a render', () => {
    screen.rerender(<DateTimePicker {...props} value={new Date()} onConfirm={jest.fn()} />);

    expect(DateTimePickerAndroid.open).toHaveBeenCalledTimes(1);
  });

  test('confirms the selected date', () => {
    getDialogOptions()?.onValueChange?.(CHANGE_EVENT, SELECTED_DATE);

    expect(props.onConfirm).toHaveBeenCalledWith(SELECTED_DATE);
  });
});

describe('on iOS', () => {
  const getPickerProps = () => screen.UNSAFE_getByType(NativeDateTimePicker).props;

  beforeEach(() => {
    jest.replaceProperty(Platform, 'OS', 'ios');
    render(<DateTimePicker {...props} />);
  });

  test('shows the Gregorian calendar in the given time zone', () => {
    expect(getPickerProps()).toMatchObject({
      locale: expect.stringContaining('ar@calendar=gregorian'),
      timeZoneName: 'Asia/Riyadh',
    });
  });

  test('Done confirms the selected date', () => {
    act(() => getPickerProps().onValueChange(CHANGE_EVENT, SELECTED_DATE));
    fireEvent.press(screen.getByRole('button', { name: 'Done' }));

    expect(props.onConfirm).toHaveBeenCalledWith(SELECTED_DATE);
  });

  test('Cancel discards the selected date', () => {
    act(() => getPickerProps().onValueChange(CHANGE_EVENT, SELECTED_DATE));
    fireEvent.press(screen.getByRole('button', { name: 'Cancel' }));

    expect(props.onCancel).toHaveBeenCalledTimes(1);
    expect(props.onConfirm).not.toHaveBeenCalled();
  });
});
