import { useNavigation } from '@react-navigation/native';
import Star from 'lucide-react-native/icons/star';
import { StyleSheet, View } from 'react-native';
import { Badge } from '@/components/Badge';
import { Card } from '@/components/Card';
import { EmptyState } from '@/components/EmptyState';
import { TypeImage } from '@/components/guide/TypeImage';
import { NavigationBar } from '@/components/NavigationBar';
import { OfflineBanner } from '@/components/OfflineBanner';
import { PagedList } from '@/components/PagedList';
import { Screen } from '@/components/Screen';
import { Text } from '@/components/Text';
import {
  CONFIRMATION_STARS,
  FIRST_OF_TYPE_BONUS_STARS,
  MAX_VOTER_STARS_PER_DAY,
} from '@/config/constants';
import { useStarAwardsQuery } from '@/hooks/useAccount';
import { useGuide } from '@/hooks/useGuide';
import { useIsLargeText } from '@/hooks/useIsLargeText';
import type { FormationType, StarAward } from '@/services/api/types';
import { radius, spacing } from '@/theme';
import { formatTimeAgo } from '@/utils/dates';
import { formatCount } from '@/utils/text';

const { common, uncommon, rare } = FIRST_OF_TYPE_BONUS_STARS;
const STAR_RULES =
  `A confirmed spotting earns ${formatCount(CONFIRMATION_STARS, 'star')}. Your first of each type ` +
  `adds ${common} if it's common, ${uncommon} if uncommon and ${rare} if rare. A verdict that ` +
  `matches the outcome earns 1, up to ${MAX_VOTER_STARS_PER_DAY} a day.`;

export function StarHistoryScreen() {
  return (
    <Screen>
      <NavigationBar title="Star history" />
      <OfflineBanner />
      <PagedList
        query={useStarAwardsQuery()}
        keyExtractor={award => award.id}
        renderItem={({ item }) => <StarAwardCard award={item} />}
        header={
          <Text variant="caption" color="textSecondary" style={styles.rules}>
            {STAR_RULES}
          </Text>
        }
        empty={
          <EmptyState illustrationId="noctilucent" title="No stars yet" message={STAR_RULES} />
        }
      />
    </Screen>
  );
}

function describeAward(reason: StarAward['reason'], type: FormationType | undefined): string {
  switch (reason) {
    case 'confirmed_spotting':
      return 'Your spotting was confirmed';
    case 'first_of_type':
      return type ? `New ${type.rarity} type` : 'New type';
    case 'matching_vote':
      return 'Your verdict matched';
  }
}

function StarAwardCard({ award }: { award: StarAward }) {
  const navigation = useNavigation();
  const type = useGuide().types.find(({ id }) => id === award.typeId);
  const isLargeText = useIsLargeText();
  const ownSpottingId = award.reason === 'matching_vote' ? null : award.spottingId;
  return (
    <Card
      onPress={
        ownSpottingId
          ? () => navigation.navigate('SpottingDetail', { spottingId: ownSpottingId })
          : undefined
      }
      style={styles.card}>
      {!isLargeText && <TypeImage typeId={award.typeId ?? ''} size="thumb" style={styles.image} />}
      <View style={styles.texts}>
        <Text variant="serifSmall">{type?.name ?? 'A spotting'}</Text>
        <Text variant="caption" color="textSecondary">
          {describeAward(award.reason, type)}
        </Text>
        <Text variant="caption" color="textSecondary">
          {formatTimeAgo(award.createdAt)}
        </Text>
      </View>
      <Badge tone="star" icon={Star} label={`+${award.amount}`} />
    </Card>
  );
}

const styles = StyleSheet.create({
  rules: { marginBottom: spacing.lg },
  card: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, padding: spacing.md },
  image: { width: 60, height: 60, borderRadius: radius.thumbnail },
  texts: { flex: 1 },
});
