import { StyleSheet, View } from 'react-native';
import { Text } from '@/components/Text';
import { useProfile } from '@/hooks/useProfile';
import type { AlbumEntry, FormationType } from '@/services/api/types';
import { spacing } from '@/theme';
import { useGridLayout } from '../useGridLayout';
import { AlbumTile } from './AlbumTile';

const TILE_PADDING = spacing.xs;

interface AlbumSectionProps {
  title: string;
  types: FormationType[];
  entries: AlbumEntry[];
}

export function AlbumSection({ title, types, entries }: AlbumSectionProps) {
  const { columnCount, cellAspectRatio } = useGridLayout();
  const collectedTypeIds = useProfile()?.collectedTypeIds ?? [];
  const collectedCount = types.filter(type => collectedTypeIds.includes(type.id)).length;
  return (
    <View>
      <View style={styles.titleRow}>
        <Text role="heading" variant="section">
          {title}
        </Text>
        <Text variant="caption" color="textSecondary">
          {collectedCount} of {types.length}
        </Text>
      </View>
      <View style={styles.tiles}>
        {types.map(type => (
          <View
            key={type.id}
            style={[styles.tile, { width: `${Math.floor(10_000 / columnCount) / 100}%` }]}>
            <AlbumTile
              type={type}
              entry={entries.find(entry => entry.typeId === type.id)}
              aspectRatio={cellAspectRatio}
            />
          </View>
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  titleRow: { flexDirection: 'row', alignItems: 'baseline', justifyContent: 'space-between' },
  tiles: { flexDirection: 'row', flexWrap: 'wrap', marginHorizontal: -TILE_PADDING },
  tile: { paddingHorizontal: TILE_PADDING, paddingTop: spacing.md },
});
