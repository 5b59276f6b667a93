import { useId } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Svg, { Defs, LinearGradient, Rect, Stop } from 'react-native-svg';
import { spacing, useTheme } from '@/theme';

/** Darkens the top of a photo, so that white status bar icons stay legible against clouds. */
export function StatusBarScrim() {
  const { colors } = useTheme();
  const { top } = useSafeAreaInsets();
  const gradientId = useId();
  return (
    <View aria-hidden style={[styles.scrim, { height: top + spacing.xxl }]}>
      <Svg width="100%" height="100%">
        <Defs>
          <LinearGradient id={gradientId} x1="0" y1="0" x2="0" y2="1">
            <Stop offset="0" stopColor={colors.night} stopOpacity={0.55} />
            <Stop offset="1" stopColor={colors.night} stopOpacity={0} />
          </LinearGradient>
        </Defs>
        <Rect width="100%" height="100%" fill={`url(#${gradientId})`} />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  scrim: { position: 'absolute', top: 0, right: 0, left: 0, pointerEvents: 'none' },
});
