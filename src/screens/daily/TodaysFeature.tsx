import { StyleSheet, View } from 'react-native';
import { getIllustration } from '@/assets/illustrations';
import { Card } from '@/components/Card';
import { ErrorState } from '@/components/ErrorState';
import { NotificationOffer } from '@/components/NotificationOffer';
import { Photo } from '@/components/Photo';
import { PullToRefresh } from '@/components/PullToRefresh';
import { ScreenScrollView } from '@/components/Screen';
import { Text } from '@/components/Text';
import { useDailyQuery } from '@/hooks/useDaily';
import { spacing } from '@/theme';
import { DailyArchive } from './DailyArchive';
import { FeatureArticle } from './FeatureArticle';
import { FeatureSkeleton } from './FeatureSkeleton';

/** Today's feature above the archive. Render it for members only. */
export function TodaysFeature() {
  const { data, error, refetch } = useDailyQuery();
  if (!data) {
    return error ? <ErrorState error={error} onRetry={refetch} /> : <FeatureSkeleton />;
  }
  return (
    <ScreenScrollView refreshControl={<PullToRefresh onRefresh={refetch} />}>
      {data.feature ? <FeatureArticle feature={data.feature} /> : <MissingFeatureCard />}
      <NotificationOffer setting="isDailyReminderEnabled" message="Get a reminder each morning." />
      <DailyArchive features={data.archive} />
    </ScreenScrollView>
  );
}

function MissingFeatureCard() {
  return (
    <Card isFlush>
      <Photo source={{ asset: getIllustration('belt-of-venus').image }} style={styles.photo} />
      <View style={styles.texts}>
        <Text role="heading" variant="serifMedium">
          No feature today
        </Text>
        <Text color="textSecondary">The sky outside is still open, and so is the archive.</Text>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  photo: { height: 140 },
  texts: { gap: spacing.xs, padding: spacing.lg },
});
