import { zodResolver } from '@hookform/resolvers/zod';
import Handshake from 'lucide-react-native/icons/handshake';
import { Controller, FormProvider, useForm } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import * as z from 'zod/mini';
import { ErrorBanner } from '@/components/Banner';
import { Button } from '@/components/Button';
import { CheckboxRow } from '@/components/ChoiceRows';
import { FieldError } from '@/components/FieldError';
import { ListGroup } from '@/components/ListGroup';
import { NavigationBar } from '@/components/NavigationBar';
import { BottomBar, Screen, ScreenScrollView } from '@/components/Screen';
import { Text } from '@/components/Text';
import { useSignOutMutation } from '@/hooks/useAuth';
import { useOpenPublicPage } from '@/hooks/useOpenPublicPage';
import { useSaveProfileMutation } from '@/hooks/useProfile';
import { PhotoReuseRow } from '@/screens/profile/PhotoReuseRow';
import { ProfileFields } from '@/screens/profile/ProfileFields';
import { profileFormSchema } from '@/screens/profile/profileForm';

const createProfileSchema = z.extend(profileFormSchema, {
  allowsPhotoReuse: z.boolean(),
  acceptsRules: z.boolean().check(z.refine(Boolean, 'Accept the community rules to continue')),
});

export function CreateProfileScreen() {
  const saveProfile = useSaveProfileMutation();
  const signOut = useSignOutMutation();
  const openPublicPage = useOpenPublicPage();
  const form = useForm({
    resolver: zodResolver(createProfileSchema),
    defaultValues: { displayName: '', country: null, allowsPhotoReuse: false, acceptsRules: false },
  });
  const submit = form.handleSubmit(({ displayName, country, allowsPhotoReuse }) =>
    saveProfile.mutate({ displayName, country, allowsPhotoReuse })
  );

  return (
    <Screen>
      <NavigationBar title="Your profile" leading="close" onLeadingPress={signOut.mutate} />
      <ScreenScrollView>
        <Text role="heading" variant="serifLarge">
          Welcome, spotter
        </Text>
        <Text color="textSecondary">
          Other spotters will see your name, but never your e-mail address.
        </Text>
        <FormProvider {...form}>
          <ProfileFields />
        </FormProvider>
        <ListGroup>
          <Controller
            control={form.control}
            name="allowsPhotoReuse"
            render={({ field }) => <PhotoReuseRow isOn={field.value} onChange={field.onChange} />}
          />
          <Controller
            control={form.control}
            name="acceptsRules"
            render={({ field }) => (
              <CheckboxRow
                icon={Handshake}
                label="I accept the community rules"
                description="Post your own photos of the sky, judge fairly and be kind."
                isOn={field.value}
                onChange={field.onChange}
              />
            )}
          />
        </ListGroup>
        <View style={styles.links}>
          <Button label="Read the rules" variant="link" onPress={() => openPublicPage('rules')} />
          <Button label="Privacy" variant="link" onPress={() => openPublicPage('privacy')} />
        </View>
      </ScreenScrollView>
      <BottomBar>
        <FieldError message={form.formState.errors.acceptsRules?.message} />
        {saveProfile.isError && <ErrorBanner error={saveProfile.error} onRetry={submit} />}
        <Button label="Start spotting" isLoading={saveProfile.isPending} onPress={submit} />
      </BottomBar>
    </Screen>
  );
}

const styles = StyleSheet.create({
  links: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center' },
});
