import { StyleSheet, View } from 'react-native';
import { ProgressBar } from '@/components/ProgressBar';
import { Text } from '@/components/Text';
import { useIsOnline } from '@/hooks/useRuntime';
import { useQueueState } from '@/hooks/useUploadQueue';
import { hasExhaustedAttempts } from '@/services/uploads/queueItem';
import { spacing } from '@/theme';
import { formatMonth } from '@/utils/takenAt';
import { HeadingRow } from '../HeadingRow';
import { SupportHint } from '../SupportHint';
import { CELL_PADDING } from './GridCell';

export function MonthHeading({ monthKey }: { monthKey: string }) {
  return (
    <Text role="heading" variant="section" style={styles.heading}>
      {formatMonth(monthKey)}
    </Text>
  );
}

export function PendingHeading() {
  const items = useQueueState(state => state.items);
  const progress = useQueueState(state => state.progress);
  const isOnline = useIsOnline();
  const exhaustedItems = items.filter(hasExhaustedAttempts);
  const canUpload = exhaustedItems.length < items.length;
  return (
    <View style={styles.heading}>
      <HeadingRow
        title="Pending uploads"
        detail={
          progress
            ? `Uploading ${progress.completedCount + 1} of ${progress.totalCount}`
            : `${items.length} on this phone`
        }
      />
      {progress && (
        <View style={styles.progress}>
          <ProgressBar
            label="Upload progress"
            progress={(progress.completedCount + progress.activeFraction) / progress.totalCount}
          />
        </View>
      )}
      {!progress && canUpload && (
        <Text variant="caption" color="textSecondary">
          {isOnline ? 'Upload from the … menu.' : "Upload from the … menu when you're online."}
        </Text>
      )}
      {exhaustedItems.length > 0 && <SupportHint items={exhaustedItems} style={styles.hint} />}
    </View>
  );
}

const styles = StyleSheet.create({
  heading: { paddingHorizontal: CELL_PADDING, paddingTop: spacing.lg, paddingBottom: 6 },
  // As tall as the caption that it replaces.
  progress: { paddingVertical: 6 },
  hint: { marginTop: spacing.sm },
});
