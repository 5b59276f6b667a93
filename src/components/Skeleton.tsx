import { useEffect, type PropsWithChildren } from 'react';
import { View, type DimensionValue, type StyleProp, type ViewStyle } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';
import { radius, useTheme } from '@/theme';

const PULSE_DURATION_MS = 800;

interface SkeletonProps extends PropsWithChildren {
  style?: StyleProp<ViewStyle>;
}

/** A loading layout made of `SkeletonBlock`s. Reanimated stops the pulse under Reduce Motion. */
export function Skeleton({ style, children }: SkeletonProps) {
  const opacity = useSharedValue(1);
  useEffect(() => {
    opacity.set(withRepeat(withTiming(0.55, { duration: PULSE_DURATION_MS }), -1, true));
  }, [opacity]);
  const pulseStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));
  return (
    <Animated.View accessible role="progressbar" aria-label="Loading" style={[style, pulseStyle]}>
      {children}
    </Animated.View>
  );
}

interface SkeletonBlockProps {
  width?: DimensionValue;
  height?: DimensionValue;
  style?: StyleProp<ViewStyle>;
}

export function SkeletonBlock({ width, height, style }: SkeletonBlockProps) {
  const { colors } = useTheme();
  return (
    <View
      style={[
        { width, height, backgroundColor: colors.border, borderRadius: radius.thumbnail },
        style,
      ]}
    />
  );
}
