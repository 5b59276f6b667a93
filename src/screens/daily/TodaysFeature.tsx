import Bell from 'lucide-react-native/icons/bell';
import { StyleSheet, View } from 'react-native';
import { getIllustration } from '@/assets/illustrations';
import { Banner } from '@/components/Banner';
import { Card } from '@/components/Card';
import { ErrorState } from '@/components/ErrorState';
import { Photo } from '@/components/Photo';
import { PullToRefresh } from '@/components/PullToRefresh';
import { ScreenScrollView } from '@/components/Screen';
import { Text } from '@/components/Text';
import { useDailyQuery } from '@/hooks/useDaily';
import { useNotificationPermission } from '@/hooks/useNotificationPermission';
import { useSettings } from '@/hooks/useRuntime';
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
      <ReminderOffer />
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

function ReminderOffer() {
  const { permission, requestPermission } = useNotificationPermission();
  const { isDailyReminderEnabled } = useSettings().settings;
  if (permission !== 'requestable' || !isDailyReminderEnabled) {
    return null;
  }
  return (
    <Banner
      tone="accent"
      icon={Bell}
      message="Get a reminder each morning."
      action={{ label: 'Remind me', onPress: requestPermission }}
    />
  );
}

const styles = StyleSheet.create({
  photo: { height: 140 },
  texts: { gap: spacing.xs, padding: spacing.lg },
});
