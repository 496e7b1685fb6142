import DateTimePicker from '@react-native-community/datetimepicker';
import { fireEvent, render, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';
import IosDateTimePicker from './IosDateTimePicker';

const value = new Date(2027, 11, 25, 14, 0).getTime();
const later = new Date(2027, 11, 26, 14, 5).getTime();

test('spins through dates and 5-minute steps, and reports each', () => {
  jest.spyOn(Platform, 'Version', 'get').mockReturnValue('18.0');
  const onChange = jest.fn();
  render(<IosDateTimePicker value={value} uses24Hour onChange={onChange} />);
  const [spinner] = screen.UNSAFE_getByType(DateTimePicker).children;

  fireEvent(spinner, 'change', { nativeEvent: { timestamp: later } });

  expect(spinner.props).toMatchObject({
    date: value,
    mode: 'datetime',
    displayIOS: 'spinner',
    minuteInterval: 5,
  });
  expect(onChange.mock.calls).toEqual([[later]]);
});
