import { useId } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Defs, LinearGradient, Rect, Stop } from 'react-native-svg';
import { useTheme } from '@/theme';

const EDGE_OPACITY = 0.6;

interface ScrimProps {
  edge: 'top' | 'bottom';
  height: number;
}

/** Darkens one edge of a photo, so that white text and status bar icons stay legible on clouds. */
export function Scrim({ edge, height }: ScrimProps) {
  const { colors } = useTheme();
  const gradientId = useId();
  return (
    <View aria-hidden style={[styles.scrim, styles[edge], { height }]}>
      <Svg width="100%" height="100%">
        <Defs>
          <LinearGradient id={gradientId} x1="0" y1="0" x2="0" y2="1">
            <Stop
              offset="0"
              stopColor={colors.night}
              stopOpacity={edge === 'top' ? EDGE_OPACITY : 0}
            />
            <Stop
              offset="1"
              stopColor={colors.night}
              stopOpacity={edge === 'top' ? 0 : EDGE_OPACITY}
            />
          </LinearGradient>
        </Defs>
        <Rect width="100%" height="100%" fill={`url(#${gradientId})`} />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  scrim: { position: 'absolute', right: 0, left: 0, pointerEvents: 'none' },
  top: { top: 0 },
  bottom: { bottom: 0 },
});
