import { StyleSheet } from 'react-native';
import { Skeleton, SkeletonBlock } from '@/components/Skeleton';
import { radius, spacing } from '@/theme';

export function FeatureSkeleton() {
  return (
    <Skeleton style={styles.skeleton}>
      <SkeletonBlock style={styles.photo} />
      <SkeletonBlock height={14} />
      <SkeletonBlock height={14} />
      <SkeletonBlock height={14} width="60%" />
      <SkeletonBlock height={56} style={styles.quotation} />
    </Skeleton>
  );
}

const styles = StyleSheet.create({
  skeleton: { gap: spacing.sm, paddingHorizontal: spacing.lg, paddingTop: spacing.sm },
  photo: { aspectRatio: 4 / 3, marginBottom: spacing.md, borderRadius: radius.card },
  quotation: { marginTop: spacing.xl },
});
