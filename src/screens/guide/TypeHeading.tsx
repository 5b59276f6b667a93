import Star from 'lucide-react-native/icons/star';
import { StyleSheet, View } from 'react-native';
import { Badge } from '@/components/Badge';
import { RarityBadge } from '@/components/guide/RarityBadge';
import { Text } from '@/components/Text';
import { CONFIRMATION_STARS } from '@/config/constants';
import type { FormationType } from '@/services/api/types';
import { spacing } from '@/theme';
import { getFirstSpottingStars, KIND_LABELS, LEVEL_LABELS } from '@/utils/formationTypes';
import { formatCount } from '@/utils/text';
import { useCollectionStatus } from './useCollectionStatus';

/** The name is already large; beyond this scale the longest one breaks in mid-word. */
const MAX_NAME_FONT_SCALE = 1.15;

export function TypeHeading({ type }: { type: FormationType }) {
  const status = useCollectionStatus(type.id);
  const starOffer = status?.isCollected
    ? `${formatCount(CONFIRMATION_STARS, 'star')} for each new one`
    : `${formatCount(getFirstSpottingStars(type), 'star')} for your first`;
  return (
    <View style={styles.heading}>
      <View>
        <Text role="heading" variant="serifLarge" maxFontSizeMultiplier={MAX_NAME_FONT_SCALE}>
          {type.name}
        </Text>
        <Text variant="quotation" color="textSecondary" style={styles.everydayNames}>
          {type.everydayNames.join(' · ')}
        </Text>
      </View>
      <View style={styles.badges}>
        {status && <Badge label={status.label} tone={status.tone} icon={status.icon} />}
        <RarityBadge rarity={type.rarity} />
        <Badge label={KIND_LABELS[type.kind]} />
        {type.kind === 'cloud' && <Badge label={LEVEL_LABELS[type.level]} />}
        <Badge tone="star" icon={Star} label={starOffer} />
      </View>
      <Text>{type.summary}</Text>
    </View>
  );
}

const styles = StyleSheet.create({
  heading: { gap: spacing.md },
  everydayNames: { fontSize: 18, lineHeight: 24 },
  badges: { flexDirection: 'row', flexWrap: 'wrap', gap: 6 },
});
