import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import {
  GestureDetector,
  usePanGesture,
  usePinchGesture,
  useSimultaneousGestures,
} from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, type SharedValue } from 'react-native-reanimated';
import { Photo } from '@/components/Photo';
import { clampCrop, fitSize, type Crop } from '@/services/photos/cropGeometry';
import { spacing } from '@/theme';
import type { JpegFile, Size } from '@/types/media';
import { CropFrame } from './CropFrame';

const FRAME_MARGIN = spacing.lg;

interface CropCanvasProps {
  image: JpegFile;
  aspectRatio: number;
  crop: SharedValue<Crop>;
}

/** A fixed frame, with the photo panned and pinched beneath it. */
export function CropCanvas({ image, aspectRatio, crop }: CropCanvasProps) {
  const [bounds, setBounds] = useState<Size>({ width: 1, height: 1 });
  const frame = fitSize(bounds, aspectRatio);
  const pointsPerPixel = frame.width / fitSize(image, aspectRatio).width;

  const pinch = usePinchGesture({
    onUpdate: ({ scaleChange }) => {
      crop.set(clampCrop(image, { ...crop.get(), zoom: crop.get().zoom * scaleChange }));
    },
  });
  const pan = usePanGesture({
    averageTouches: true,
    onUpdate: ({ changeX, changeY }) => {
      const current = crop.get();
      const scale = pointsPerPixel * current.zoom;
      const centerX = current.centerX - changeX / scale;
      const centerY = current.centerY - changeY / scale;
      crop.set(clampCrop(image, { ...current, centerX, centerY }));
    },
  });
  const gesture = useSimultaneousGestures(pinch, pan);
  const transformStyle = useAnimatedStyle(() => {
    const { zoom, centerX, centerY } = crop.get();
    return {
      transform: [
        { scale: zoom },
        { translateX: (image.width / 2 - centerX) * pointsPerPixel },
        { translateY: (image.height / 2 - centerY) * pointsPerPixel },
      ],
    };
  });

  return (
    <GestureDetector gesture={gesture}>
      <View
        collapsable={false}
        onLayout={({ nativeEvent: { layout } }) =>
          setBounds({
            width: Math.max(1, layout.width - 2 * FRAME_MARGIN),
            height: Math.max(1, layout.height - 2 * FRAME_MARGIN),
          })
        }
        style={styles.canvas}>
        <Animated.View style={[styles.photo, transformStyle]}>
          <Photo
            isZoomable
            source={{ fileUri: image.uri }}
            label="Your photo"
            style={{ width: image.width * pointsPerPixel, height: image.height * pointsPerPixel }}
          />
        </Animated.View>
        <CropFrame size={frame} />
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  canvas: { flex: 1, alignItems: 'center', justifyContent: 'center', overflow: 'hidden' },
  photo: { position: 'absolute' },
});
