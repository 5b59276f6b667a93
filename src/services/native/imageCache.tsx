import FastImage from 'react-native-fast-image';
import type { FastImageProps } from 'react-native-fast-image';
import type { CachedImageProps, ImageCache } from '@/services/types';

function CachedImage({ uri, cacheKey, style, ...imageProps }: CachedImageProps) {
  // A changed `recyclingKey` clears the view, so a recycled cell never shows its previous photo.
  return (
    <FastImage
      {...imageProps}
      recyclingKey={cacheKey}
      source={{ uri, cacheKey }}
      style={style as FastImageProps['style']}
    />
  );
}

export const imageCache: ImageCache = {
  CachedImage,
  preload(images) {
    FastImage.preload(images);
  },
  async clear() {
    await Promise.all([FastImage.clearMemoryCache(), FastImage.clearDiskCache()]);
  },
};
