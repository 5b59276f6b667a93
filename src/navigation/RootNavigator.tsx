import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useProfileId, useProfileSync } from '@/hooks/useProfile';
import { useSession } from '@/hooks/useRuntime';
import { ProfileScreen } from '@/screens/profile/ProfileScreen';
import { AuthNavigator } from './AuthNavigator';
import { MainNavigator } from './MainNavigator';
import type { RootStackParamList } from './types';

const Stack = createNativeStackNavigator<RootStackParamList>();

/** Not a native modal, which on iOS would cover the sheets and toasts. */
const SLIDE_UP_OPTIONS = { animation: 'slide_from_bottom' } as const;

export function RootNavigator() {
  const isSignedIn = useProfileId() !== null;
  const isGuest = useSession(state => state.isGuest);
  useProfileSync();
  return (
    <Stack.Navigator screenOptions={{ headerShown: false }}>
      {(isSignedIn || isGuest) && (
        <Stack.Group>
          <Stack.Screen name="Main" component={MainNavigator} />
        </Stack.Group>
      )}
      {isSignedIn && (
        <Stack.Group>
          <Stack.Screen name="Profile" component={ProfileScreen} />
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
