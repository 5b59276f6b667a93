import type { LucideIcon } from 'lucide-react-native';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { radius, spacing, tones, useTheme, type Tone } from '@/theme';
import { Icon } from './Icon';
import { Text } from './Text';

interface BadgeProps {
  label: string;
  /** Use `overlay` for a label on a photo. */
  tone?: Tone;
  icon?: LucideIcon;
  /** Tighter, for a thumbnail. */
  isCompact?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function Badge({ label, tone = 'neutral', icon, isCompact = false, style }: BadgeProps) {
  const { colors } = useTheme();
  const { foreground, background } = tones[tone];
  const fill = tone === 'star' ? foreground : undefined;
  return (
    <View
      style={[
        styles.badge,
        isCompact && styles.compact,
        { backgroundColor: colors[background] },
        style,
      ]}>
      {icon && <Icon icon={icon} size={12} color={foreground} fill={fill} strokeWidth={2.5} />}
      <Text
        variant="badge"
        color={foreground}
        style={[styles.label, isCompact && styles.compactLabel]}>
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    maxWidth: '100%',
    paddingHorizontal: spacing.sm,
    paddingVertical: 3,
    borderRadius: radius.card,
  },
  compact: { gap: 3, paddingHorizontal: 6, paddingVertical: 2 },
  label: { flexShrink: 1 },
  compactLabel: { fontSize: 11, letterSpacing: -0.2 },
});
