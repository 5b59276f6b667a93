import { StyleSheet, View } from 'react-native';
import { ErrorBanner } from '@/components/Banner';
import { NavigationBar } from '@/components/NavigationBar';
import { OfflineBanner } from '@/components/OfflineBanner';
import { ProgressBar } from '@/components/ProgressBar';
import { Screen, ScreenScrollView } from '@/components/Screen';
import { Text } from '@/components/Text';
import { useGuide } from '@/hooks/useGuide';
import { useProfile } from '@/hooks/useProfile';
import { useIsConnected } from '@/hooks/useRuntime';
import { useAlbumQuery } from '@/hooks/useSpottings';
import { spacing } from '@/theme';
import { RARITY_LABELS } from '@/utils/formationTypes';
import { AlbumSection } from './album/AlbumSection';
import { formatCollectedCount } from './messages';

/** Every type in the guide, with the user's own photo for each one that they have collected. */
export function AlbumScreen() {
  const { types } = useGuide();
  const collectedCount = useProfile()?.collectedTypeIds.length ?? 0;
  const isConnected = useIsConnected();
  const { data: entries = [], error, refetch } = useAlbumQuery();
  return (
    <Screen>
      <NavigationBar title="Album" />
      <OfflineBanner />
      <ScreenScrollView contentContainerStyle={styles.content}>
        <View style={styles.summary}>
          <Text role="heading" variant="serifMedium">
            {formatCollectedCount(collectedCount, types.length)}
          </Text>
          <ProgressBar progress={collectedCount / types.length} />
          <Text variant="caption" color="textSecondary">
            Your own photo appears here once it's confirmed.
          </Text>
          {error && isConnected && <ErrorBanner error={error} onRetry={refetch} />}
        </View>
        {Object.entries(RARITY_LABELS).map(([rarity, title]) => (
          <AlbumSection
            key={rarity}
            title={title}
            types={types.filter(type => type.rarity === rarity)}
            entries={entries}
          />
        ))}
      </ScreenScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.xl },
  summary: { gap: spacing.sm },
});
