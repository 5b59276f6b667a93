import type { NavigationContainerRefWithCurrent } from '@react-navigation/native';
import { useEffect, useRef, useState } from 'react';
import { useProfileId } from '@/hooks/useProfile';
import { useServices, useSession } from '@/hooks/useRuntime';
import { parseDeepLink, type DeepLink } from './deepLinks';
import type { RootStackParamList } from './types';

/**
 * Opens links and notification taps. One that needs an account waits until after sign-in, and is
 * dropped if the user declines to sign in.
 */
export function useDeepLinks(
  navigation: NavigationContainerRefWithCurrent<RootStackParamList>,
  isNavigationReady: boolean
): void {
  const { links } = useServices();
  const isSignedIn = useProfileId() !== null;
  const isGuest = useSession(state => state.isGuest);
  const continueAsGuest = useSession(state => state.continueAsGuest);
  const [pendingLink, setPendingLink] = useState<DeepLink | null>(null);
  const promptedLink = useRef<DeepLink | null>(null);

  useEffect(() => {
    links.getInitialUrl().then(url => url && setPendingLink(parseDeepLink(url)));
    return links.subscribe(url => setPendingLink(previous => parseDeepLink(url) ?? previous));
  }, [links]);

  useEffect(() => {
    if (!pendingLink || !isNavigationReady) {
      return;
    }
    if (isSignedIn || (isGuest && !pendingLink.requiresSignIn)) {
      navigation.dispatch(pendingLink.action);
      setPendingLink(null);
    } else if (!pendingLink.requiresSignIn) {
      continueAsGuest();
    } else if (promptedLink.current === pendingLink) {
      // The user left the first Sign-in screen to browse as a guest.
      setPendingLink(null);
    } else {
      promptedLink.current = pendingLink;
      navigation.navigate('Auth');
      return navigation.addListener('state', () => {
        if (!navigation.getRootState()?.routes.some(({ name }) => name === 'Auth')) {
          setPendingLink(null);
        }
      });
    }
  }, [continueAsGuest, isGuest, isNavigationReady, isSignedIn, navigation, pendingLink]);
}
