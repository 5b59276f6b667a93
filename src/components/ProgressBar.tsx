import { StyleSheet, View } from 'react-native';
import { createStylesHook, radius } from '@/theme';

interface ProgressBarProps {
  /** From 0 to 1. */
  progress: number;
  /** Omit it inside a control whose label already gives the figure. */
  label?: string;
}

export function ProgressBar({ progress, label }: ProgressBarProps) {
  const styles = useStyles();
  const percent = Math.round(progress * 100);
  return (
    <View
      accessible={label !== undefined}
      aria-hidden={label === undefined}
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={styles.track}>
      <View style={[styles.fill, { width: `${percent}%` }]} />
    </View>
  );
}

const useStyles = createStylesHook(colors =>
  StyleSheet.create({
    track: { height: 6, backgroundColor: colors.surfaceMuted, borderRadius: radius.pill },
    fill: { height: 6, backgroundColor: colors.accent, borderRadius: radius.pill },
  })
);
