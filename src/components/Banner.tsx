import type { LucideIcon } from 'lucide-react-native';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { radius, spacing, tones, useTheme, type Tone } from '@/theme';
import { getErrorMessage } from '@/utils/errorMessages';
import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface BannerProps {
  message: string;
  tone: Tone;
  icon: LucideIcon;
  action?: { label: string; onPress(): void };
  /** Announces the message when it appears. Leave it off for standing information. */
  isAlert?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function Banner({ message, tone, icon, action, isAlert = false, style }: BannerProps) {
  const { colors } = useTheme();
  const { foreground, background } = tones[tone];
  useAnnouncement(isAlert ? message : undefined);
  return (
    <View style={[styles.banner, { backgroundColor: colors[background] }, style]}>
      <Icon icon={icon} size={18} color={foreground} />
      <Text
        role={isAlert ? 'alert' : undefined}
        aria-live={isAlert ? 'polite' : undefined}
        variant="caption"
        color={foreground}
        style={styles.message}>
        {message}
      </Text>
      {action && (
        <Touchable onPress={() => action.onPress()} style={styles.action}>
          <Text variant="captionStrong" color={foreground} style={styles.actionLabel}>
            {action.label}
          </Text>
        </Touchable>
      )}
    </View>
  );
}

interface ErrorBannerProps {
  error: unknown;
  onRetry?(): void;
  style?: StyleProp<ViewStyle>;
}

/** A failed action, shown beside the content that it leaves in place. */
export function ErrorBanner({ error, onRetry, style }: ErrorBannerProps) {
  return (
    <Banner
      isAlert
      tone="danger"
      icon={TriangleAlert}
      message={getErrorMessage(error)}
      action={onRetry && { label: 'Retry', onPress: onRetry }}
      style={style}
    />
  );
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    borderRadius: radius.card,
  },
  message: { flex: 1, paddingVertical: 10 },
  action: { alignItems: 'flex-end', justifyContent: 'center' },
  actionLabel: { textDecorationLine: 'underline' },
});
