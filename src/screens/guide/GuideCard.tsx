import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { Card } from '@/components/Card';
import { RarityBadge } from '@/components/guide/RarityBadge';
import { TypeImage } from '@/components/guide/TypeImage';
import { TypeRow } from '@/components/guide/TypeRow';
import { Icon } from '@/components/Icon';
import { Text } from '@/components/Text';
import type { FormationType } from '@/services/api/types';
import { createStylesHook, radius, spacing } from '@/theme';
import { KIND_LABELS, RARITY_LABELS } from '@/utils/formationTypes';
import { useCollectionStatus } from './useCollectionStatus';

export const GUIDE_CARD_MARGIN = spacing.md / 2;

interface GuideCardProps {
  type: FormationType;
  layout: 'tile' | 'row';
}

export const GuideCard = memo(function GuideCardContent({ type, layout }: GuideCardProps) {
  const styles = useStyles();
  const navigation = useNavigation();
  const status = useCollectionStatus(type.id);
  const label = [type.name, KIND_LABELS[type.kind], RARITY_LABELS[type.rarity], status?.label]
    .filter(Boolean)
    .join(', ');

  function openDetail(): void {
    navigation.navigate('GuideDetail', { typeId: type.id });
  }

  const statusMark = status && (
    <View style={styles.statusMark}>
      <Icon icon={status.icon} size={15} color={status.tone} strokeWidth={2.5} />
    </View>
  );
  const classification = (
    <View style={styles.classification}>
      <Text variant="caption" color="textSecondary" style={styles.kind}>
        {KIND_LABELS[type.kind]}
      </Text>
      <RarityBadge rarity={type.rarity} />
    </View>
  );

  return (
    <View style={styles.cell}>
      {layout === 'row' ? (
        <TypeRow type={type} label={label} imageOverlay={statusMark} onPress={openDetail}>
          {classification}
        </TypeRow>
      ) : (
        <Card isFlush label={label} onPress={openDetail} style={styles.tile}>
          <TypeImage typeId={type.id} size="thumb" style={styles.image}>
            {statusMark}
          </TypeImage>
          <View style={styles.texts}>
            <Text variant="serifSmall">{type.name}</Text>
            {classification}
          </View>
        </Card>
      )}
    </View>
  );
});

const useStyles = createStylesHook(colors =>
  StyleSheet.create({
    cell: { flexGrow: 1, padding: GUIDE_CARD_MARGIN },
    tile: { flexGrow: 1 },
    image: { aspectRatio: 10 / 7 },
    texts: { gap: spacing.xs, padding: 10 },
    classification: {
      flexDirection: 'row',
      flexWrap: 'wrap',
      alignItems: 'center',
      justifyContent: 'space-between',
      rowGap: spacing.xs,
    },
    kind: { fontSize: 12 },
    statusMark: {
      position: 'absolute',
      top: 6,
      right: 6,
      padding: 5,
      backgroundColor: colors.surface,
      borderRadius: radius.pill,
    },
  })
);
