import { useNavigation } from '@react-navigation/native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { StyleSheet, View } from 'react-native';
import { Icon } from '@/components/Icon';
import { ListGroup } from '@/components/ListGroup';
import { Photo } from '@/components/Photo';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import type { DailyFeature } from '@/services/api/types';
import { radius, spacing } from '@/theme';
import { formatFeatureDate } from './formatFeatureDate';

interface DailyArchiveProps {
  features: DailyFeature[];
}

export function DailyArchive({ features }: DailyArchiveProps) {
  const navigation = useNavigation();
  return (
    <View style={styles.archive}>
      <Text role="heading" variant="section">
        Past 30 days
      </Text>
      {features.length === 0 ? (
        <Text color="textSecondary">Earlier features will gather here.</Text>
      ) : (
        <ListGroup>
          {features.map(({ id, publishDate, thumbUrl, photographerName }) => (
            <Touchable
              key={id}
              onPress={() => navigation.navigate('PastFeature', { date: publishDate })}
              style={styles.row}>
              <Photo source={{ url: thumbUrl }} style={styles.thumbnail} />
              <View style={styles.texts}>
                <Text variant="bodyStrong">{formatFeatureDate(publishDate)}</Text>
                <Text variant="caption" color="textSecondary">
                  {photographerName}
                </Text>
              </View>
              <Icon icon={ChevronRight} size={18} color="textSecondary" />
            </Touchable>
          ))}
        </ListGroup>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  archive: { gap: spacing.md, marginTop: spacing.sm },
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    padding: spacing.sm,
    paddingRight: spacing.lg,
  },
  thumbnail: { width: 80, height: 60, borderRadius: radius.thumbnail },
  texts: { flex: 1 },
});
