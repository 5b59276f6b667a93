import { useNavigation } from '@react-navigation/native';
import ListChecks from 'lucide-react-native/icons/list-checks';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Chip, ChipRow } from '@/components/Chip';
import { GuestState } from '@/components/GuestState';
import { IconButton } from '@/components/IconButton';
import { NotificationOffer } from '@/components/NotificationOffer';
import { OfflineBanner } from '@/components/OfflineBanner';
import { Screen } from '@/components/Screen';
import { TabHeader } from '@/components/TabHeader';
import { MAX_VOTER_STARS_PER_DAY } from '@/config/constants';
import { useProfile } from '@/hooks/useProfile';
import type { FeedOrder } from '@/services/api/feed';
import type { Profile } from '@/services/api/types';
import { spacing } from '@/theme';
import { FeedList } from './FeedList';

const ORDERS: { order: FeedOrder; label: string }[] = [
  { order: 'newest', label: 'Newest' },
  { order: 'oldest', label: 'Waiting longest' },
];

export function CommunityScreen() {
  const profile = useProfile();
  return (
    <Screen>
      <OfflineBanner />
      {profile ? (
        <SignedInCommunity profile={profile} />
      ) : (
        <>
          <TabHeader title="Community" subtitle="Skies from around the world" />
          <GuestState
            illustrationId="mamma"
            title="Help name the world's skies"
            message="Sign in to judge other spotters' photos. You learn as you go, and earn stars."
          />
        </>
      )}
    </Screen>
  );
}

function SignedInCommunity({ profile }: { profile: Profile }) {
  const navigation = useNavigation();
  const [selectedOrder, setSelectedOrder] = useState<FeedOrder>('newest');
  return (
    <>
      <TabHeader
        title="Community"
        subtitle={`${profile.voterStarsToday} of ${MAX_VOTER_STARS_PER_DAY} judging stars today`}
        actions={
          <IconButton
            icon={ListChecks}
            label="Recent results"
            variant="muted"
            onPress={() => navigation.navigate('RecentResults')}
          />
        }
      />
      <View style={styles.orders}>
        <ChipRow>
          {ORDERS.map(({ order, label }) => (
            <Chip
              key={order}
              role="radio"
              label={label}
              isSelected={order === selectedOrder}
              onPress={() => setSelectedOrder(order)}
            />
          ))}
        </ChipRow>
      </View>
      {profile.awaitingTypeIds.length > 0 && (
        <NotificationOffer
          setting="isOutcomeNotificationEnabled"
          message="Hear when your skies are judged."
          style={styles.offer}
        />
      )}
      <FeedList key={selectedOrder} order={selectedOrder} />
    </>
  );
}

const styles = StyleSheet.create({
  orders: { marginTop: -spacing.xs, marginBottom: spacing.sm },
  offer: { marginHorizontal: spacing.lg, marginBottom: spacing.md },
});
