import { format } from 'date-fns/format';
import { isValid } from 'date-fns/isValid';
import { parse } from 'date-fns/parse';
import type { DateTimePickerProps } from '@/services/types';
import { fonts, MIN_TARGET_SIZE, radius, spacing, useTheme } from '@/theme';

const FORMATS_BY_MODE = { date: 'yyyy-MM-dd', time: 'HH:mm' };

export function DateTimePicker({ mode, label, value, maximumDate, onChange }: DateTimePickerProps) {
  const { colors, isDark } = useTheme();
  const pattern = FORMATS_BY_MODE[mode];
  return (
    <input
      type={mode}
      aria-label={label}
      value={format(value, pattern)}
      max={maximumDate && format(maximumDate, pattern)}
      onChange={event => {
        const date = parse(event.target.value, pattern, value);
        if (isValid(date)) {
          onChange(date);
        }
      }}
      style={{
        height: MIN_TARGET_SIZE,
        paddingInline: spacing.md,
        border: 0,
        borderRadius: radius.card,
        background: colors.surfaceMuted,
        color: colors.text,
        colorScheme: isDark ? 'dark' : 'light',
        font: `16px ${fonts.regular}`,
      }}
    />
  );
}
