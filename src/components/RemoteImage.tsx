import { onlineManager } from '@tanstack/react-query';
import ImageOff from 'lucide-react-native/icons/image-off';
import { useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { useServices } from '@/hooks/useRuntime';
import type { CachedImageProps } from '@/services/types';
import { toCachedSource } from '@/utils/imageSource';
import { Icon } from './Icon';

const FADE_DURATION_MS = 150;

interface RemoteImageProps {
  url: string;
  resizeMode: CachedImageProps['resizeMode'];
  /** Shows an icon after a failure, which otherwise leaves the parent's content visible. */
  showsFailure?: boolean;
}

/** Fills its parent with a cached image. After a failure, it loads again on reconnect. */
export function RemoteImage({ url, resizeMode, showsFailure = false }: RemoteImageProps) {
  const [failedUrl, setFailedUrl] = useState<string | null>(null);
  const hasFailed = failedUrl === url;
  useEffect(() => {
    if (hasFailed) {
      return onlineManager.subscribe(isOnline => isOnline && setFailedUrl(null));
    }
  }, [hasFailed]);

  if (hasFailed) {
    return (
      showsFailure && (
        <View style={styles.failure}>
          <Icon icon={ImageOff} size={24} color="textSecondary" />
        </View>
      )
    );
  }
  const source = toCachedSource(url);
  // The key remounts the image in a recycled list cell, which would show the previous photo.
  return (
    <FadingImage
      key={source.cacheKey}
      {...source}
      resizeMode={resizeMode}
      onError={() => setFailedUrl(url)}
    />
  );
}

function FadingImage(props: Omit<CachedImageProps, 'onLoad' | 'style'>) {
  const { CachedImage } = useServices().imageCache;
  const opacity = useSharedValue(0);
  const fadeStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));
  return (
    <Animated.View style={[StyleSheet.absoluteFill, fadeStyle]}>
      <CachedImage
        {...props}
        onLoad={() => opacity.set(withTiming(1, { duration: FADE_DURATION_MS }))}
        style={StyleSheet.absoluteFill}
      />
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  failure: { flex: 1, alignItems: 'center', justifyContent: 'center' },
});
