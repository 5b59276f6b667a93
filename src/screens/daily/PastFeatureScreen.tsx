import CalendarX from 'lucide-react-native/icons/calendar-x';
import { EmptyState } from '@/components/EmptyState';
import { ErrorState } from '@/components/ErrorState';
import { NavigationBar } from '@/components/NavigationBar';
import { OfflineBanner } from '@/components/OfflineBanner';
import { Screen, ScreenScrollView } from '@/components/Screen';
import { useDailyQuery } from '@/hooks/useDaily';
import type { RootScreenProps } from '@/navigation/types';
import { FeatureArticle } from './FeatureArticle';
import { FeatureSkeleton } from './FeatureSkeleton';
import { formatFeatureDate } from './formatFeatureDate';

export function PastFeatureScreen({ route }: RootScreenProps<'PastFeature'>) {
  return (
    <Screen>
      <NavigationBar title={formatFeatureDate(route.params.date)} />
      <OfflineBanner />
      <PastFeature date={route.params.date} />
    </Screen>
  );
}

function PastFeature({ date }: { date: string }) {
  const { data, error, refetch } = useDailyQuery();
  if (!data) {
    return error ? <ErrorState error={error} onRetry={refetch} /> : <FeatureSkeleton />;
  }
  const feature = data.archive.find(({ publishDate }) => publishDate === date);
  if (!feature) {
    return (
      <EmptyState
        icon={CalendarX}
        title="No longer in the archive"
        message="Go back to see the past 30 days."
      />
    );
  }
  return (
    <ScreenScrollView>
      <FeatureArticle feature={feature} />
    </ScreenScrollView>
  );
}
