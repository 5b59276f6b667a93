import Star from 'lucide-react-native/icons/star';
import { StyleSheet, View } from 'react-native';
import { Card } from '@/components/Card';
import { Icon } from '@/components/Icon';
import { Text } from '@/components/Text';
import { createStylesHook, radius, spacing } from '@/theme';
import { formatCount } from '@/utils/text';

interface StarsCardProps {
  starCount: number;
  /** Undefined until the spotting's awards have loaded. */
  reason: string | undefined;
}

export function StarsCard({ starCount, reason }: StarsCardProps) {
  const styles = useStyles();
  return (
    <Card style={styles.card}>
      <View style={styles.circle}>
        <Icon icon={Star} color="star" fill="star" />
      </View>
      <View style={styles.texts}>
        <Text variant="bodyStrong">{formatCount(starCount, 'star')} earned</Text>
        <Text variant="caption" color="textSecondary">
          {reason ?? 'For a confirmed spotting'}
        </Text>
      </View>
    </Card>
  );
}

const useStyles = createStylesHook(colors =>
  StyleSheet.create({
    card: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
    circle: { padding: 10, backgroundColor: colors.starMuted, borderRadius: radius.pill },
    texts: { flex: 1 },
  })
);
