import type { CachedImageProps } from '@/services/types';

/** A signed URL's query changes over time; its path always names the same bytes. */
export function toCachedSource(uri: string): Pick<CachedImageProps, 'uri' | 'cacheKey'> {
  return { uri, cacheKey: uri.replace(/\?.*$/, '') };
}
