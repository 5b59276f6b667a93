import { useNavigation } from '@react-navigation/native';
import Check from 'lucide-react-native/icons/check';
import type { PropsWithChildren } from 'react';
import { StyleSheet, View } from 'react-native';
import { Badge } from '@/components/Badge';
import { Icon } from '@/components/Icon';
import { Photo, type PhotoSource } from '@/components/Photo';
import { Touchable } from '@/components/Touchable';
import { useFormationType } from '@/hooks/useGuide';
import { createStylesHook, radius, spacing } from '@/theme';
import { formatTakenAt } from '@/utils/takenAt';
import { STATE_BADGES, type SpottingState } from '../stateBadges';

/** Half of the gap between two cells. */
export const CELL_PADDING = 2;

export interface CellProps {
  aspectRatio: number;
  /** Undefined outside selection mode. */
  isSelected: boolean | undefined;
  onToggle(spottingId: string): void;
}

interface GridCellProps extends CellProps, PropsWithChildren {
  spottingId: string;
  typeId: string;
  takenAt: string;
  state: SpottingState;
  thumbnail: PhotoSource;
}

export function GridCell(props: GridCellProps) {
  const { spottingId, typeId, takenAt, state, thumbnail, aspectRatio, isSelected, onToggle } =
    props;
  const styles = useStyles();
  const navigation = useNavigation();
  const { name } = useFormationType(typeId);
  const badge = STATE_BADGES[state];
  const isSelecting = isSelected !== undefined;
  return (
    <Touchable
      testID="collection-cell"
      role={isSelecting ? 'checkbox' : 'button'}
      aria-checked={isSelected}
      aria-label={`${name}, ${formatTakenAt(takenAt)}, ${badge.label}`}
      onPress={() =>
        isSelecting ? onToggle(spottingId) : navigation.navigate('SpottingDetail', { spottingId })
      }
      onLongPress={() => onToggle(spottingId)}
      style={styles.cell}>
      <Photo source={thumbnail} style={[styles.photo, { aspectRatio }]}>
        {isSelected && <View style={[StyleSheet.absoluteFill, styles.selectedOverlay]} />}
        {isSelecting && (
          <View style={[styles.mark, isSelected && styles.selectedMark]}>
            {isSelected && <Icon icon={Check} size={14} color="onAccent" strokeWidth={3} />}
          </View>
        )}
        <Badge {...badge} isCompact style={styles.badge} />
        {props.children}
      </Photo>
    </Touchable>
  );
}

const useStyles = createStylesHook(colors =>
  StyleSheet.create({
    cell: { padding: CELL_PADDING },
    photo: {
      justifyContent: 'flex-end',
      gap: spacing.xs,
      padding: 5,
      borderRadius: radius.thumbnail,
    },
    badge: { alignSelf: 'flex-start' },
    selectedOverlay: { borderColor: colors.accent, borderRadius: radius.thumbnail, borderWidth: 3 },
    selectedMark: { backgroundColor: colors.accent },
    mark: {
      position: 'absolute',
      top: spacing.sm,
      right: spacing.sm,
      width: 26,
      height: 26,
      alignItems: 'center',
      justifyContent: 'center',
      backgroundColor: colors.overlay,
      borderColor: colors.onOverlay,
      borderRadius: radius.pill,
      borderWidth: 2,
    },
  })
);
