import CameraOff from 'lucide-react-native/icons/camera-off';
import Images from 'lucide-react-native/icons/images';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Button } from '@/components/Button';
import { EmptyState } from '@/components/EmptyState';
import { useServices } from '@/hooks/useRuntime';
import { MIN_TARGET_SIZE, spacing } from '@/theme';

const CONTENT_BY_REASON = {
  requestable: {
    illustrationId: 'cumulus',
    title: 'Photograph the sky',
    message: 'Skyfolio uses the camera only while you are spotting.',
  },
  blocked: {
    icon: CameraOff,
    title: 'Camera access is off',
    message: 'Turn it on in Settings to take a photo, or choose one you already have.',
  },
  unavailable: {
    icon: CameraOff,
    title: "The camera didn't start",
    message: 'Another app may be using it. You can still choose a photo you already have.',
  },
};

interface CameraNoticeProps {
  reason: keyof typeof CONTENT_BY_REASON;
  isLoading: boolean;
  onRequestPermission(): void;
  onRetry(): void;
  onPickPhoto(): void;
}

/** Takes the viewfinder's place when the camera cannot be used. The library always can. */
export function CameraNotice(props: CameraNoticeProps) {
  const { reason, isLoading, onRequestPermission, onRetry, onPickPhoto } = props;
  const { links } = useServices();
  const { top, bottom } = useSafeAreaInsets();
  const actionsByReason = {
    requestable: { label: 'Turn on the camera', onPress: onRequestPermission },
    blocked: { label: 'Open Settings', onPress: () => links.openSystemSettings() },
    unavailable: { label: 'Try again', onPress: onRetry },
  };
  return (
    <View style={[styles.notice, { paddingTop: top + MIN_TARGET_SIZE, paddingBottom: bottom }]}>
      <EmptyState {...CONTENT_BY_REASON[reason]} />
      <View style={styles.actions}>
        <Button {...actionsByReason[reason]} />
        <Button
          label="Choose from library"
          variant="overlay"
          icon={Images}
          isLoading={isLoading}
          onPress={onPickPhoto}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  notice: { flex: 1 },
  actions: { gap: spacing.md, padding: spacing.lg },
});
