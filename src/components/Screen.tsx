import type { ComponentProps, PropsWithChildren } from 'react';
import {
  KeyboardAvoidingView,
  ScrollView,
  StyleSheet,
  View,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { createStylesHook, spacing } from '@/theme';

interface ScreenProps extends PropsWithChildren {
  /** Lets a photo run under the status bar. The screen then places its own controls. */
  isEdgeToEdge?: boolean;
  style?: StyleProp<ViewStyle>;
}

/** The root of every screen. Edge-to-edge Android does not resize for the keyboard either. */
export function Screen({ isEdgeToEdge = false, style, children }: ScreenProps) {
  const styles = useStyles();
  const { top } = useSafeAreaInsets();
  return (
    <KeyboardAvoidingView
      behavior="padding"
      style={[styles.screen, !isEdgeToEdge && { paddingTop: top }, style]}>
      {children}
    </KeyboardAvoidingView>
  );
}

/** Padded, scrolling content whose end clears the home indicator. */
export function ScreenScrollView({
  contentContainerStyle,
  ...props
}: ComponentProps<typeof ScrollView>) {
  const styles = useStyles();
  const { bottom } = useSafeAreaInsets();
  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={[
        styles.content,
        { paddingBottom: bottom + spacing.lg },
        contentContainerStyle,
      ]}
      {...props}
    />
  );
}

/** The screen's main actions, fixed above the home indicator or the keyboard. */
export function BottomBar({ style, children }: Omit<ScreenProps, 'isEdgeToEdge'>) {
  const styles = useStyles();
  const { bottom } = useSafeAreaInsets();
  return (
    <View style={[styles.bottomBar, { paddingBottom: Math.max(bottom, spacing.md) }, style]}>
      {children}
    </View>
  );
}

const useStyles = createStylesHook(colors =>
  StyleSheet.create({
    screen: { flex: 1, backgroundColor: colors.background },
    content: { gap: spacing.lg, paddingHorizontal: spacing.lg, paddingTop: spacing.sm },
    bottomBar: {
      gap: spacing.sm,
      paddingHorizontal: spacing.lg,
      paddingTop: spacing.md,
      backgroundColor: colors.surface,
      borderColor: colors.border,
      borderTopWidth: 1,
    },
  })
);
