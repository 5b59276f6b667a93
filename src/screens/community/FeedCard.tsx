import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { Badge } from '@/components/Badge';
import { Card } from '@/components/Card';
import { Photo } from '@/components/Photo';
import { Skeleton, SkeletonBlock } from '@/components/Skeleton';
import { Text } from '@/components/Text';
import { useFormationType } from '@/hooks/useGuide';
import { useIsLargeText } from '@/hooks/useIsLargeText';
import type { FeedItem } from '@/services/api/types';
import { radius, spacing } from '@/theme';
import { formatByline } from './formatByline';
import { formatQuestion } from './typePhrases';

interface FeedCardProps {
  item: FeedItem;
  onPress(item: FeedItem): void;
}

export const FeedCard = memo(function FeedCardContent({ item, onPress }: FeedCardProps) {
  const question = formatQuestion(useFormationType(item.typeId));
  const byline = formatByline(item);
  const isLargeText = useIsLargeText();
  return (
    <Card
      isFlush
      label={`${question} ${byline} · Judge`}
      onPress={() => onPress(item)}
      style={styles.card}>
      <Photo source={{ url: item.displayUrl }} previewUrl={item.thumbUrl} style={styles.photo} />
      <View style={styles.footer}>
        <View style={styles.texts}>
          <Text variant="serifSmall">{question}</Text>
          <Text variant="caption" color="textSecondary">
            {byline}
          </Text>
        </View>
        {!isLargeText && <Badge tone="accent" label="Judge" style={styles.pill} />}
      </View>
    </Card>
  );
});

export function FeedSkeleton() {
  return (
    <Skeleton style={styles.skeleton}>
      {[0, 1].map(index => (
        <Card key={index} isFlush style={styles.card}>
          <SkeletonBlock style={styles.photo} />
          <View style={styles.skeletonTexts}>
            <SkeletonBlock height={18} width="55%" />
            <SkeletonBlock height={12} width="75%" />
          </View>
        </Card>
      ))}
    </Skeleton>
  );
}

const styles = StyleSheet.create({
  card: { marginHorizontal: spacing.lg, marginBottom: spacing.md },
  photo: { aspectRatio: 3 / 2, borderRadius: 0 },
  footer: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
  },
  texts: { flex: 1 },
  pill: { paddingHorizontal: 14, paddingVertical: spacing.sm, borderRadius: radius.pill },
  skeleton: { flex: 1, overflow: 'hidden' },
  skeletonTexts: { gap: spacing.sm, paddingHorizontal: spacing.lg, paddingVertical: 14 },
});
