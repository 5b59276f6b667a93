import X from 'lucide-react-native/icons/x';
import type { PropsWithChildren } from 'react';
import { Modal, StatusBar, StyleSheet, useWindowDimensions } from 'react-native';
import {
  GestureDetector,
  GestureHandlerRootView,
  usePanGesture,
  usePinchGesture,
  useSimultaneousGestures,
  useTapGesture,
} from 'react-native-gesture-handler';
import Animated, {
  clamp,
  useAnimatedStyle,
  useReducedMotion,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useCloseOnBlur } from '@/hooks/useCloseOnBlur';
import { createStylesHook, spacing } from '@/theme';
import { IconButton } from './IconButton';
import { Photo, type PhotoSource } from './Photo';
import { Text } from './Text';

const MAX_ZOOM = 6;
const DOUBLE_TAP_ZOOM = 2.5;

export interface ViewerPhoto {
  source: PhotoSource;
  previewUrl?: string;
  caption: string;
}

interface PhotoViewerProps {
  /** Null keeps the viewer closed, and the full-size image unrequested. */
  photo: ViewerPhoto | null;
  onClose(): void;
}

/** A full-screen photo with pinch, pan and double-tap zoom. */
export function PhotoViewer({ photo, onClose }: PhotoViewerProps) {
  const styles = useStyles();
  const { top, bottom } = useSafeAreaInsets();
  const isMotionReduced = useReducedMotion();
  useCloseOnBlur(photo !== null, onClose);
  if (!photo) {
    return null;
  }
  return (
    <Modal
      aria-label={photo.caption}
      animationType={isMotionReduced ? 'none' : 'fade'}
      navigationBarTranslucent
      statusBarTranslucent
      onRequestClose={onClose}>
      <GestureHandlerRootView style={styles.viewer}>
        <StatusBar barStyle="light-content" />
        <ZoomArea>
          <Photo
            isZoomable
            source={photo.source}
            previewUrl={photo.previewUrl}
            label={photo.caption}
            resizeMode="contain"
            style={styles.fill}
          />
        </ZoomArea>
        <IconButton
          icon={X}
          label="Close photo"
          variant="overlay"
          onPress={onClose}
          style={[styles.close, { top: top + spacing.sm }]}
        />
        <Text
          variant="caption"
          color="onOverlay"
          align="center"
          style={[styles.caption, { paddingBottom: bottom + spacing.md }]}>
          {photo.caption}
        </Text>
      </GestureHandlerRootView>
    </Modal>
  );
}

function ZoomArea({ children }: PropsWithChildren) {
  const styles = useStyles();
  const { width, height } = useWindowDimensions();
  const zoom = useSharedValue(1);
  const offsetX = useSharedValue(0);
  const offsetY = useSharedValue(0);

  function moveTo(x: number, y: number): void {
    'worklet';
    const overflow = (zoom.get() - 1) / 2;
    offsetX.set(clamp(x, -width * overflow, width * overflow));
    offsetY.set(clamp(y, -height * overflow, height * overflow));
  }

  const pinch = usePinchGesture({
    onUpdate: ({ scaleChange }) => {
      zoom.set(clamp(zoom.get() * scaleChange, 1, MAX_ZOOM));
      moveTo(offsetX.get() * scaleChange, offsetY.get() * scaleChange);
    },
  });
  const pan = usePanGesture({
    averageTouches: true,
    onUpdate: ({ changeX, changeY }) => moveTo(offsetX.get() + changeX, offsetY.get() + changeY),
  });
  const doubleTap = useTapGesture({
    numberOfTaps: 2,
    onActivate: () => {
      zoom.set(withTiming(zoom.get() > 1 ? 1 : DOUBLE_TAP_ZOOM));
      offsetX.set(withTiming(0));
      offsetY.set(withTiming(0));
    },
  });
  const gesture = useSimultaneousGestures(pinch, pan, doubleTap);
  const zoomStyle = useAnimatedStyle(() => ({
    transform: [
      { translateX: offsetX.get() },
      { translateY: offsetY.get() },
      { scale: zoom.get() },
    ],
  }));

  return (
    <GestureDetector gesture={gesture}>
      <Animated.View style={[styles.fill, zoomStyle]}>{children}</Animated.View>
    </GestureDetector>
  );
}

const useStyles = createStylesHook(colors =>
  StyleSheet.create({
    viewer: { flex: 1, overflow: 'hidden', backgroundColor: colors.night },
    fill: { flex: 1 },
    close: { position: 'absolute', left: spacing.lg },
    caption: {
      position: 'absolute',
      right: 0,
      bottom: 0,
      left: 0,
      padding: spacing.md,
      backgroundColor: colors.overlay,
    },
  })
);
