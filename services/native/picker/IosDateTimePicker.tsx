import DateTimePicker from '@react-native-community/datetimepicker';
import { View } from 'react-native';
import { STEP_MIN } from '../../../core/time';
import type { DateTimePickerProps } from '../../device';

/** The spinner follows the phone's 12- or 24-hour setting by itself. */
export default function IosDateTimePicker({
  value,
  onChange,
}: DateTimePickerProps) {
  return (
    <View className="items-center">
      <DateTimePicker
        mode="datetime"
        display="spinner"
        minuteInterval={STEP_MIN}
        value={new Date(value)}
        onValueChange={(_event, date) => onChange(date.getTime())}
      />
    </View>
  );
}
