import { useMemo, type CSSProperties } from 'react';
import { StyleSheet, View } from 'react-native';
import type { CachedImageProps, ImageCache } from '@/services/types';
import { useDeviceStore } from '../device/deviceStore';

const INVALID_IMAGE_URI = 'data:,';
const IMAGE_STYLE: CSSProperties = { position: 'absolute', width: '100%', height: '100%' };

/** The URL under which each image first loaded. The browser's HTTP cache holds the bytes. */
const urisByCacheKey = new Map<string, string>();

function resolveUri(uri: string, cacheKey: string): string {
  if (!uri.startsWith('http')) {
    return uri;
  }
  const { isAirplaneMode } = useDeviceStore.getState();
  return urisByCacheKey.get(cacheKey) ?? (isAirplaneMode ? INVALID_IMAGE_URI : uri);
}

/** A removed `img` keeps loading, whereas the phone's image view cancels its request. */
function cancelLoadOnUnmount(image: HTMLImageElement): () => void {
  return () => image.removeAttribute('src');
}

function CachedImage({ uri, cacheKey, resizeMode, style, onLoad, onError }: CachedImageProps) {
  const sourceUri = useMemo(() => resolveUri(uri, cacheKey), [uri, cacheKey]);
  return (
    <View style={[styles.container, style]}>
      <img
        key={sourceUri}
        ref={cancelLoadOnUnmount}
        src={sourceUri}
        alt=""
        draggable={false}
        style={{ ...IMAGE_STYLE, objectFit: resizeMode }}
        onLoad={() => {
          urisByCacheKey.set(cacheKey, sourceUri);
          onLoad?.();
        }}
        onError={event => {
          event.currentTarget.hidden = true;
          onError?.();
        }}
      />
    </View>
  );
}

export const imageCache: ImageCache = {
  CachedImage,
  preload(images) {
    for (const { uri, cacheKey } of images) {
      const image = new Image();
      image.onload = () => urisByCacheKey.set(cacheKey, image.src);
      image.src = resolveUri(uri, cacheKey);
    }
  },
  clear: async () => urisByCacheKey.clear(),
};

const styles = StyleSheet.create({
  container: { overflow: 'hidden' },
});
