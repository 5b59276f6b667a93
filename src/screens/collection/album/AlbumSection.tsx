import { StyleSheet, View } from 'react-native';
import { useProfile } from '@/hooks/useProfile';
import type { AlbumEntry, FormationType } from '@/services/api/types';
import { spacing } from '@/theme';
import { HeadingRow } from '../HeadingRow';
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
      <HeadingRow title={title} detail={`${collectedCount} of ${types.length}`} />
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
  tiles: { flexDirection: 'row', flexWrap: 'wrap', marginHorizontal: -TILE_PADDING },
  tile: { paddingHorizontal: TILE_PADDING, paddingTop: spacing.md },
});
