import CloudAlert from 'lucide-react-native/icons/cloud-alert';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { hasErrorCode } from '@/services/api/errors';
import { getErrorMessage } from '@/utils/errorMessages';
import { EmptyState } from './EmptyState';

interface ErrorStateProps {
  error: unknown;
  onRetry(): void;
}

/** Takes the place of content that failed to load. */
export function ErrorState({ error, onRetry }: ErrorStateProps) {
  const isDisconnected = hasErrorCode(error, 'offline', 'unreachable');
  const message = getErrorMessage(error);
  useAnnouncement(message);
  return (
    <EmptyState
      isAlert
      icon={isDisconnected ? CloudOff : CloudAlert}
      title={isDisconnected ? 'No connection' : "That didn't load"}
      message={message}
      action={{ label: 'Retry', icon: RefreshCw, variant: 'tinted', onPress: onRetry }}
    />
  );
}
