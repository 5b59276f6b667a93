import { useIsFocused } from '@react-navigation/native';
import Sun from 'lucide-react-native/icons/sun';
import type { Dispatch, Ref, SetStateAction } from 'react';
import { StyleSheet, View } from 'react-native';
import { GestureDetector, usePinchGesture } from 'react-native-gesture-handler';
import { Badge } from '@/components/Badge';
import { useIsAppActive } from '@/hooks/useIsAppActive';
import { useServices } from '@/hooks/useRuntime';
import type { CameraHandle } from '@/services/types';
import { spacing } from '@/theme';
import { clampZoom } from './zoom';

interface ViewfinderProps {
  cameraRef: Ref<CameraHandle>;
  zoom: number;
  onZoom: Dispatch<SetStateAction<number>>;
  onError(error: Error): void;
}

export function Viewfinder({ cameraRef, zoom, onZoom, onError }: ViewfinderProps) {
  const { CameraView } = useServices().camera;
  const isAppActive = useIsAppActive();
  const isFocused = useIsFocused();
  const pinch = usePinchGesture({
    runOnJS: true,
    onUpdate: ({ scaleChange }) => onZoom(currentZoom => clampZoom(currentZoom * scaleChange)),
  });
  return (
    <GestureDetector gesture={pinch}>
      <View collapsable={false} style={styles.viewfinder}>
        <CameraView
          ref={cameraRef}
          isActive={isAppActive && isFocused}
          zoom={zoom}
          onError={onError}
          style={StyleSheet.absoluteFill}
        />
        <Badge tone="overlay" icon={Sun} label="Never look at the sun" />
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  viewfinder: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'flex-end',
    padding: spacing.lg,
    overflow: 'hidden',
  },
});
