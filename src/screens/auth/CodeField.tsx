import { StyleSheet, TextInput, View } from 'react-native';
import { Text } from '@/components/Text';
import { createStylesHook, radius, spacing } from '@/theme';

export const CODE_LENGTH = 6;

interface CodeFieldProps {
  value: string;
  isInvalid: boolean;
  onChange(code: string): void;
}

/** Six boxes under one transparent input, which receives typing, pasting and autofill. */
export function CodeField({ value, isInvalid, onChange }: CodeFieldProps) {
  const styles = useStyles();
  return (
    <View>
      <View aria-hidden style={styles.boxes}>
        {Array.from({ length: CODE_LENGTH }, (_, index) => (
          <View
            key={index}
            style={[
              styles.box,
              index === value.length && styles.active,
              isInvalid && styles.invalid,
            ]}>
            <Text variant="title" maxFontSizeMultiplier={1.5}>
              {value[index]}
            </Text>
          </View>
        ))}
      </View>
      {/* No maxLength: it would cut a pasted "123 456" before the space is removed. */}
      <TextInput
        aria-label="Six-digit code"
        autoFocus
        autoComplete="one-time-code"
        inputMode="numeric"
        value={value}
        onChangeText={text => onChange(text.replace(/\D/g, '').slice(0, CODE_LENGTH))}
        style={styles.input}
      />
    </View>
  );
}

const useStyles = createStylesHook(colors =>
  StyleSheet.create({
    boxes: { flexDirection: 'row', gap: spacing.sm },
    box: {
      flex: 1,
      height: 64,
      alignItems: 'center',
      justifyContent: 'center',
      backgroundColor: colors.surface,
      borderColor: colors.border,
      borderRadius: radius.card,
      borderWidth: 1.5,
    },
    active: { borderColor: colors.accent },
    invalid: { borderColor: colors.danger },
    // iOS sends no touches to a view whose opacity is 0.01 or less.
    input: {
      position: 'absolute',
      width: '100%',
      height: '100%',
      color: colors.transparent,
      opacity: 0.02,
    },
  })
);
