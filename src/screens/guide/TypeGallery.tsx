import Camera from 'lucide-react-native/icons/camera';
import { useState } from 'react';
import { FlatList, StyleSheet, useWindowDimensions, View } from 'react-native';
import { Badge } from '@/components/Badge';
import { Photo } from '@/components/Photo';
import { PhotoViewer, type ViewerPhoto } from '@/components/PhotoViewer';
import { Touchable } from '@/components/Touchable';
import { useIsOnline } from '@/hooks/useRuntime';
import type { FormationType } from '@/services/api/types';
import { spacing } from '@/theme';
import { getGalleryPhotos, type GalleryPhoto } from './galleryPhotos';

interface TypeGalleryProps {
  type: FormationType;
  height: number;
}

export function TypeGallery({ type, height }: TypeGalleryProps) {
  const { width } = useWindowDimensions();
  const photos = getGalleryPhotos(type, useIsOnline());
  const [viewerPhoto, setViewerPhoto] = useState<ViewerPhoto | null>(null);

  function renderPhoto({ item, index }: { item: GalleryPhoto; index: number }) {
    const { credit, source, fullSource, previewUrl } = item;
    const position = photos.length > 1 ? `${index + 1} / ${photos.length}` : '';
    const caption = `${type.name} · ${credit}`;
    return (
      <Touchable
        aria-label={`Enlarge picture: ${credit} ${position}`.trim()}
        onPress={() => setViewerPhoto({ source: fullSource, previewUrl, caption })}>
        <Photo source={source} previewUrl={previewUrl} style={{ width, height }}>
          <View style={styles.labels}>
            <Badge
              tone="overlay"
              icon={'url' in source ? Camera : undefined}
              label={credit}
              style={styles.credit}
            />
            {position !== '' && <Badge tone="overlay" label={position} />}
          </View>
        </Photo>
      </Touchable>
    );
  }

  return (
    <>
      <FlatList
        horizontal
        pagingEnabled
        data={photos}
        renderItem={renderPhoto}
        getItemLayout={(_, index) => ({ index, length: width, offset: width * index })}
        initialNumToRender={2}
        windowSize={3}
        showsHorizontalScrollIndicator={false}
      />
      <PhotoViewer photo={viewerPhoto} onClose={() => setViewerPhoto(null)} />
    </>
  );
}

const styles = StyleSheet.create({
  labels: {
    position: 'absolute',
    right: spacing.lg,
    bottom: spacing.md,
    left: spacing.lg,
    flexDirection: 'row',
    alignItems: 'flex-end',
    justifyContent: 'space-between',
    gap: spacing.sm,
  },
  credit: { flexShrink: 1 },
});
