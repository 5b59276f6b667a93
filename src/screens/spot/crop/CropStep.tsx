import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSharedValue } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Button } from '@/components/Button';
import { Chip } from '@/components/Chip';
import { NavigationBar } from '@/components/NavigationBar';
import { Text } from '@/components/Text';
import { useIsLargeText } from '@/hooks/useIsLargeText';
import { useServices, useShowToast } from '@/hooks/useRuntime';
import { createCrop, getCropRegion, type Crop } from '@/services/photos/cropGeometry';
import { preparePhoto, type PreparedPhoto } from '@/services/photos/preparePhoto';
import type { SourcePhoto } from '@/services/photos/sourcePhoto';
import { spacing } from '@/theme';
import { DarkScreen } from '../DarkScreen';
import { CropCanvas } from './CropCanvas';

/** Without `aspectRatio`, the photo keeps its own. */
const SHAPES = [
  { label: 'Original' },
  { label: 'Square', aspectRatio: 1 },
  { label: 'Wide', aspectRatio: 16 / 9 },
];

export interface CroppedPhoto extends PreparedPhoto {
  crop: Crop;
}

interface CropStepProps {
  photo: SourcePhoto;
  /** The crop that was accepted before the user came back to this step. */
  previousCrop: Crop | undefined;
  onAccept(photo: CroppedPhoto): void;
  onRetake(): void;
  onClose(): void;
}

export function CropStep({ photo, previousCrop, onAccept, onRetake, onClose }: CropStepProps) {
  const { image, origin } = photo;
  const { imageProcessor } = useServices();
  const showToast = useShowToast();
  const { top, bottom } = useSafeAreaInsets();
  const isLargeText = useIsLargeText();
  const initialCrop = previousCrop ?? createCrop(image);
  const crop = useSharedValue(initialCrop);
  const [aspectRatio, setAspectRatio] = useState(initialCrop.aspectRatio);
  const selectedShape = SHAPES.find(
    shape => createCrop(image, shape.aspectRatio).aspectRatio === aspectRatio
  );

  const acceptance = useMutation({
    mutationFn: (acceptedCrop: Crop) =>
      preparePhoto(imageProcessor, image, getCropRegion(image, acceptedCrop)),
    onSuccess: (prepared, acceptedCrop) => onAccept({ ...prepared, crop: acceptedCrop }),
    onError: () => showToast("Couldn't prepare the photo. Is your phone's storage full?", 'error'),
  });

  function selectShape(shapeAspectRatio: number | undefined): void {
    const nextCrop = createCrop(image, shapeAspectRatio);
    crop.set(nextCrop);
    setAspectRatio(nextCrop.aspectRatio);
  }

  return (
    <DarkScreen>
      <View style={{ paddingTop: top }}>
        <NavigationBar title="Crop" leading="close" onLeadingPress={onClose} />
      </View>
      <CropCanvas image={image} aspectRatio={aspectRatio} crop={crop} />
      <View style={[styles.controls, { paddingBottom: Math.max(bottom, spacing.md) }]}>
        {!isLargeText && (
          <Text variant="caption" color="textSecondary" align="center">
            Pinch and drag to frame the sky.
          </Text>
        )}
        <View role="radiogroup" aria-label="Shape" style={styles.shapes}>
          {SHAPES.map(shape => (
            <Chip
              key={shape.label}
              role="radio"
              label={shape.label}
              isSelected={shape === selectedShape}
              onPress={() => selectShape(shape.aspectRatio)}
            />
          ))}
        </View>
        <View style={[styles.buttons, !isLargeText && styles.buttonRow]}>
          <Button
            label={origin === 'camera' ? 'Retake' : 'Change'}
            variant="overlay"
            onPress={onRetake}
            style={!isLargeText && styles.rowButton}
          />
          <Button
            label="Use photo"
            isLoading={acceptance.isPending}
            onPress={() => acceptance.mutate(crop.get())}
            style={!isLargeText && styles.rowButton}
          />
        </View>
      </View>
    </DarkScreen>
  );
}

const styles = StyleSheet.create({
  controls: { gap: spacing.sm, paddingHorizontal: spacing.lg, paddingTop: spacing.sm },
  shapes: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    gap: spacing.sm,
  },
  buttons: { gap: spacing.md, marginTop: spacing.sm },
  buttonRow: { flexDirection: 'row' },
  rowButton: { flex: 1 },
});
