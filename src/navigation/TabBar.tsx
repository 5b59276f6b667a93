import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import type { LucideIcon } from 'lucide-react-native';
import BookOpen from 'lucide-react-native/icons/book-open';
import Camera from 'lucide-react-native/icons/camera';
import LayoutGrid from 'lucide-react-native/icons/layout-grid';
import Sunrise from 'lucide-react-native/icons/sunrise';
import UsersRound from 'lucide-react-native/icons/users-round';
import { Platform, StyleSheet, View } from 'react-native';
import { Icon } from '@/components/Icon';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { createStylesHook, spacing } from '@/theme';
import type { MainTabParamList } from './types';

const TABS: Record<keyof MainTabParamList, { label: string; icon: LucideIcon }> = {
  Guide: { label: 'Guide', icon: BookOpen },
  SpotTab: { label: 'Spot', icon: Camera },
  Collection: { label: 'Collection', icon: LayoutGrid },
  Community: { label: 'Community', icon: UsersRound },
  Daily: { label: 'Daily', icon: Sunrise },
};

/** Labels keep their size under large text, as in the system tab bars, and show it on long press. */
export function TabBar({ state, navigation, insets }: BottomTabBarProps) {
  const styles = useStyles();
  return (
    <View
      // VoiceOver has no tab roles. It announces the children of a `tabbar` as tabs.
      {...(Platform.OS === 'ios' ? { accessibilityRole: 'tabbar' } : { role: 'tablist' })}
      style={[styles.bar, { paddingBottom: Math.max(insets.bottom, spacing.xs) }]}>
      {state.routes.map((route, index) => {
        const { label, icon } = TABS[route.name as keyof MainTabParamList];
        const isSelected = index === state.index;
        const color = isSelected ? 'accent' : 'textSecondary';

        function selectTab(): void {
          const event = navigation.emit({
            type: 'tabPress',
            target: route.key,
            canPreventDefault: true,
          });
          if (!event.defaultPrevented) {
            navigation.navigate(route.name);
          }
        }

        return (
          <Touchable
            key={route.key}
            role="tab"
            aria-selected={isSelected}
            accessibilityShowsLargeContentViewer
            accessibilityLargeContentTitle={label}
            onPress={selectTab}
            style={styles.tab}>
            <Icon icon={icon} size={24} color={color} strokeWidth={isSelected ? 2.2 : 1.8} />
            <Text allowFontScaling={false} variant="badge" color={color} style={styles.label}>
              {label}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createStylesHook(colors =>
  StyleSheet.create({
    bar: {
      flexDirection: 'row',
      backgroundColor: colors.surface,
      borderColor: colors.border,
      borderTopWidth: 1,
    },
    tab: { flex: 1, alignItems: 'center', gap: 2, paddingTop: spacing.sm },
    label: { fontSize: 11, letterSpacing: -0.1 },
  })
);
