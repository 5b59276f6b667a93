import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import { StyleSheet } from 'react-native';
import { spacing } from '@/theme';
import { IconButton } from './IconButton';
import { TextField } from './TextField';

interface SearchFieldProps {
  /** Shown as the placeholder, and read by screen readers. */
  label: string;
  value: string;
  onChangeText(value: string): void;
}

export function SearchField({ label, value, onChangeText }: SearchFieldProps) {
  return (
    <TextField
      isLabelHidden
      label={label}
      placeholder={label}
      icon={Search}
      value={value}
      onChangeText={onChangeText}
      autoCapitalize="none"
      autoCorrect={false}
      enterKeyHint="search"
      accessory={
        value !== '' && (
          <IconButton
            icon={X}
            label="Clear search"
            onPress={() => onChangeText('')}
            style={styles.clear}
          />
        )
      }
    />
  );
}

const styles = StyleSheet.create({
  clear: { marginRight: -spacing.md },
});
