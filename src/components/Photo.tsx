import ImageOff from 'lucide-react-native/icons/image-off';
import { useState, type PropsWithChildren } from 'react';
import {
  Image,
  StyleSheet,
  View,
  type ImageSourcePropType,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import { useServices } from '@/hooks/useRuntime';
import { createStylesHook } from '@/theme';
import { toCachedSource } from '@/utils/imageSource';
import { Icon } from './Icon';

/** A URL from the backend, a file on the device, or a bundled illustration. */
export type PhotoSource = { url: string } | { fileUri: string } | { asset: ImageSourcePropType };

interface PhotoProps extends PropsWithChildren {
  source: PhotoSource;
  /** A cached thumbnail, shown until the larger `source` has loaded and if it fails. */
  previewUrl?: string;
  /** Describes the photo. Omit it inside a control that has its own label. */
  label?: string;
  resizeMode?: 'cover' | 'contain';
  style?: StyleProp<ViewStyle>;
}

/** Sized by `style`, so nothing moves when the image arrives. `children` are drawn above it. */
export function Photo({
  source,
  previewUrl,
  label,
  resizeMode = 'cover',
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
        style={StyleSheet.absoluteFill}>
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

interface RemoteImageProps {
  url: string;
  resizeMode: 'cover' | 'contain';
  showsFailure?: boolean;
}

function RemoteImage({ url, resizeMode, showsFailure = false }: RemoteImageProps) {
  const styles = useStyles();
  const { CachedImage } = useServices().imageCache;
  const [failedUrl, setFailedUrl] = useState<string | null>(null);
  const source = toCachedSource(url);
  if (showsFailure && failedUrl === url) {
    return (
      <View style={styles.failure}>
        <Icon icon={ImageOff} size={24} color="textSecondary" />
      </View>
    );
  }
  // The key remounts the image in a recycled list cell, which would show the previous photo.
  return (
    <CachedImage
      key={source.cacheKey}
      {...source}
      resizeMode={resizeMode}
      onError={() => setFailedUrl(url)}
      style={StyleSheet.absoluteFill}
    />
  );
}

const useStyles = createStylesHook(colors =>
  StyleSheet.create({
    frame: { overflow: 'hidden' },
    placeholder: { backgroundColor: colors.surfaceMuted },
    image: { position: 'absolute', width: '100%', height: '100%' },
    failure: { flex: 1, alignItems: 'center', justifyContent: 'center' },
  })
);
