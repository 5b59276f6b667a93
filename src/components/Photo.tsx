import type { PropsWithChildren } from 'react';
import {
  Image,
  StyleSheet,
  View,
  type ImageSourcePropType,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import { createStylesHook } from '@/theme';
import { RemoteImage } from './RemoteImage';

/** A URL from the backend, a file on the device, or a bundled illustration. */
export type PhotoSource = { url: string } | { fileUri: string } | { asset: ImageSourcePropType };

interface PhotoProps extends PropsWithChildren {
  source: PhotoSource;
  /** A cached thumbnail, shown until the larger `source` has loaded and if it fails. */
  previewUrl?: string;
  /** Describes the photo. Omit it inside a control that has its own label. */
  label?: string;
  resizeMode?: 'cover' | 'contain';
  /** Keeps the photo sharp when an ancestor magnifies it. */
  isZoomable?: boolean;
  style?: StyleProp<ViewStyle>;
}

/** Sized by `style`, so nothing moves when the image arrives. `children` are drawn above it. */
export function Photo({
  source,
  previewUrl,
  label,
  resizeMode = 'cover',
  isZoomable = false,
  style,
  children,
}: PhotoProps) {
  const styles = useStyles();
  return (
    <View style={[styles.frame, resizeMode === 'cover' && styles.placeholder, style]}>
      <View
        {...(label
          ? { accessible: true, role: 'img', 'aria-label': label }
          : { 'aria-hidden': true })}
        style={isZoomable ? styles.oversampled : StyleSheet.absoluteFill}>
        {previewUrl && <RemoteImage url={previewUrl} resizeMode={resizeMode} showsFailure />}
        {'url' in source ? (
          <RemoteImage url={source.url} resizeMode={resizeMode} showsFailure={!previewUrl} />
        ) : (
          <Image
            alt=""
            source={'asset' in source ? source.asset : { uri: source.fileUri }}
            resizeMode={resizeMode}
            style={styles.image}
          />
        )}
      </View>
      {children}
    </View>
  );
}

const useStyles = createStylesHook(colors =>
  StyleSheet.create({
    frame: { overflow: 'hidden' },
    placeholder: { backgroundColor: colors.surfaceMuted },
    image: { position: 'absolute', width: '100%', height: '100%' },
    // Android decodes an image at the size of its view, so this view is twice the size it appears.
    oversampled: {
      position: 'absolute',
      top: '-50%',
      left: '-50%',
      width: '200%',
      height: '200%',
      transform: [{ scale: 0.5 }],
    },
  })
);
