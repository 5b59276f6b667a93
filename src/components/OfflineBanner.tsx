import { useMutation } from '@tanstack/react-query';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import { StyleSheet } from 'react-native';
import { useApiClient, useIsConnected, useIsOnline } from '@/hooks/useRuntime';
import { fetchHealth } from '@/services/api/health';
import { spacing } from '@/theme';
import { Banner } from './Banner';

interface OfflineBannerProps {
  message?: string;
}

/** Renders while the device is offline or the server is unreachable. It has its own margin. */
export function OfflineBanner({
  message = "You're offline. Spotting and the guide still work.",
}: OfflineBannerProps) {
  const client = useApiClient();
  const isOnline = useIsOnline();
  const isConnected = useIsConnected();
  const healthCheck = useMutation({ mutationFn: () => fetchHealth(client) });

  if (isConnected) {
    return null;
  }
  if (isOnline) {
    return (
      <Banner
        isAlert
        tone="warning"
        icon={CloudOff}
        message="Skyfolio is out of reach. The guide still works."
        action={{
          label: healthCheck.isPending ? 'Connecting…' : 'Reconnect',
          onPress: healthCheck.mutate,
        }}
        style={styles.banner}
      />
    );
  }
  return <Banner isAlert tone="warning" icon={WifiOff} message={message} style={styles.banner} />;
}

const styles = StyleSheet.create({
  banner: { marginHorizontal: spacing.lg, marginVertical: spacing.xs },
});
