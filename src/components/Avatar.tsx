import UserRound from 'lucide-react-native/icons/user-round';
import { StyleSheet, View } from 'react-native';
import { createStylesHook, MIN_TARGET_SIZE, radius } from '@/theme';
import { getInitials } from '@/utils/text';
import { Icon } from './Icon';
import { Text } from './Text';

interface AvatarProps {
  /** Omitted for a guest. */
  displayName?: string;
  size?: number;
}

export function Avatar({ displayName, size = MIN_TARGET_SIZE }: AvatarProps) {
  const styles = useStyles();
  return (
    <View aria-hidden style={[styles.circle, { width: size, height: size }]}>
      {displayName ? (
        <Text
          allowFontScaling={false}
          variant="bodyStrong"
          color="accent"
          style={{ fontSize: size * 0.34, lineHeight: size * 0.5 }}>
          {getInitials(displayName)}
        </Text>
      ) : (
        <Icon icon={UserRound} color="accent" />
      )}
    </View>
  );
}

const useStyles = createStylesHook(colors =>
  StyleSheet.create({
    circle: {
      alignItems: 'center',
      justifyContent: 'center',
      backgroundColor: colors.accentMuted,
      borderRadius: radius.pill,
    },
  })
);
