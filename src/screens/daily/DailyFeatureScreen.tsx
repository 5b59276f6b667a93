import { NavigationBar } from '@/components/NavigationBar';
import { OfflineBanner } from '@/components/OfflineBanner';
import { Screen, ScreenScrollView } from '@/components/Screen';
import { useProfile } from '@/hooks/useProfile';
import { useRevealLastField } from '@/hooks/useRevealLastField';
import { MembershipCard } from './MembershipCard';
import { TodaysFeature } from './TodaysFeature';

/** Opened from Profile and from the reminder, by members and non-members alike. */
export function DailyFeatureScreen() {
  const isMember = useProfile()?.isMember;
  const { scrollProps, fieldProps } = useRevealLastField();
  return (
    <Screen>
      <NavigationBar title="Daily feature" />
      <OfflineBanner />
      {isMember ? (
        <TodaysFeature />
      ) : (
        <ScreenScrollView {...scrollProps}>
          <MembershipCard fieldProps={fieldProps} />
        </ScreenScrollView>
      )}
    </Screen>
  );
}
