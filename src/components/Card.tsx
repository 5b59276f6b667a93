import type { PropsWithChildren } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { createStylesHook, radius, spacing } from '@/theme';
import { Touchable } from './Touchable';

interface CardProps extends PropsWithChildren {
  /** Makes the whole card one button. */
  onPress?(): void;
  /** What a screen reader says for a pressable card; include everything that it shows. */
  label?: string;
  /** Removes the padding, for a photo or rows that reach the card's edges. */
  isFlush?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function Card({ onPress, label, isFlush = false, style, children }: CardProps) {
  const styles = useStyles();
  const cardStyle = [styles.card, !isFlush && styles.padded, style];
  if (!onPress) {
    return <View style={cardStyle}>{children}</View>;
  }
  return (
    <Touchable aria-label={label} onPress={() => onPress()} style={cardStyle}>
      {children}
    </Touchable>
  );
}

const useStyles = createStylesHook(colors =>
  StyleSheet.create({
    card: {
      backgroundColor: colors.surface,
      borderColor: colors.border,
      borderRadius: radius.card,
      borderWidth: 1,
      overflow: 'hidden',
    },
    padded: { padding: spacing.lg },
  })
);
