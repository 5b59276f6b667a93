import Camera from 'lucide-react-native/icons/camera';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Badge } from '@/components/Badge';
import { Card } from '@/components/Card';
import { Markdown } from '@/components/Markdown';
import { Photo } from '@/components/Photo';
import { PhotoViewer, type ViewerPhoto } from '@/components/PhotoViewer';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import type { DailyFeature } from '@/services/api/types';
import { createStylesHook, radius, spacing } from '@/theme';

interface FeatureArticleProps {
  feature: DailyFeature;
}

export function FeatureArticle({ feature }: FeatureArticleProps) {
  const styles = useStyles();
  const [viewerPhoto, setViewerPhoto] = useState<ViewerPhoto | null>(null);
  const { artImageUrl, artTitle, artArtist } = feature;
  const photo = { source: { url: feature.imageUrl }, previewUrl: feature.thumbUrl };
  const photoCredit = `Photograph by ${feature.photographerName}`;
  const artCredit = `${artTitle}, by ${artArtist}`;
  return (
    <View style={styles.article}>
      <Touchable
        aria-label={`${photoCredit}. Enlarge`}
        onPress={() => setViewerPhoto({ ...photo, caption: photoCredit })}>
        <Photo {...photo} style={styles.photo}>
          <Badge tone="overlay" icon={Camera} label={feature.photographerName} />
        </Photo>
      </Touchable>
      <Markdown>{feature.caption}</Markdown>
      <View style={styles.quotation}>
        <Text variant="quotation">“{feature.quoteText}”</Text>
        <Text variant="caption" color="textSecondary">
          {feature.quoteSource}
        </Text>
      </View>
      {artImageUrl && (
        <Card
          isFlush
          label={`Clouds in art: ${artTitle}, ${artArtist}. Enlarge`}
          onPress={() => setViewerPhoto({ source: { url: artImageUrl }, caption: artCredit })}>
          <Photo source={{ url: artImageUrl }} style={styles.artImage} />
          <View style={styles.artCredit}>
            <Text variant="captionStrong" color="accent">
              Clouds in art
            </Text>
            <Text variant="serifSmall">{artTitle}</Text>
            <Text variant="caption" color="textSecondary">
              {artArtist}
            </Text>
          </View>
        </Card>
      )}
      <PhotoViewer photo={viewerPhoto} onClose={() => setViewerPhoto(null)} />
    </View>
  );
}

const useStyles = createStylesHook(colors =>
  StyleSheet.create({
    article: { gap: spacing.lg },
    photo: {
      aspectRatio: 4 / 3,
      alignItems: 'flex-start',
      justifyContent: 'flex-end',
      padding: spacing.sm,
      borderRadius: radius.card,
    },
    quotation: {
      gap: spacing.sm,
      paddingVertical: spacing.lg,
      borderColor: colors.border,
      borderTopWidth: 1,
    },
    artImage: { aspectRatio: 2 },
    artCredit: { gap: 2, padding: spacing.lg },
  })
);
