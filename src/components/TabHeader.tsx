import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useProfile } from '@/hooks/useProfile';
import { spacing } from '@/theme';
import { getInitials } from '@/utils/text';
import { Avatar } from './Avatar';
import { Text } from './Text';
import { Touchable } from './Touchable';

/** The title is already large; beyond this scale it would push the actions off a small phone. */
const MAX_TITLE_FONT_SCALE = 1.15;

interface TabHeaderProps {
  title: string;
  subtitle: string;
  /** Icon buttons shown before the avatar. */
  actions?: ReactNode;
}

export function TabHeader({ title, subtitle, actions }: TabHeaderProps) {
  const navigation = useNavigation();
  const profile = useProfile();
  return (
    <View style={styles.header}>
      <View style={styles.titles}>
        <Text role="heading" variant="title" maxFontSizeMultiplier={MAX_TITLE_FONT_SCALE}>
          {title}
        </Text>
        <Text variant="caption" color="textSecondary">
          {subtitle}
        </Text>
      </View>
      {actions}
      <Touchable
        aria-label={
          profile ? `Profile, ${getInitials(profile.displayName)}` : 'Sign in to your account'
        }
        onPress={() => navigation.navigate(profile ? 'Profile' : 'Auth')}>
        <Avatar displayName={profile?.displayName} />
      </Touchable>
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.sm,
    paddingBottom: spacing.md,
  },
  titles: { flex: 1 },
});
