import type { LucideIcon } from 'lucide-react-native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useIsLargeText } from '@/hooks/useIsLargeText';
import { CONTROL_HEIGHT, spacing } from '@/theme';
import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable, type TouchableProps } from './Touchable';

/** A longer value would leave the label no room on a small phone. */
const MAX_INLINE_VALUE_LENGTH = 14;

export interface ListRowProps extends Pick<TouchableProps, 'role' | 'aria-checked' | 'aria-label'> {
  label: string;
  onPress(): void;
  icon?: LucideIcon;
  description?: string;
  /** The current setting, shown at the end of the row. */
  value?: string;
  /** Replaces the chevron; pass null for an action that opens no screen. */
  trailing?: ReactNode;
  isDestructive?: boolean;
  isDisabled?: boolean;
}

export function ListRow({
  label,
  onPress,
  icon,
  description,
  value,
  trailing = <Icon icon={ChevronRight} size={18} color="textSecondary" />,
  isDestructive = false,
  isDisabled = false,
  ...accessibilityProps
}: ListRowProps) {
  const isLargeText = useIsLargeText();
  const isValueBelow = isLargeText || (value?.length ?? 0) > MAX_INLINE_VALUE_LENGTH;
  const valueText = value !== undefined && <Text color="textSecondary">{value}</Text>;
  return (
    <Touchable
      {...accessibilityProps}
      disabled={isDisabled}
      onPress={() => onPress()}
      style={[styles.row, isDisabled && styles.disabled]}>
      {icon && <Icon icon={icon} color={isDestructive ? 'danger' : 'textSecondary'} />}
      <View style={styles.texts}>
        <Text color={isDestructive ? 'danger' : 'text'}>{label}</Text>
        {description !== undefined && (
          <Text variant="caption" color="textSecondary">
            {description}
          </Text>
        )}
        {isValueBelow && valueText}
      </View>
      {!isValueBelow && valueText}
      {trailing}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: CONTROL_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
  },
  texts: { flex: 1 },
  disabled: { opacity: 0.45 },
});
