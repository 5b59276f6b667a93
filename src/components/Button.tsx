import type { LucideIcon } from 'lucide-react-native';
import { ActivityIndicator, StyleSheet, type StyleProp, type ViewStyle } from 'react-native';
import { CONTROL_HEIGHT, radius, spacing, useTheme, type ColorName } from '@/theme';
import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

const VARIANTS = {
  primary: { foreground: 'onAccent', background: 'accent', border: 'accent' },
  secondary: { foreground: 'text', background: 'surface', border: 'border' },
  tinted: { foreground: 'accent', background: 'accentMuted', border: 'accentMuted' },
  success: { foreground: 'success', background: 'successMuted', border: 'successMuted' },
  danger: { foreground: 'danger', background: 'dangerMuted', border: 'dangerMuted' },
  link: { foreground: 'accent', background: 'transparent', border: 'transparent' },
  quiet: { foreground: 'textSecondary', background: 'transparent', border: 'transparent' },
  overlay: { foreground: 'onOverlay', background: 'nightMuted', border: 'nightMuted' },
} satisfies Record<string, Record<'foreground' | 'background' | 'border', ColorName>>;

export interface ButtonProps {
  label: string;
  /** What a screen reader says, where `label` alone is unclear. */
  accessibilityLabel?: string;
  onPress(): void;
  variant?: keyof typeof VARIANTS;
  icon?: LucideIcon;
  isLoading?: boolean;
  isDisabled?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function Button({
  label,
  accessibilityLabel,
  onPress,
  variant = 'primary',
  icon,
  isLoading = false,
  isDisabled = false,
  style,
}: ButtonProps) {
  const { colors } = useTheme();
  const { foreground, background, border } = VARIANTS[variant];
  return (
    <Touchable
      aria-label={accessibilityLabel}
      aria-busy={isLoading}
      disabled={isDisabled || isLoading}
      onPress={() => onPress()}
      style={[
        styles.button,
        { backgroundColor: colors[background], borderColor: colors[border] },
        isDisabled && styles.disabled,
        style,
      ]}>
      {isLoading && <ActivityIndicator aria-hidden color={colors[foreground]} />}
      {icon && !isLoading && <Icon icon={icon} color={foreground} />}
      <Text variant="button" color={foreground} align="center" style={styles.label}>
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: CONTROL_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
    borderRadius: radius.card,
    borderWidth: 1,
  },
  label: { flexShrink: 1 },
  disabled: { opacity: 0.45 },
});
