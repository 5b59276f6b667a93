import { StyleSheet, View } from 'react-native';
import { createStylesHook } from '@/theme';
import type { Size } from '@/types/media';

interface CropFrameProps {
  size: Size;
}

/** Dims everything outside a centred frame of `size`, and divides the frame into thirds. */
export function CropFrame({ size }: CropFrameProps) {
  const styles = useStyles();
  return (
    <View style={[StyleSheet.absoluteFill, styles.overlay]}>
      <View style={styles.shade} />
      <View style={styles.middleRow}>
        <View style={styles.shade} />
        <View style={[styles.frame, size]}>
          <View style={[styles.thirds, styles.middleColumnLines]} />
          <View style={[styles.thirds, styles.middleRowLines]} />
        </View>
        <View style={styles.shade} />
      </View>
      <View style={styles.shade} />
    </View>
  );
}

const useStyles = createStylesHook(colors =>
  StyleSheet.create({
    overlay: { pointerEvents: 'none' },
    shade: { flex: 1, backgroundColor: colors.overlay },
    middleRow: { flexDirection: 'row' },
    frame: { borderColor: colors.onOverlay, borderWidth: 1.5 },
    thirds: { position: 'absolute', borderColor: colors.onOverlay, opacity: 0.35 },
    middleColumnLines: {
      left: '33.3%',
      width: '33.4%',
      height: '100%',
      borderLeftWidth: 1,
      borderRightWidth: 1,
    },
    middleRowLines: {
      top: '33.3%',
      width: '100%',
      height: '33.4%',
      borderTopWidth: 1,
      borderBottomWidth: 1,
    },
  })
);
