import type { NavigationState } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactNode } from 'react';
import { useDailyReminder } from '@/hooks/useDailyReminder';
import { useGuideSync } from '@/hooks/useGuide';
import { useProfileId, useProfileSync } from '@/hooks/useProfile';
import { useSession } from '@/hooks/useRuntime';
import { AlbumScreen } from '@/screens/collection/AlbumScreen';
import { SpottingDetailScreen } from '@/screens/collection/SpottingDetailScreen';
import { JudgeScreen } from '@/screens/community/judge/JudgeScreen';
import { OutcomeAnnouncer } from '@/screens/community/outcomes/OutcomeAnnouncer';
import { RecentResultsScreen } from '@/screens/community/RecentResultsScreen';
import { DailyFeatureScreen } from '@/screens/daily/DailyFeatureScreen';
import { PastFeatureScreen } from '@/screens/daily/PastFeatureScreen';
import { BlockedSpottersScreen } from '@/screens/profile/BlockedSpottersScreen';
import { EditProfileScreen } from '@/screens/profile/EditProfileScreen';
import { ProfileScreen } from '@/screens/profile/ProfileScreen';
import { StarHistoryScreen } from '@/screens/profile/StarHistoryScreen';
import { GuideDetailScreen } from '@/screens/guide/GuideDetailScreen';
import { TypeComparisonScreen } from '@/screens/guide/TypeComparisonScreen';
import { IdentifyScreen } from '@/screens/identify/IdentifyScreen';
import { SpotScreen } from '@/screens/spot/SpotScreen';
import { AuthNavigator } from './AuthNavigator';
import { MainNavigator } from './MainNavigator';
import type { RootStackParamList } from './types';

const Stack = createNativeStackNavigator<RootStackParamList>();

/**
 * Not a native modal, which on iOS would cover the sheets and toasts. The back swipe is off: from
 * iOS 26 it starts anywhere on the screen, and would compete with dragging a crop.
 */
const SLIDE_UP_OPTIONS = { animation: 'slide_from_bottom', gestureEnabled: false } as const;

export function RootNavigator() {
  const isSignedIn = useProfileId() !== null;
  const isGuest = useSession(state => state.isGuest);
  useProfileSync();
  useDailyReminder();
  useGuideSync();

  function renderLayout({ state, children }: { state: NavigationState; children: ReactNode }) {
    const isSpotOpen = state.routes.some(({ name }) => name === 'Spot');
    return (
      <>
        {children}
        {isSignedIn && <OutcomeAnnouncer isCelebrationDeferred={isSpotOpen} />}
      </>
    );
  }

  return (
    <Stack.Navigator layout={renderLayout} screenOptions={{ headerShown: false }}>
      {(isSignedIn || isGuest) && (
        <Stack.Group>
          <Stack.Screen name="Main" component={MainNavigator} />
          <Stack.Screen name="GuideDetail" component={GuideDetailScreen} />
          <Stack.Screen name="TypeComparison" component={TypeComparisonScreen} />
          <Stack.Screen name="Identify" component={IdentifyScreen} />
        </Stack.Group>
      )}
      {isSignedIn && (
        <Stack.Group>
          <Stack.Screen name="Spot" component={SpotScreen} options={SLIDE_UP_OPTIONS} />
          <Stack.Screen name="Album" component={AlbumScreen} />
          <Stack.Screen name="SpottingDetail" component={SpottingDetailScreen} />
          <Stack.Screen name="Judge" component={JudgeScreen} options={SLIDE_UP_OPTIONS} />
          <Stack.Screen name="RecentResults" component={RecentResultsScreen} />
          <Stack.Screen name="Profile" component={ProfileScreen} />
          <Stack.Screen name="EditProfile" component={EditProfileScreen} />
          <Stack.Screen name="StarHistory" component={StarHistoryScreen} />
          <Stack.Screen name="BlockedSpotters" component={BlockedSpottersScreen} />
          <Stack.Screen name="DailyFeature" component={DailyFeatureScreen} />
          <Stack.Screen name="PastFeature" component={PastFeatureScreen} />
        </Stack.Group>
      )}
      {!isSignedIn && (
        // A new key closes the screen when the user chooses to browse as a guest.
        <Stack.Screen
          name="Auth"
          navigationKey={isGuest ? 'prompt' : 'launch'}
          component={AuthNavigator}
          options={SLIDE_UP_OPTIONS}
        />
      )}
    </Stack.Navigator>
  );
}
