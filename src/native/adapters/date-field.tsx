import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { Platform, ToastAndroid } from 'react-native';
import { usePalette } from '@/styles/theme';
import type { DateFieldProps } from '../date-field';

function atTime(day: Date, time: Date): Date {
  const joined = new Date(day);
  joined.setHours(time.getHours(), time.getMinutes(), time.getSeconds(), time.getMilliseconds());
  return joined;
}

export function DateField({ mode, label, value, onChange, renderButton }: DateFieldProps) {
  const palette = usePalette();

  const onValueChange = (_event: unknown, picked: Date) =>
    onChange(mode === 'date' ? atTime(picked, value) : atTime(value, picked));

  if (Platform.OS === 'android') {
    // Not the component, which opens its dialog again whenever a callback changes.
    return renderButton(() =>
      DateTimePickerAndroid.open({
        mode,
        value,
        onValueChange,
        onError: () => ToastAndroid.show(`The ${mode} picker didn't open.`, ToastAndroid.SHORT),
      }),
    );
  }

  return (
    <DateTimePicker
      mode={mode}
      display="compact"
      value={value}
      onValueChange={onValueChange}
      accentColor={palette['accent-ink']}
      accessibilityLabel={label}
    />
  );
}
