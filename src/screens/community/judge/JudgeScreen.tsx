import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { EmptyState } from '@/components/EmptyState';
import { ErrorState } from '@/components/ErrorState';
import { NavigationBar } from '@/components/NavigationBar';
import { Screen } from '@/components/Screen';
import { Skeleton, SkeletonBlock } from '@/components/Skeleton';
import type { RootScreenProps } from '@/navigation/types';
import { spacing } from '@/theme';
import { formatCount } from '@/utils/text';
import { JudgeItem } from './JudgeItem';
import { useJudgeQueue } from './useJudgeQueue';

export function JudgeScreen({ navigation, route }: RootScreenProps<'Judge'>) {
  const { item, query, advanceQueue } = useJudgeQueue(route.params.spottingId, route.params.order);
  const [voteCount, setVoteCount] = useState(0);

  if (item) {
    return (
      <Screen>
        <JudgeItem
          item={item}
          onVoteStored={() => setVoteCount(count => count + 1)}
          onAdvance={advanceQueue}
        />
      </Screen>
    );
  }
  const hasMoreItems = !query.data || query.hasNextPage;
  return (
    <Screen>
      <NavigationBar title="Judge" leading="close" />
      {hasMoreItems && query.isError && <ErrorState error={query.error} onRetry={query.refetch} />}
      {hasMoreItems && !query.isError && <JudgeSkeleton />}
      {!hasMoreItems && (
        <EmptyState
          illustrationId="rainbow"
          title="You're all caught up"
          message={getFinishedMessage(voteCount)}
          action={{ label: 'Done', onPress: navigation.goBack }}
        />
      )}
    </Screen>
  );
}

function getFinishedMessage(voteCount: number): string {
  return voteCount === 0
    ? 'There are no more skies to judge for now.'
    : `You judged ${formatCount(voteCount, 'sky', 'skies')}. A verdict earns a star when it matches the outcome.`;
}

function JudgeSkeleton() {
  return (
    <Skeleton style={styles.skeleton}>
      <SkeletonBlock height={42} width="65%" />
      <SkeletonBlock height={220} />
      <SkeletonBlock height={96} />
    </Skeleton>
  );
}

const styles = StyleSheet.create({
  skeleton: { gap: spacing.lg, paddingHorizontal: spacing.lg, paddingTop: spacing.sm },
});
