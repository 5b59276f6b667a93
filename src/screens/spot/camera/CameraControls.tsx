import Images from 'lucide-react-native/icons/images';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Icon } from '@/components/Icon';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { CONTROL_HEIGHT, createStylesHook, radius, spacing, useTheme } from '@/theme';
import { formatZoom, getNextZoomStep } from './zoom';

const SHUTTER_SIZE = 76;

interface CameraControlsProps {
  zoom: number;
  isLoading: boolean;
  onZoom(zoom: number): void;
  onTakePhoto(): void;
  onPickPhoto(): void;
}

export function CameraControls(props: CameraControlsProps) {
  const { zoom, isLoading, onZoom, onTakePhoto, onPickPhoto } = props;
  const styles = useStyles();
  const { colors } = useTheme();
  const { bottom } = useSafeAreaInsets();
  return (
    <View style={[styles.bar, { paddingBottom: bottom + spacing.xl }]}>
      <Touchable
        aria-label="Choose from library"
        disabled={isLoading}
        onPress={onPickPhoto}
        style={[styles.sideButton, styles.library]}>
        <Icon icon={Images} size={24} />
      </Touchable>
      <Touchable
        aria-label="Take photo"
        aria-busy={isLoading}
        disabled={isLoading}
        onPress={onTakePhoto}
        style={styles.shutterRing}>
        <View style={styles.shutter}>
          {isLoading && <ActivityIndicator aria-hidden color={colors.night} />}
        </View>
      </Touchable>
      <Touchable
        aria-label={`Zoom, ${formatZoom(zoom)}`}
        onPress={() => onZoom(getNextZoomStep(zoom))}
        style={styles.sideButton}>
        <Text variant="bodyStrong" maxFontSizeMultiplier={1.2}>
          {formatZoom(zoom)}
        </Text>
      </Touchable>
    </View>
  );
}

const useStyles = createStylesHook(colors =>
  StyleSheet.create({
    bar: {
      flexDirection: 'row',
      alignItems: 'center',
      justifyContent: 'space-around',
      paddingHorizontal: spacing.sm,
      paddingTop: spacing.xxl,
    },
    sideButton: {
      width: CONTROL_HEIGHT,
      height: CONTROL_HEIGHT,
      alignItems: 'center',
      justifyContent: 'center',
      backgroundColor: colors.nightMuted,
      borderRadius: radius.pill,
    },
    library: { borderRadius: radius.card },
    shutterRing: {
      width: SHUTTER_SIZE,
      height: SHUTTER_SIZE,
      padding: spacing.xs,
      borderColor: colors.onOverlay,
      borderRadius: radius.pill,
      borderWidth: 4,
    },
    shutter: {
      flex: 1,
      justifyContent: 'center',
      backgroundColor: colors.onOverlay,
      borderRadius: radius.pill,
    },
  })
);
