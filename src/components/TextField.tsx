import type { LucideIcon } from 'lucide-react-native';
import { useState, type ComponentProps, type ReactNode } from 'react';
import { StyleSheet, TextInput, View } from 'react-native';
import { CONTROL_HEIGHT, createStylesHook, fonts, radius, spacing, useTheme } from '@/theme';
import { FieldError } from './FieldError';
import { Icon } from './Icon';
import { Text } from './Text';

export interface TextFieldProps extends Omit<ComponentProps<typeof TextInput>, 'style'> {
  label: string;
  /** Keeps the label for screen readers only. */
  isLabelHidden?: boolean;
  icon?: LucideIcon;
  error?: string;
  /** Shown inside the field: after a single line, or below several. */
  accessory?: ReactNode;
}

export function TextField({
  label,
  isLabelHidden = false,
  icon,
  error,
  accessory,
  onFocus,
  onBlur,
  ...inputProps
}: TextFieldProps) {
  const styles = useStyles();
  const { colors, isDark } = useTheme();
  const [isFocused, setIsFocused] = useState(false);
  return (
    <View style={styles.field}>
      {!isLabelHidden && <Text variant="captionStrong">{label}</Text>}
      <View
        style={[
          styles.box,
          inputProps.multiline ? styles.multilineBox : styles.singleLineBox,
          isFocused && styles.focused,
          Boolean(error) && styles.invalid,
        ]}>
        {icon && <Icon icon={icon} color="textSecondary" />}
        <TextInput
          aria-label={label}
          keyboardAppearance={isDark ? 'dark' : 'light'}
          placeholderTextColor={colors.textSecondary}
          onFocus={event => {
            setIsFocused(true);
            onFocus?.(event);
          }}
          onBlur={event => {
            setIsFocused(false);
            onBlur?.(event);
          }}
          style={[
            styles.input,
            inputProps.multiline ? styles.multilineInput : styles.singleLineInput,
          ]}
          {...inputProps}
        />
        {accessory}
      </View>
      <FieldError message={error} />
    </View>
  );
}

const useStyles = createStylesHook(colors =>
  StyleSheet.create({
    field: { gap: spacing.sm },
    box: {
      paddingHorizontal: 14,
      backgroundColor: colors.surface,
      borderColor: colors.border,
      borderRadius: radius.card,
      borderWidth: 1,
    },
    singleLineBox: { flexDirection: 'row', alignItems: 'center', gap: 10 },
    multilineBox: { paddingBottom: spacing.sm },
    focused: { borderColor: colors.accent },
    invalid: { borderColor: colors.danger },
    input: {
      paddingHorizontal: 0,
      paddingVertical: spacing.md,
      color: colors.text,
      fontFamily: fonts.regular,
      fontSize: 16,
    },
    singleLineInput: { flex: 1, minWidth: 0, minHeight: CONTROL_HEIGHT - 2 },
    multilineInput: { minHeight: 72, verticalAlign: 'top' },
  })
);
