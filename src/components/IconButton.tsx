import type { LucideIcon } from 'lucide-react-native';
import { StyleSheet, type StyleProp, type ViewStyle } from 'react-native';
import { MIN_TARGET_SIZE, radius, useTheme } from '@/theme';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

const VARIANTS = {
  plain: { foreground: 'text', background: 'transparent' },
  muted: { foreground: 'text', background: 'surfaceMuted' },
  overlay: { foreground: 'onOverlay', background: 'overlay' },
} as const;

interface IconButtonProps {
  icon: LucideIcon;
  /** What a screen reader says. */
  label: string;
  onPress(): void;
  variant?: keyof typeof VARIANTS;
  style?: StyleProp<ViewStyle>;
}

export function IconButton({ icon, label, onPress, variant = 'plain', style }: IconButtonProps) {
  const { colors } = useTheme();
  const { foreground, background } = VARIANTS[variant];
  return (
    <Touchable
      aria-label={label}
      onPress={() => onPress()}
      style={[styles.button, { backgroundColor: colors[background] }, style]}>
      <Icon icon={icon} size={22} color={foreground} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    width: MIN_TARGET_SIZE,
    height: MIN_TARGET_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
  },
});
