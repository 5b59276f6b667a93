import { useNavigation } from '@react-navigation/native';
import { useEffect, useRef } from 'react';
import { useProfileId } from '@/hooks/useProfile';

/**
 * Returns a function that runs an action for a signed-in user. A guest gets Sign-in first; the
 * action runs when they come back signed in, and is dropped when they come back as a guest.
 */
export function useRequireSignIn(): (action: () => void) => void {
  const navigation = useNavigation();
  const isSignedIn = useProfileId() !== null;
  const pendingAction = useRef<(() => void) | null>(null);

  useEffect(() => {
    if (isSignedIn) {
      pendingAction.current?.();
      pendingAction.current = null;
      return;
    }
    return navigation.addListener('focus', () => {
      pendingAction.current = null;
    });
  }, [isSignedIn, navigation]);

  return action => {
    if (isSignedIn) {
      action();
    } else {
      pendingAction.current = action;
      navigation.navigate('Auth');
    }
  };
}
