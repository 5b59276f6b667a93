import type { LucideIcon } from 'lucide-react-native';
import type { PropsWithChildren } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { createStylesHook, radius, spacing } from '@/theme';
import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface ChipProps {
  label: string;
  isSelected: boolean;
  onPress(): void;
  role?: 'checkbox' | 'radio';
  trailingIcon?: LucideIcon;
}

export function Chip({ label, isSelected, onPress, role = 'checkbox', trailingIcon }: ChipProps) {
  const styles = useStyles();
  const color = isSelected ? 'background' : 'text';
  return (
    <Touchable role={role} aria-checked={isSelected} onPress={onPress} style={styles.target}>
      <View style={[styles.pill, isSelected && styles.selected]}>
        <Text variant="captionStrong" color={color}>
          {label}
        </Text>
        {trailingIcon && <Icon icon={trailingIcon} size={14} color={color} />}
      </View>
    </Touchable>
  );
}

/** A row of chips that scrolls sideways. It has its own screen padding. */
export function ChipRow({ children }: PropsWithChildren) {
  const styles = useStyles();
  return (
    <ScrollView
      horizontal
      keyboardShouldPersistTaps="handled"
      showsHorizontalScrollIndicator={false}
      style={styles.row}
      contentContainerStyle={styles.rowContent}>
      {children}
    </ScrollView>
  );
}

const useStyles = createStylesHook(colors =>
  StyleSheet.create({
    target: { justifyContent: 'center' },
    pill: {
      flexDirection: 'row',
      alignItems: 'center',
      gap: spacing.xs,
      paddingHorizontal: spacing.md,
      paddingVertical: spacing.sm,
      backgroundColor: colors.surface,
      borderColor: colors.border,
      borderRadius: radius.pill,
      borderWidth: 1,
    },
    selected: { backgroundColor: colors.text, borderColor: colors.text },
    row: { flexGrow: 0, flexShrink: 0 },
    rowContent: { gap: spacing.sm, paddingHorizontal: spacing.lg },
  })
);
