import { OfflineBanner } from '@/components/OfflineBanner';
import { Screen } from '@/components/Screen';
import { TabHeader } from '@/components/TabHeader';
import { useLocalDay } from '@/hooks/useLocalDay';
import { formatFeatureDate } from './formatFeatureDate';
import { TodaysFeature } from './TodaysFeature';

/** The members' tab. */
export function DailyScreen() {
  const { date } = useLocalDay();
  return (
    <Screen>
      <OfflineBanner />
      <TabHeader title="Daily" subtitle={formatFeatureDate(date)} />
      <TodaysFeature />
    </Screen>
  );
}
