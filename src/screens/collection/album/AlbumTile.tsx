import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import { TypeImage } from '@/components/guide/TypeImage';
import { Icon } from '@/components/Icon';
import { Photo } from '@/components/Photo';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { useCollectionStatus } from '@/screens/guide/useCollectionStatus';
import type { AlbumEntry, FormationType } from '@/services/api/types';
import { createStylesHook, fonts, radius, spacing, tones, useTheme } from '@/theme';

interface AlbumTileProps {
  type: FormationType;
  /** Undefined for a type that is not collected, and until the album has loaded. */
  entry: AlbumEntry | undefined;
  aspectRatio: number;
}

/** Opens the user's spotting of the type, or the guide where there is none. */
export function AlbumTile({ type, entry, aspectRatio }: AlbumTileProps) {
  const styles = useStyles();
  const navigation = useNavigation();
  const { colors } = useTheme();
  const status = useCollectionStatus(type.id);
  const photoStyle = [styles.photo, { aspectRatio }];
  return (
    <Touchable
      aria-label={`${type.name}, ${status?.label ?? 'Not collected'}`}
      onPress={() =>
        entry
          ? navigation.navigate('SpottingDetail', { spottingId: entry.spottingId })
          : navigation.navigate('GuideDetail', { typeId: type.id })
      }>
      {entry ? (
        <Photo source={{ url: entry.thumbUrl }} style={photoStyle} />
      ) : (
        <TypeImage typeId={type.id} size="thumb" style={photoStyle}>
          <View style={[StyleSheet.absoluteFill, styles.veil]} />
        </TypeImage>
      )}
      {status && (
        <View style={[styles.marker, { backgroundColor: colors[tones[status.tone].background] }]}>
          <Icon icon={status.icon} size={14} color={status.tone} strokeWidth={2.5} />
        </View>
      )}
      <Text color={status?.isCollected ? 'text' : 'textSecondary'} style={styles.name}>
        {type.name}
      </Text>
    </Touchable>
  );
}

const useStyles = createStylesHook(colors =>
  StyleSheet.create({
    photo: { borderRadius: radius.thumbnail },
    veil: { backgroundColor: colors.surfaceMuted, opacity: 0.78 },
    marker: {
      position: 'absolute',
      top: 6,
      right: 6,
      padding: spacing.xs,
      borderRadius: radius.pill,
    },

    name: { marginTop: 6, fontFamily: fonts.serif, fontSize: 14, lineHeight: 17 },
  })
);
