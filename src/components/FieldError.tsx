import { useAnnouncement } from '@/hooks/useAnnouncement';
import { Text } from './Text';

interface FieldErrorProps {
  message: string | undefined;
}

export function FieldError({ message }: FieldErrorProps) {
  useAnnouncement(message);
  if (!message) {
    return null;
  }
  return (
    <Text role="alert" aria-live="polite" variant="caption" color="danger">
      {message}
    </Text>
  );
}
