import type { NavigationContainerRefWithCurrent } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { useProfileId } from '@/hooks/useProfile';
import { useServices, useSession } from '@/hooks/useRuntime';
import { parseDeepLink, type DeepLink } from './deepLinks';
import type { RootStackParamList } from './types';

/** Opens links and notification taps. One that needs an account waits until after sign-in. */
export function useDeepLinks(
  navigation: NavigationContainerRefWithCurrent<RootStackParamList>,
  isNavigationReady: boolean
): void {
  const { links } = useServices();
  const isSignedIn = useProfileId() !== null;
  const isGuest = useSession(state => state.isGuest);
  const continueAsGuest = useSession(state => state.continueAsGuest);
  const [pendingLink, setPendingLink] = useState<DeepLink | null>(null);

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
    } else if (pendingLink.requiresSignIn) {
      navigation.navigate('Auth');
    } else {
      continueAsGuest();
    }
  }, [continueAsGuest, isGuest, isNavigationReady, isSignedIn, navigation, pendingLink]);
}
