import Check from 'lucide-react-native/icons/check';
import { StyleSheet, View } from 'react-native';
import { createStylesHook, radius } from '@/theme';
import { Icon } from './Icon';
import { ListRow, type ListRowProps } from './ListRow';

type RowProps = Pick<ListRowProps, 'label' | 'icon' | 'description' | 'isDisabled'>;

interface ToggleRowProps extends RowProps {
  isOn: boolean;
  onChange(isOn: boolean): void;
}

/** The whole row is the switch, so its target is the full width. */
export function SwitchRow({ isOn, onChange, ...rowProps }: ToggleRowProps) {
  const styles = useStyles();
  return (
    <ListRow
      {...rowProps}
      role="switch"
      aria-checked={isOn}
      onPress={() => onChange(!isOn)}
      trailing={
        <View style={[styles.track, isOn && styles.trackOn]}>
          <View style={styles.thumb} />
        </View>
      }
    />
  );
}

export function CheckboxRow({ isOn, onChange, ...rowProps }: ToggleRowProps) {
  return (
    <ListRow
      {...rowProps}
      role="checkbox"
      aria-checked={isOn}
      onPress={() => onChange(!isOn)}
      trailing={<SelectionMark shape="square" isSelected={isOn} />}
    />
  );
}

interface RadioRowProps extends RowProps {
  isSelected: boolean;
  onSelect(): void;
}

export function RadioRow({ isSelected, onSelect, ...rowProps }: RadioRowProps) {
  return (
    <ListRow
      {...rowProps}
      role="radio"
      aria-checked={isSelected}
      onPress={onSelect}
      trailing={<SelectionMark isSelected={isSelected} />}
    />
  );
}

interface SelectionMarkProps {
  isSelected: boolean;
  shape?: 'circle' | 'square';
}

export function SelectionMark({ isSelected, shape = 'circle' }: SelectionMarkProps) {
  const styles = useStyles();
  return (
    <View style={[styles.mark, styles[shape], isSelected && styles.markSelected]}>
      {isSelected && <Icon icon={Check} size={14} color="onAccent" strokeWidth={3} />}
    </View>
  );
}

const useStyles = createStylesHook(colors =>
  StyleSheet.create({
    track: {
      width: 48,
      padding: 3,
      backgroundColor: colors.borderStrong,
      borderRadius: radius.pill,
    },
    trackOn: { alignItems: 'flex-end', backgroundColor: colors.accent },
    thumb: { width: 22, height: 22, backgroundColor: colors.onOverlay, borderRadius: radius.pill },
    mark: {
      width: 24,
      height: 24,
      alignItems: 'center',
      justifyContent: 'center',
      borderColor: colors.borderStrong,
      borderWidth: 1.5,
    },
    circle: { borderRadius: radius.pill },
    square: { borderRadius: 6 },
    markSelected: { backgroundColor: colors.accent, borderColor: colors.accent },
  })
);
