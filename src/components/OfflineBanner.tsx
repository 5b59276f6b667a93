import WifiOff from 'lucide-react-native/icons/wifi-off';
import { StyleSheet } from 'react-native';
import { useIsOnline } from '@/hooks/useRuntime';
import { spacing } from '@/theme';
import { Banner } from './Banner';

interface OfflineBannerProps {
  message?: string;
}

/** Renders only while the device is offline. It has its own screen margin. */
export function OfflineBanner({
  message = "You're offline. Spotting and the guide still work.",
}: OfflineBannerProps) {
  if (useIsOnline()) {
    return null;
  }
  return <Banner isAlert tone="warning" icon={WifiOff} message={message} style={styles.banner} />;
}

const styles = StyleSheet.create({
  banner: { marginHorizontal: spacing.lg, marginVertical: spacing.xs },
});
