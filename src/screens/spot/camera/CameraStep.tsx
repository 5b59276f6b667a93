import MapPin from 'lucide-react-native/icons/map-pin';
import X from 'lucide-react-native/icons/x';
import { useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Badge } from '@/components/Badge';
import { IconButton } from '@/components/IconButton';
import type { SourcePhoto } from '@/services/photos/sourcePhoto';
import type { CameraHandle } from '@/services/types';
import { spacing } from '@/theme';
import { getCountryName } from '@/utils/countries';
import { DarkScreen } from '../DarkScreen';
import { CameraControls } from './CameraControls';
import { CameraNotice } from './CameraNotice';
import type { CameraPermission } from './useCameraPermission';
import { usePhotoSource } from './usePhotoSource';
import { Viewfinder } from './Viewfinder';

interface CameraStepProps {
  permission: CameraPermission;
  country: string | null;
  onPhoto(photo: SourcePhoto): void;
  onClose(): void;
}

export function CameraStep({ permission, country, onPhoto, onClose }: CameraStepProps) {
  const { top } = useSafeAreaInsets();
  const cameraRef = useRef<CameraHandle>(null);
  const [zoom, setZoom] = useState(1);
  const [cameraError, setCameraError] = useState<Error | null>(null);
  const { isLoading, takePhoto, pickPhoto } = usePhotoSource(cameraRef, onPhoto);
  const { status, requestPermission } = permission;
  const isCameraUsable = status === 'granted' && !cameraError;

  return (
    <DarkScreen>
      {isCameraUsable && (
        <>
          <Viewfinder cameraRef={cameraRef} zoom={zoom} onZoom={setZoom} onError={setCameraError} />
          <CameraControls
            zoom={zoom}
            isLoading={isLoading}
            onZoom={setZoom}
            onTakePhoto={takePhoto}
            onPickPhoto={pickPhoto}
          />
        </>
      )}
      {status !== null && !isCameraUsable && (
        <CameraNotice
          reason={status === 'granted' ? 'unavailable' : status}
          isLoading={isLoading}
          onRequestPermission={requestPermission}
          onRetry={() => setCameraError(null)}
          onPickPhoto={pickPhoto}
        />
      )}
      <View style={[styles.topBar, { top: top + spacing.sm }]}>
        <IconButton icon={X} label="Close" variant="overlay" onPress={onClose} />
        {isCameraUsable && country && (
          <Badge
            tone="overlay"
            icon={MapPin}
            label={getCountryName(country)}
            style={styles.place}
          />
        )}
      </View>
    </DarkScreen>
  );
}

const styles = StyleSheet.create({
  topBar: {
    position: 'absolute',
    right: spacing.lg,
    left: spacing.lg,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.lg,
  },
  place: { flexShrink: 1 },
});
