import { useNavigation } from '@react-navigation/native';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { MIN_TARGET_SIZE, spacing } from '@/theme';
import { IconButton } from './IconButton';
import { Text } from './Text';

interface NavigationBarProps {
  title: string;
  leading?: 'back' | 'close';
  /** Defaults to going back in the navigator. */
  onLeadingPress?(): void;
  trailing?: ReactNode;
}

export function NavigationBar({
  title,
  leading = 'back',
  onLeadingPress,
  trailing,
}: NavigationBarProps) {
  const navigation = useNavigation();
  return (
    <View style={styles.bar}>
      <View style={styles.side}>
        <IconButton
          icon={leading === 'back' ? ChevronLeft : X}
          label={leading === 'back' ? 'Back' : 'Close'}
          onPress={onLeadingPress ?? navigation.goBack}
        />
      </View>
      <Text role="heading" variant="button" align="center" style={styles.title}>
        {title}
      </Text>
      <View style={[styles.side, styles.trailing]}>{trailing}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', alignItems: 'center', padding: spacing.xs },
  side: { flexGrow: 1, flexBasis: 0, minWidth: MIN_TARGET_SIZE },
  trailing: { alignItems: 'flex-end' },
  title: { flexShrink: 1 },
});
