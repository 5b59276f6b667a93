import { StyleSheet } from 'react-native';
import { Card } from '@/components/Card';
import { ProgressBar } from '@/components/ProgressBar';
import { Text } from '@/components/Text';
import { useUploadFraction } from '@/hooks/useUploadQueue';
import {
  hasExhaustedAttempts,
  MAX_UPLOAD_ATTEMPTS,
  type LocalQueueItem,
} from '@/services/uploads/queueItem';
import { spacing } from '@/theme';
import { getFailureText } from './detailTexts';

function describeUpload(item: LocalQueueItem): { title: string; message: string } {
  switch (item.state) {
    case 'pending_upload':
      return {
        title: 'Saved on this phone',
        message: 'Upload it from the … menu, and other spotters can vote on it.',
      };
    case 'uploading':
      return { title: 'Sending your photo', message: 'It keeps going while you use the app.' };
    case 'upload_failed': {
      const nextStep = hasExhaustedAttempts(item)
        ? 'share it or save it as a new spotting'
        : 'retry';
      return {
        title: `Try ${item.attempts} of ${MAX_UPLOAD_ATTEMPTS} failed`,
        message: `${getFailureText(item.lastError)} Your photo is safe on this phone: ${nextStep} from the … menu.`,
      };
    }
  }
}

export function UploadCard({ item }: { item: LocalQueueItem }) {
  const fraction = useUploadFraction(item.spottingId);
  const { title, message } = describeUpload(item);
  return (
    <Card style={styles.card}>
      <Text variant="bodyStrong">{title}</Text>
      {item.state === 'uploading' && <ProgressBar label="Upload progress" progress={fraction} />}
      <Text variant="caption" color="textSecondary">
        {message}
      </Text>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.xs },
});
