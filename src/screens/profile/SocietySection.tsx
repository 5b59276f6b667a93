import { useNavigation } from '@react-navigation/native';
import BadgeCheck from 'lucide-react-native/icons/badge-check';
import Sunrise from 'lucide-react-native/icons/sunrise';
import { ListGroup } from '@/components/ListGroup';
import { ListRow } from '@/components/ListRow';
import type { Profile } from '@/services/api/types';

export function SocietySection({ profile }: { profile: Profile }) {
  const navigation = useNavigation();

  function openDailyFeature(): void {
    navigation.navigate('DailyFeature');
  }

  return (
    <ListGroup
      title="Society"
      footnote={profile.isMember ? `Verified member, number ${profile.memberNumber}.` : undefined}>
      {!profile.isMember && (
        <ListRow icon={BadgeCheck} label="Verify membership" onPress={openDailyFeature} />
      )}
      <ListRow
        icon={Sunrise}
        label="Daily feature"
        value={profile.isMember ? undefined : 'Members only'}
        onPress={openDailyFeature}
      />
    </ListGroup>
  );
}
