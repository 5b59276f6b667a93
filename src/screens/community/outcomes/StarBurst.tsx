import Star from 'lucide-react-native/icons/star';
import { useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, {
  Easing,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { Icon } from '@/components/Icon';

const BURST_DURATION_MS = 1400;
const BURST_RADIUS = 72;

/** Stars that fly out from the parent's centre and fade. Under Reduce Motion nothing shows. */
export function StarBurst({ starCount }: { starCount: number }) {
  return (
    <View style={[StyleSheet.absoluteFill, styles.burst]}>
      {Array.from({ length: starCount }, (_, index) => (
        <FlyingStar key={index} angleRadians={(2 * Math.PI * index) / starCount} />
      ))}
    </View>
  );
}

function FlyingStar({ angleRadians }: { angleRadians: number }) {
  const progress = useSharedValue(0);
  useEffect(() => {
    progress.set(withTiming(1, { duration: BURST_DURATION_MS, easing: Easing.out(Easing.cubic) }));
  }, [progress]);
  const flightStyle = useAnimatedStyle(() => ({
    opacity: 1 - progress.get() ** 4,
    transform: [
      { translateX: Math.sin(angleRadians) * BURST_RADIUS * progress.get() },
      { translateY: -Math.cos(angleRadians) * BURST_RADIUS * progress.get() },
    ],
  }));
  return (
    <Animated.View style={[styles.star, flightStyle]}>
      <Icon icon={Star} size={16} color="starFill" fill="starFill" />
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  burst: { alignItems: 'center', justifyContent: 'center', pointerEvents: 'none' },
  star: { position: 'absolute' },
});
