import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { fireEvent, render, screen } from '@testing-library/react-native';
import AndroidDateTimePicker from './AndroidDateTimePicker';

jest.mock('@react-native-community/datetimepicker', () => ({
  DateTimePickerAndroid: { open: jest.fn() },
}));

const value = new Date(2027, 11, 25, 14, 0);
const chosen = new Date(2027, 11, 26, 14, 5);

test.each([
  ['date', /25 Dec/, true],
  ['time', /^14:00/, true],
  ['time', /^2:00/, false],
])(
  'opens the %s dialog from %s, and reports the choice',
  (mode, name, uses24Hour) => {
    const onChange = jest.fn();
    render(
      <AndroidDateTimePicker
        value={value.getTime()}
        uses24Hour={uses24Hour}
        onChange={onChange}
      />,
    );

    fireEvent.press(screen.getByRole('button', { name }));
    const [{ onValueChange, ...dialog }] =
      DateTimePickerAndroid.open.mock.lastCall;
    onValueChange({}, chosen);

    expect(dialog).toEqual({
      mode,
      value,
      is24Hour: uses24Hour,
      minuteInterval: 5,
    });
    expect(onChange.mock.calls).toEqual([[chosen.getTime()]]);
  },
);
