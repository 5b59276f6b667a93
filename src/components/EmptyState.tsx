import type { LucideIcon } from 'lucide-react-native';
import type { PropsWithChildren } from 'react';
import { Image, ScrollView, StyleSheet, View, type ScrollViewProps } from 'react-native';
import { getIllustration } from '@/assets/illustrations';
import { createStylesHook, radius, spacing } from '@/theme';
import { Button, type ButtonProps } from './Button';
import { Icon } from './Icon';
import { Text } from './Text';

interface EmptyStateProps extends PropsWithChildren {
  title: string;
  message: string;
  /** The formation type whose illustration is shown. Pass this or `icon`. */
  illustrationId?: string;
  icon?: LucideIcon;
  action?: ButtonProps;
  isAlert?: boolean;
  refreshControl?: ScrollViewProps['refreshControl'];
}

/** Fills the remaining space, and scrolls when large text does not fit. */
export function EmptyState({
  title,
  message,
  illustrationId,
  icon,
  action,
  isAlert = false,
  refreshControl,
  children,
}: EmptyStateProps) {
  const styles = useStyles();
  return (
    <ScrollView
      // Inside a list, a bounce would take the drag from that list's pull to refresh.
      alwaysBounceVertical={refreshControl !== undefined}
      refreshControl={refreshControl}

      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.body}>
      {illustrationId && (
        <Image
          aria-hidden
          alt=""
          source={getIllustration(illustrationId).image}
          style={styles.image}
        />
      )}
      {icon && (
        <View style={styles.iconCircle}>
          <Icon icon={icon} size={32} color="textSecondary" strokeWidth={1.75} />
        </View>
      )}
      <Text role="heading" variant="serifMedium" align="center">
        {title}
      </Text>
      <Text
        role={isAlert ? 'alert' : undefined}
        aria-live={isAlert ? 'polite' : undefined}
        color="textSecondary"
        align="center"
        style={styles.message}>
        {message}
      </Text>
      {action && <Button {...action} style={styles.action} />}
      {children}
    </ScrollView>
  );
}

const useStyles = createStylesHook(colors =>
  StyleSheet.create({
    body: {
      flexGrow: 1,
      alignItems: 'center',
      justifyContent: 'center',
      gap: spacing.sm,
      paddingHorizontal: spacing.lg,
      paddingVertical: spacing.xxl,
    },
    image: { width: 168, height: 168, marginBottom: spacing.md, borderRadius: 84 },
    iconCircle: {
      width: 80,
      height: 80,
      alignItems: 'center',
      justifyContent: 'center',
      marginBottom: spacing.md,
      backgroundColor: colors.surfaceMuted,
      borderRadius: radius.pill,
    },
    message: { maxWidth: 300 },
    action: { minWidth: 160, marginTop: spacing.md },
  })
);
