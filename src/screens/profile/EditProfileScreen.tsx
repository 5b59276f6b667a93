import { zodResolver } from '@hookform/resolvers/zod';
import { usePreventRemove, type NavigationAction } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { FormProvider, useForm } from 'react-hook-form';
import { ErrorBanner } from '@/components/Banner';
import { Button } from '@/components/Button';
import { ConfirmSheet } from '@/components/ConfirmSheet';
import { NavigationBar } from '@/components/NavigationBar';
import { BottomBar, Screen, ScreenScrollView } from '@/components/Screen';
import { useProfile, useSaveProfileMutation } from '@/hooks/useProfile';
import type { RootScreenProps } from '@/navigation/types';
import { ProfileFields } from './ProfileFields';
import { profileFormSchema } from './profileForm';

export function EditProfileScreen({ navigation }: RootScreenProps<'EditProfile'>) {
  const profile = useProfile();
  const saveProfile = useSaveProfileMutation();
  const [leaveAction, setLeaveAction] = useState<NavigationAction | null>(null);
  const form = useForm({
    resolver: zodResolver(profileFormSchema),
    defaultValues: { displayName: profile?.displayName ?? '', country: profile?.country ?? null },
  });
  const submit = form.handleSubmit(values => saveProfile.mutate(values));

  usePreventRemove(form.formState.isDirty && !saveProfile.isSuccess, ({ data }) =>
    setLeaveAction(data.action)
  );
  useEffect(() => {
    if (saveProfile.isSuccess) {
      navigation.goBack();
    }
  }, [navigation, saveProfile.isSuccess]);

  return (
    <Screen>
      <NavigationBar title="Edit profile" />
      <ScreenScrollView>
        <FormProvider {...form}>
          <ProfileFields />
        </FormProvider>
      </ScreenScrollView>
      <BottomBar>
        {saveProfile.isError && <ErrorBanner error={saveProfile.error} onRetry={submit} />}
        <Button label="Save" isLoading={saveProfile.isPending} onPress={submit} />
      </BottomBar>
      <ConfirmSheet
        isDestructive
        isOpen={leaveAction !== null}
        title="Discard your changes?"
        message="They haven't been saved yet."
        confirmLabel="Discard"
        cancelLabel="Keep editing"
        onConfirm={() => leaveAction && navigation.dispatch(leaveAction)}
        onClose={() => setLeaveAction(null)}
      />
    </Screen>
  );
}
