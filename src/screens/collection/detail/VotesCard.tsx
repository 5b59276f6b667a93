import { StyleSheet, View } from 'react-native';
import { Card } from '@/components/Card';
import { Text } from '@/components/Text';
import { REQUIRED_VOTE_COUNT } from '@/config/constants';
import type { Spotting } from '@/services/api/types';
import { createStylesHook, radius, spacing } from '@/theme';
import { formatCount } from '@/utils/text';
import { HeadingRow } from '../HeadingRow';

function describeVotes({ state, agreeCount, disagreeCount }: Spotting): string {
  if (state === 'confirmed') {
    return 'The community agrees with you.';
  }
  if (state === 'disputed') {
    return 'Most voters disagreed. The photo stays in your collection.';
  }
  const remainingCount = REQUIRED_VOTE_COUNT - agreeCount - disagreeCount;
  return remainingCount > 0
    ? `${formatCount(remainingCount, 'vote')} to go. It takes three that agree to confirm it.`
    : 'All votes are in. The result is on its way.';
}

export function VotesCard({ spotting }: { spotting: Spotting }) {
  const styles = useStyles();
  const { agreeCount, disagreeCount } = spotting;
  return (
    <Card style={styles.card}>
      <HeadingRow
        variant="bodyStrong"
        title="Community votes"
        detail={`${agreeCount} agree · ${disagreeCount} disagree`}
      />
      <View aria-hidden style={styles.segments}>
        {Array.from({ length: REQUIRED_VOTE_COUNT }, (_, index) => (
          <View
            key={index}
            style={[
              styles.segment,
              index < agreeCount + disagreeCount && styles.disagree,
              index < agreeCount && styles.agree,
            ]}
          />
        ))}
      </View>
      <Text variant="caption" color="textSecondary">
        {describeVotes(spotting)}
      </Text>
    </Card>
  );
}

const useStyles = createStylesHook(colors =>
  StyleSheet.create({
    card: { gap: 10 },
    segments: { flexDirection: 'row', gap: spacing.xs },
    segment: { flex: 1, height: 8, backgroundColor: colors.border, borderRadius: radius.pill },
    agree: { backgroundColor: colors.agreeFill },
    disagree: { backgroundColor: colors.disagreeFill },
  })
);
