import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useSession } from '@/hooks/useRuntime';
import { CreateProfileScreen } from '@/screens/auth/CreateProfileScreen';
import { SignInScreen } from '@/screens/auth/SignInScreen';
import { VerifyCodeScreen } from '@/screens/auth/VerifyCodeScreen';
import type { AuthStackParamList } from './types';

const Stack = createNativeStackNavigator<AuthStackParamList>();

export function AuthNavigator() {
  const isProfileDue = useSession(state => state.token !== null && state.profile === null);
  return (
    <Stack.Navigator screenOptions={{ headerShown: false }}>
      {isProfileDue ? (
        <Stack.Screen name="CreateProfile" component={CreateProfileScreen} />
      ) : (
        <Stack.Group>
          <Stack.Screen name="SignIn" component={SignInScreen} />
          <Stack.Screen name="VerifyCode" component={VerifyCodeScreen} />
        </Stack.Group>
      )}
    </Stack.Navigator>
  );
}
