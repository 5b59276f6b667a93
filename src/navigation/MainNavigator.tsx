import { createBottomTabNavigator, type BottomTabBarProps } from '@react-navigation/bottom-tabs';
import { useSession } from '@/hooks/useRuntime';
import { CollectionScreen } from '@/screens/collection/CollectionScreen';
import { CommunityScreen } from '@/screens/community/CommunityScreen';
import { DailyScreen } from '@/screens/daily/DailyScreen';
import { GuideListScreen } from '@/screens/guide/GuideListScreen';
import { TabBar } from './TabBar';
import type { MainTabParamList, RootScreenProps } from './types';
import { useRequireSignIn } from './useRequireSignIn';

const Tab = createBottomTabNavigator<MainTabParamList>();

function renderTabBar(props: BottomTabBarProps) {
  return <TabBar {...props} />;
}

export function MainNavigator({ navigation }: RootScreenProps<'Main'>) {
  const isMember = useSession(state => state.profile?.isMember);
  const requireSignIn = useRequireSignIn();
  return (
    <Tab.Navigator tabBar={renderTabBar} screenOptions={{ headerShown: false }}>
      <Tab.Screen name="Guide" component={GuideListScreen} />
      {/* The Spot tab has no page: it opens the camera above the tabs. */}
      <Tab.Screen
        name="SpotTab"
        listeners={{
          tabPress: event => {
            event.preventDefault();
            requireSignIn(() => navigation.navigate('Spot'));
          },
        }}>
        {() => null}
      </Tab.Screen>
      <Tab.Screen name="Collection" component={CollectionScreen} />
      <Tab.Screen name="Community" component={CommunityScreen} />
      {isMember && <Tab.Screen name="Daily" component={DailyScreen} />}
    </Tab.Navigator>
  );
}
