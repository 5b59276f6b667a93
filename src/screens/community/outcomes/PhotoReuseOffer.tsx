import { ScrollView, StyleSheet, View } from 'react-native';
import { ErrorBanner } from '@/components/Banner';
import { Button } from '@/components/Button';
import { Text } from '@/components/Text';
import { useSaveProfileMutation } from '@/hooks/useProfile';
import type { Profile } from '@/services/api/types';
import { spacing } from '@/theme';

interface PhotoReuseOfferProps {
  profile: Profile;
  onDecline(): void;
}

export function PhotoReuseOffer({ profile, onDecline }: PhotoReuseOfferProps) {
  const saveProfile = useSaveProfileMutation();

  function allowPhotoReuse(): void {
    saveProfile.mutate({ displayName: profile.displayName, allowsPhotoReuse: true });
  }

  return (
    <ScrollView bounces={false} contentContainerStyle={styles.offer}>
      <Text variant="caption" color="textSecondary">
        May curators show your confirmed photos in the guide and the daily feature, with your name?
        You can change this in Profile.
      </Text>
      {saveProfile.isError && <ErrorBanner error={saveProfile.error} />}
      <View style={styles.buttons}>
        <Button label="No thanks" variant="secondary" onPress={onDecline} style={styles.button} />
        <Button
          label="Yes, they may"
          variant="tinted"
          isLoading={saveProfile.isPending}
          onPress={allowPhotoReuse}
          style={styles.button}
        />
      </View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  offer: { gap: spacing.md },
  buttons: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  button: { flexGrow: 1 },
});
