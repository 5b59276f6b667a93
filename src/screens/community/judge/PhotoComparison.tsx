import Maximize2 from 'lucide-react-native/icons/maximize-2';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Badge } from '@/components/Badge';
import { Icon } from '@/components/Icon';
import { Photo, type PhotoSource } from '@/components/Photo';
import { PhotoViewer, type ViewerPhoto } from '@/components/PhotoViewer';
import { Touchable } from '@/components/Touchable';
import { useIsLargeText } from '@/hooks/useIsLargeText';
import { useIsOnline } from '@/hooks/useRuntime';
import { getGalleryPhotos } from '@/screens/guide/galleryPhotos';
import type { FeedItem, FormationType } from '@/services/api/types';
import { createStylesHook, radius, spacing } from '@/theme';

interface PhotoComparisonProps {
  item: FeedItem;
  type: FormationType;
}

/** The spotter's photo beside a reference. Either one opens full-screen. */
export function PhotoComparison({ item, type }: PhotoComparisonProps) {
  const styles = useStyles();
  const isLargeText = useIsLargeText();
  const [viewerPhoto, setViewerPhoto] = useState<ViewerPhoto | null>(null);
  const [reference] = getGalleryPhotos(type, useIsOnline());
  return (
    <View style={[styles.panes, !isLargeText && styles.row]}>
      <PhotoPane
        label="Their photo"
        source={{ url: item.displayUrl }}
        previewUrl={item.thumbUrl}
        onPress={() =>
          setViewerPhoto({
            source: { url: item.imageUrl },
            previewUrl: item.displayUrl,
            caption: `Photo by ${item.spotter.displayName}`,
          })
        }
      />
      <PhotoPane
        label={'asset' in reference.source ? 'Illustration' : 'Reference'}
        source={reference.source}
        previewUrl={reference.previewUrl}
        onPress={() =>
          setViewerPhoto({
            source: reference.fullSource,
            previewUrl: reference.previewUrl,
            caption: `${type.name} · ${reference.credit}`,
          })
        }
      />
      <PhotoViewer photo={viewerPhoto} onClose={() => setViewerPhoto(null)} />
    </View>
  );
}

interface PhotoPaneProps {
  label: string;
  source: PhotoSource;
  previewUrl?: string;
  onPress(): void;
}

function PhotoPane({ label, onPress, ...photoProps }: PhotoPaneProps) {
  const styles = useStyles();
  const isLargeText = useIsLargeText();
  return (
    <Touchable
      aria-label={`${label}. Enlarge`}
      onPress={onPress}
      style={!isLargeText && styles.half}>
      <Photo {...photoProps} style={[styles.photo, isLargeText && styles.widePhoto]}>
        <View style={styles.zoomHint}>
          <Icon icon={Maximize2} size={14} color="onOverlay" />
        </View>
        <Badge tone="overlay" label={label} />
      </Photo>
    </Touchable>
  );
}

const useStyles = createStylesHook(colors =>
  StyleSheet.create({
    panes: { gap: spacing.xs },
    row: { flexDirection: 'row' },
    half: { flex: 1 },
    photo: {
      aspectRatio: 4 / 5,
      alignItems: 'flex-start',
      justifyContent: 'space-between',
      padding: spacing.sm,
      borderRadius: radius.card,
    },
    widePhoto: { aspectRatio: 4 / 3 },
    zoomHint: {
      alignSelf: 'flex-end',
      padding: 7,
      backgroundColor: colors.overlay,
      borderRadius: radius.pill,
    },
  })
);
