import CircleCheck from 'lucide-react-native/icons/circle-check';
import Info from 'lucide-react-native/icons/info';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useEffect } from 'react';
import { KeyboardAvoidingView, StyleSheet } from 'react-native';
import Animated, { FadeInDown, FadeOut } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useStore } from 'zustand';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { useRuntime } from '@/hooks/useRuntime';
import { createStylesHook, radius, spacing } from '@/theme';
import { Icon } from './Icon';
import { Text } from './Text';

const TOAST_DURATION_MS = 4000;
/** Clears the tab bar and a screen's bottom bar. */
export const FLOATING_CARD_OFFSET = 80;
const ICONS = { success: CircleCheck, info: Info, error: TriangleAlert };

export function ToastHost() {
  const styles = useStyles();
  const { bottom } = useSafeAreaInsets();
  const { toast, hideToast } = useStore(useRuntime().toastStore);
  useAnnouncement(toast?.message);
  useEffect(() => {
    if (toast) {
      const timer = setTimeout(hideToast, TOAST_DURATION_MS);
      return () => clearTimeout(timer);
    }
  }, [toast, hideToast]);

  // KeyboardAvoidingView stays mounted, because it ignores a keyboard that is already open.
  return (
    <KeyboardAvoidingView behavior="padding" style={[StyleSheet.absoluteFill, styles.host]}>
      {toast && (
        <Animated.View
          entering={FadeInDown}
          exiting={FadeOut}
          style={[styles.toast, { marginBottom: bottom + FLOATING_CARD_OFFSET }]}>
          <Icon icon={ICONS[toast.kind]} color="background" />
          <Text role="alert" aria-live="polite" color="background" style={styles.message}>
            {toast.message}
          </Text>
        </Animated.View>
      )}
    </KeyboardAvoidingView>
  );
}

const useStyles = createStylesHook(colors =>
  StyleSheet.create({
    host: { justifyContent: 'flex-end', paddingHorizontal: spacing.lg, pointerEvents: 'none' },
    toast: {
      flexDirection: 'row',
      alignItems: 'center',
      gap: spacing.md,
      paddingHorizontal: spacing.lg,
      paddingVertical: spacing.md,
      backgroundColor: colors.text,
      borderRadius: radius.card,
      boxShadow: '0 6px 20px rgba(2, 6, 23, 0.25)',
    },
    message: { flex: 1 },
  })
);
