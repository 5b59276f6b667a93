import { StyleSheet, View } from 'react-native';
import { Badge } from '@/components/Badge';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { KeyFeatureList } from '@/components/guide/KeyFeatureList';
import { RarityBadge } from '@/components/guide/RarityBadge';
import { NavigationBar } from '@/components/NavigationBar';
import { Photo } from '@/components/Photo';
import { Screen, ScreenScrollView } from '@/components/Screen';
import { Text } from '@/components/Text';
import { useFormationType } from '@/hooks/useGuide';
import { useIsLargeText } from '@/hooks/useIsLargeText';
import { useIsSingleColumn } from '@/hooks/useIsSingleColumn';
import { useIsOnline } from '@/hooks/useRuntime';
import type { RootScreenProps } from '@/navigation/types';
import type { FormationType } from '@/services/api/types';
import { radius, spacing } from '@/theme';
import { getGalleryPhotos } from './galleryPhotos';

export function TypeComparisonScreen({ navigation, route }: RootScreenProps<'TypeComparison'>) {
  const type = useFormationType(route.params.typeId);
  const otherType = useFormationType(route.params.otherTypeId);
  const isLargeText = useIsLargeText();
  const difference = type.similarTypes.find(({ typeId }) => typeId === otherType.id)?.difference;
  return (
    <Screen>
      <NavigationBar title="Compare" />
      <ScreenScrollView>
        <Card style={styles.difference}>
          <Text role="heading" variant="captionStrong" color="accent">
            How to tell them apart
          </Text>
          <Text variant="quotation">{difference}</Text>
        </Card>
        <View style={isLargeText ? styles.stack : styles.columns}>
          <ComparisonColumn type={type} />
          <ComparisonColumn type={otherType} />
        </View>
        <Button
          label={`Read about ${otherType.name}`}
          variant="tinted"
          onPress={() => navigation.push('GuideDetail', { typeId: otherType.id })}
        />
      </ScreenScrollView>
    </Screen>
  );
}

function ComparisonColumn({ type }: { type: FormationType }) {
  const isLargeText = useIsLargeText();
  const isNarrow = useIsSingleColumn();
  const [{ source, previewUrl, credit }] = getGalleryPhotos(type, useIsOnline());
  return (
    <View style={[styles.column, !isLargeText && styles.half]}>
      <Photo source={source} previewUrl={previewUrl} label={type.name} style={styles.image}>
        <Badge tone="overlay" label={credit} />
      </Photo>
      <Text role="heading" variant="serifSmall" style={isNarrow && styles.narrowName}>
        {type.name}
      </Text>
      <View style={styles.rarity}>
        <RarityBadge rarity={type.rarity} />
      </View>
      <KeyFeatureList isCompact features={type.keyFeatures} />
    </View>
  );
}

const styles = StyleSheet.create({
  difference: { gap: spacing.xs },
  columns: { flexDirection: 'row', gap: spacing.md },
  stack: { gap: spacing.xl },
  column: { gap: spacing.sm },
  half: { flex: 1 },
  image: {
    aspectRatio: 1,
    alignItems: 'flex-start',
    justifyContent: 'flex-end',
    padding: spacing.sm,
    borderRadius: radius.card,
  },
  narrowName: { fontSize: 17 },
  rarity: { alignItems: 'flex-start' },
});
