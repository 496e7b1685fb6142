import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import Clock from 'lucide-react-native/icons/clock';
import { View } from 'react-native';
import Button from '../../../components/Button';
import { formatDay, formatTime } from '../../../core/format/clock';
import { STEP_MIN } from '../../../core/time';
import type { DateTimePickerProps } from '../../device';

/** Android has one dialog for the date and one for the time. Each keeps the other half. */
export default function AndroidDateTimePicker({
  value,
  uses24Hour,
  onChange,
}: DateTimePickerProps) {
  const openDialog = (mode: 'date' | 'time') =>
    DateTimePickerAndroid.open({
      mode,
      value: new Date(value),
      is24Hour: uses24Hour,
      minuteInterval: STEP_MIN,
      onValueChange: (_event, date) => onChange(date.getTime()),
    });

  return (
    <View className="gap-3">
      <Button
        label={formatDay(value)}
        icon={CalendarDays}
        variant="outline"
        onPress={() => openDialog('date')}
      />
      <Button
        label={formatTime(value, uses24Hour)}
        icon={Clock}
        variant="outline"
        onPress={() => openDialog('time')}
      />
    </View>
  );
}
