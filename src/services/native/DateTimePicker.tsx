import SystemPicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { format } from 'date-fns/format';
import { Platform } from 'react-native';
import { Button } from '@/components/Button';
import type { DateTimePickerProps } from '@/services/types';
import { useTheme } from '@/theme';

const FORMATS_BY_MODE = { date: 'd MMM yyyy', time: 'HH:mm' };

/** iOS has a compact control of its own. Android has only dialogs, so a button opens them. */
export function DateTimePicker({ mode, label, value, maximumDate, onChange }: DateTimePickerProps) {
  const { colors, isDark } = useTheme();
  const options = {
    mode,
    value,
    maximumDate,
    onValueChange: (_event: unknown, date: Date) => onChange(date),
  };
  if (Platform.OS === 'android') {
    const valueText = format(value, FORMATS_BY_MODE[mode]);
    return (
      <Button
        label={valueText}
        accessibilityLabel={`${label}, ${valueText}`}
        variant="tinted"
        onPress={() => DateTimePickerAndroid.open(options)}
      />
    );
  }
  return (
    <SystemPicker
      {...options}
      // Only React Native's own components translate `aria-label`.
      accessibilityLabel={label}
      display="compact"
      accentColor={colors.accent}
      themeVariant={isDark ? 'dark' : 'light'}
    />
  );
}
