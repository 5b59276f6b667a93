import { useNavigation } from '@react-navigation/native';
import ImageOff from 'lucide-react-native/icons/image-off';
import { StyleSheet } from 'react-native';
import { EmptyState } from '@/components/EmptyState';
import { ErrorState } from '@/components/ErrorState';
import { HeroScreen } from '@/components/HeroScreen';
import { NavigationBar } from '@/components/NavigationBar';
import { Screen } from '@/components/Screen';
import { Skeleton, SkeletonBlock } from '@/components/Skeleton';
import { hasErrorCode } from '@/services/api/errors';
import { spacing } from '@/theme';

export function DetailSkeleton() {
  return (
    <HeroScreen
      title="Spotting"
      renderHero={height => <SkeletonBlock height={height} style={styles.hero} />}>
      <Skeleton style={styles.body}>
        <SkeletonBlock width="60%" height={36} />
        <SkeletonBlock width="80%" height={18} />
        <SkeletonBlock height={104} />
      </Skeleton>
    </HeroScreen>
  );
}

interface DetailErrorProps {
  error: unknown;
  onRetry(): void;
}

export function DetailError({ error, onRetry }: DetailErrorProps) {
  const navigation = useNavigation();
  return (
    <Screen>
      <NavigationBar title="Spotting" />
      {hasErrorCode(error, 'not_found') ? (
        <EmptyState
          icon={ImageOff}
          title="This spotting has gone"
          message="It was deleted, or it belongs to another account."
          action={{ label: 'Go back', variant: 'tinted', onPress: navigation.goBack }}
        />
      ) : (
        <ErrorState error={error} onRetry={onRetry} />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  hero: { borderRadius: 0 },
  body: { gap: spacing.lg, padding: spacing.lg },
});
