import { View } from 'react-native';
import type { DateTimePickerProps } from '@/services/types';

/** A test picks a value with `fireEvent(screen.getByLabelText(label), 'change', date)`. */
export function DateTimePicker({ label, ...props }: DateTimePickerProps) {
  return <View aria-label={label} {...props} />;
}
