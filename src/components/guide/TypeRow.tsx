import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useIsLargeText } from '@/hooks/useIsLargeText';
import type { FormationType } from '@/services/api/types';
import { createStylesHook, radius, spacing } from '@/theme';
import { SelectionMark } from '../ChoiceRows';
import { Icon } from '../Icon';
import { Text } from '../Text';
import { Touchable } from '../Touchable';
import { TypeImage } from './TypeImage';

interface TypeRowProps extends PropsWithChildren {
  type: FormationType;
  /** What a screen reader says; include everything that the row shows. */
  label: string;
  /** Makes the row a radio button. Omit it for a row that opens something. */
  isSelected?: boolean;
  /** Drawn above the illustration. */
  imageOverlay?: ReactNode;
  onPress(): void;
}

/** A card with a type's illustration and name, and `children` below the name. */
export function TypeRow({
  type,
  label,
  isSelected,
  imageOverlay,
  onPress,
  children,
}: TypeRowProps) {
  const styles = useStyles();
  const isLargeText = useIsLargeText();
  const isRadio = isSelected !== undefined;
  const indicator = isRadio ? (
    <SelectionMark isSelected={isSelected} />
  ) : (
    <Icon icon={ChevronRight} size={18} color="textSecondary" />
  );
  return (
    <Touchable
      role={isRadio ? 'radio' : 'button'}
      aria-checked={isSelected}
      aria-label={label}
      onPress={() => onPress()}
      style={[styles.card, isSelected && styles.selected]}>
      <TypeImage typeId={type.id} size="thumb" style={styles.image}>
        {imageOverlay}
      </TypeImage>
      {isLargeText && indicator}
      <View style={[styles.texts, isLargeText && styles.fullWidth]}>
        <Text variant="serifSmall">{type.name}</Text>
        {children}
      </View>
      {!isLargeText && indicator}
    </Touchable>
  );
}

const useStyles = createStylesHook(colors =>
  StyleSheet.create({
    card: {
      flexDirection: 'row',
      flexWrap: 'wrap',
      alignItems: 'center',
      justifyContent: 'space-between',
      gap: spacing.md,
      padding: spacing.sm,
      paddingRight: spacing.md,
      backgroundColor: colors.surface,
      borderColor: colors.border,
      borderRadius: radius.card,
      borderWidth: 1,
    },
    selected: {
      borderColor: colors.accent,
      outlineColor: colors.accent,
      outlineStyle: 'solid',
      outlineWidth: 1,
    },
    image: { width: '28%', aspectRatio: 6 / 5, borderRadius: radius.thumbnail },
    texts: { flexGrow: 1, flexBasis: 0, gap: 2 },
    fullWidth: { flexBasis: '100%' },
  })
);
