import { useNavigation } from '@react-navigation/native';
import Check from 'lucide-react-native/icons/check';
import Star from 'lucide-react-native/icons/star';
import X from 'lucide-react-native/icons/x';
import { StyleSheet, View } from 'react-native';
import { Badge } from '@/components/Badge';
import { Card } from '@/components/Card';
import { EmptyState } from '@/components/EmptyState';
import { TypeImage } from '@/components/guide/TypeImage';
import { NavigationBar } from '@/components/NavigationBar';
import { OfflineBanner } from '@/components/OfflineBanner';
import { PagedList } from '@/components/PagedList';
import { Photo } from '@/components/Photo';
import { Screen } from '@/components/Screen';
import { Text } from '@/components/Text';
import { useFormationType } from '@/hooks/useGuide';
import { useIsLargeText } from '@/hooks/useIsLargeText';
import { useVoterOutcomesQuery } from '@/hooks/useOutcomes';
import type { Outcome } from '@/services/api/types';
import { radius, spacing } from '@/theme';
import { formatTimeAgo } from '@/utils/dates';

export function RecentResultsScreen() {
  return (
    <Screen>
      <NavigationBar title="Recent results" />
      <OfflineBanner />
      <PagedList
        query={useVoterOutcomesQuery()}
        keyExtractor={outcome => outcome.id}
        renderItem={({ item }) => <ResultCard outcome={item} />}
        empty={
          <EmptyState
            illustrationId="altocumulus"
            title="No results yet"
            message="When a sky that you judged has five votes, you'll see here how your verdict turned out."
          />
        }
      />
    </Screen>
  );
}

function ResultCard({ outcome }: { outcome: Outcome }) {
  const navigation = useNavigation();
  const isLargeText = useIsLargeText();
  const { typeId, thumbUrl, state, verdict, starsAwarded, createdAt } = outcome;
  const { name } = useFormationType(typeId);
  const isMatch = (verdict === 'agree') === (state === 'confirmed');
  return (
    <Card
      onPress={() => navigation.navigate('GuideDetail', { typeId })}
      style={[styles.card, !isLargeText && styles.row]}>
      {thumbUrl ? (
        <Photo source={{ url: thumbUrl }} style={styles.image} />
      ) : (
        <TypeImage typeId={typeId} size="thumb" style={styles.image} />
      )}
      <View style={[styles.texts, !isLargeText && styles.remainder]}>
        <Text variant="serifSmall">{name}</Text>
        <Text variant="caption" color="textSecondary">
          You {verdict === 'agree' ? 'agreed' : 'disagreed'} · {state} {formatTimeAgo(createdAt)}
        </Text>
        <View style={styles.badges}>
          {isMatch ? (
            <Badge tone="success" icon={Check} label="You matched" />
          ) : (
            <Badge icon={X} label="Most saw it differently" />
          )}
          {starsAwarded > 0 && <Badge tone="star" icon={Star} label={`+${starsAwarded}`} />}
          {isMatch && starsAwarded === 0 && <Badge label="Daily star limit reached" />}
        </View>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.md, padding: spacing.sm },
  row: { flexDirection: 'row', alignItems: 'center' },
  image: { width: 84, height: 84, borderRadius: radius.thumbnail },
  texts: { gap: 2 },
  remainder: { flex: 1 },
  badges: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.xs, marginTop: spacing.xs },
});
