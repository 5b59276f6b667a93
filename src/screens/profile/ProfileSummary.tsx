import { useNavigation } from '@react-navigation/native';
import Pencil from 'lucide-react-native/icons/pencil';
import Star from 'lucide-react-native/icons/star';
import { StyleSheet, View } from 'react-native';
import { Avatar } from '@/components/Avatar';
import { Badge } from '@/components/Badge';
import { ListGroup } from '@/components/ListGroup';
import { ListRow } from '@/components/ListRow';
import { Text } from '@/components/Text';
import { useIsLargeText } from '@/hooks/useIsLargeText';
import type { Profile } from '@/services/api/types';
import { spacing } from '@/theme';
import { getCountryName } from '@/utils/countries';
import { formatCount } from '@/utils/text';

export function ProfileSummary({ profile }: { profile: Profile }) {
  const navigation = useNavigation();
  const isLargeText = useIsLargeText();
  return (
    <>
      <View style={isLargeText ? styles.column : styles.row}>
        <Avatar displayName={profile.displayName} size={64} />
        <View style={isLargeText ? styles.fullWidth : styles.texts}>
          <Text variant="heading">{profile.displayName}</Text>
          <View style={styles.details}>
            <Badge tone="star" icon={Star} label={formatCount(profile.stars, 'star')} />
            {profile.country && (
              <Text color="textSecondary" style={styles.country}>
                {getCountryName(profile.country)}
              </Text>
            )}
          </View>
        </View>
      </View>
      <ListGroup>
        <ListRow
          icon={Pencil}
          label="Edit name and country"
          onPress={() => navigation.navigate('EditProfile')}
        />
        <ListRow
          icon={Star}
          label="Star history"
          onPress={() => navigation.navigate('StarHistory')}
        />
      </ListGroup>
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  column: { alignItems: 'flex-start', gap: spacing.sm },
  texts: { flex: 1 },
  details: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: spacing.sm,
    marginTop: spacing.xs,
  },
  country: { flexShrink: 1 },
  fullWidth: { width: '100%' },
});
