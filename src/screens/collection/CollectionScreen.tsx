import { GuestState } from '@/components/GuestState';
import { OfflineBanner } from '@/components/OfflineBanner';
import { Screen } from '@/components/Screen';
import { TabHeader } from '@/components/TabHeader';
import { useProfile } from '@/hooks/useProfile';
import { AccountCollection } from './AccountCollection';
import { formatCollectionSubtitle } from './messages';

export function CollectionScreen() {
  const profile = useProfile();
  return (
    <Screen>
      <OfflineBanner />
      {profile ? (
        <AccountCollection key={profile.id} profile={profile} />
      ) : (
        <>
          <TabHeader title="Collection" subtitle={formatCollectionSubtitle(0)} />
          <GuestState
            illustrationId="lenticularis"
            title="Start your collection"
            message="Sign in to keep the skies you photograph and earn stars for them."
          />
        </>
      )}
    </Screen>
  );
}
