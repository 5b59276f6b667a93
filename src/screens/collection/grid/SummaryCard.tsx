import { useNavigation } from '@react-navigation/native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Star from 'lucide-react-native/icons/star';
import { StyleSheet, View } from 'react-native';
import { Card } from '@/components/Card';
import { Icon } from '@/components/Icon';
import { ProgressBar } from '@/components/ProgressBar';
import { Text } from '@/components/Text';
import { useGuide } from '@/hooks/useGuide';
import { useIsLargeText } from '@/hooks/useIsLargeText';
import type { Profile } from '@/services/api/types';
import { createStylesHook, spacing } from '@/theme';
import { formatCount } from '@/utils/text';
import { formatCollectedCount } from '../messages';

interface SummaryCardProps {
  profile: Profile;
}

export function SummaryCard({ profile: { stars, collectedTypeIds } }: SummaryCardProps) {
  const styles = useStyles();
  const navigation = useNavigation();
  const isLargeText = useIsLargeText();
  const typeCount = useGuide().types.length;
  const collectedText = formatCollectedCount(collectedTypeIds.length, typeCount);
  return (
    <Card
      label={`${formatCount(stars, 'star')}, ${collectedText}. Open album`}
      onPress={() => navigation.navigate('Album')}
      style={[styles.card, !isLargeText && styles.row]}>
      <View style={[styles.row, styles.stars]}>
        <Icon icon={Star} size={28} color="starFill" fill="starFill" />
        <View>
          <Text variant="title">{stars.toLocaleString('en-GB')}</Text>
          <Text variant="caption" color="textSecondary" style={styles.unit}>
            {stars === 1 ? 'star' : 'stars'}
          </Text>
        </View>
      </View>
      {!isLargeText && <View style={styles.divider} />}
      <View style={[styles.collected, !isLargeText && styles.fill]}>
        <View style={styles.row}>
          <Text variant="bodyStrong" style={styles.fill}>
            {collectedText}
          </Text>
          <Icon icon={ChevronRight} size={18} color="textSecondary" />
        </View>
        <ProgressBar progress={collectedTypeIds.length / typeCount} />
      </View>
    </Card>
  );
}

const useStyles = createStylesHook(colors =>
  StyleSheet.create({
    card: { gap: spacing.lg, paddingVertical: 14 },
    row: { flexDirection: 'row', alignItems: 'center' },
    stars: { gap: spacing.sm },
    unit: { marginTop: -spacing.xs },
    divider: { alignSelf: 'stretch', width: 1, backgroundColor: colors.border },
    collected: { gap: spacing.sm },
    fill: { flex: 1 },
  })
);
