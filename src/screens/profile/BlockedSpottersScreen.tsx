import UserCheck from 'lucide-react-native/icons/user-check';
import { StyleSheet, View } from 'react-native';
import { Avatar } from '@/components/Avatar';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { EmptyState } from '@/components/EmptyState';
import { NavigationBar } from '@/components/NavigationBar';
import { OfflineBanner } from '@/components/OfflineBanner';
import { PagedList } from '@/components/PagedList';
import { Screen } from '@/components/Screen';
import { Text } from '@/components/Text';
import { useBlocksQuery, useUnblockMutation } from '@/hooks/useBlocks';
import { useIsLargeText } from '@/hooks/useIsLargeText';
import { useShowToast } from '@/hooks/useRuntime';
import type { BlockedProfile } from '@/services/api/types';
import { MIN_TARGET_SIZE, spacing } from '@/theme';
import { formatTimeAgo } from '@/utils/dates';
import { getErrorMessage } from '@/utils/errorMessages';

export function BlockedSpottersScreen() {
  return (
    <Screen>
      <NavigationBar title="Blocked spotters" />
      <OfflineBanner />
      <PagedList
        query={useBlocksQuery()}
        keyExtractor={block => block.profileId}
        renderItem={({ item }) => <BlockedSpotterCard block={item} />}
        empty={
          <EmptyState
            icon={UserCheck}
            title="Nobody is blocked"
            message="You can block a spotter from the flag on Judge. You then stop seeing each other's spottings."
          />
        }
      />
    </Screen>
  );
}

function BlockedSpotterCard({ block }: { block: BlockedProfile }) {
  const unblock = useUnblockMutation();
  const showToast = useShowToast();
  const isLargeText = useIsLargeText();
  return (
    <Card style={[styles.card, !isLargeText && styles.row]}>
      <Avatar displayName={block.displayName} />
      <View style={!isLargeText && styles.texts}>
        <Text variant="bodyStrong">{block.displayName}</Text>
        <Text variant="caption" color="textSecondary">
          Blocked {formatTimeAgo(block.createdAt)}
        </Text>
      </View>
      <Button
        label="Unblock"
        variant="tinted"
        isLoading={unblock.isPending}
        onPress={() =>
          unblock.mutate(block.profileId, {
            onError: error => showToast(getErrorMessage(error), 'error'),
          })
        }
        style={styles.button}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.md, padding: spacing.md },
  row: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'flex-end', alignItems: 'center' },
  texts: { flexGrow: 1, flexBasis: 140 },
  button: { minHeight: MIN_TARGET_SIZE },
});
