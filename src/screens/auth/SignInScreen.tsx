import { zodResolver } from '@hookform/resolvers/zod';
import Info from 'lucide-react-native/icons/info';
import Mail from 'lucide-react-native/icons/mail';
import { Controller, useForm } from 'react-hook-form';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import * as z from 'zod/mini';
import { Banner, ErrorBanner } from '@/components/Banner';
import { Button } from '@/components/Button';
import { LightStatusBar } from '@/components/LightStatusBar';
import { OfflineBanner } from '@/components/OfflineBanner';
import { Screen } from '@/components/Screen';
import { TextField } from '@/components/TextField';
import { useRequestCodeMutation } from '@/hooks/useAuth';
import { useSession } from '@/hooks/useRuntime';
import type { AuthScreenProps } from '@/navigation/types';
import { hasErrorCode } from '@/services/api/errors';
import { createStylesHook, radius, spacing } from '@/theme';
import { SignInHero } from './SignInHero';
import { SocialSignInButtons } from './SocialSignInButtons';

const INVALID_EMAIL_MESSAGE = 'Enter an e-mail address, like you@example.com';

const signInSchema = z.object({
  email: z
    .string()
    .check(z.trim(), z.email({ pattern: z.regexes.unicodeEmail, error: INVALID_EMAIL_MESSAGE })),
});

export function SignInScreen({ navigation }: AuthScreenProps<'SignIn'>) {
  const styles = useStyles();
  const { bottom } = useSafeAreaInsets();
  const { isGuest, hasExpired, continueAsGuest } = useSession(state => state);
  const requestCode = useRequestCodeMutation();
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(signInSchema),
    defaultValues: { email: '' },
  });
  const submit = handleSubmit(({ email }) =>
    requestCode.mutate(email, { onSuccess: () => navigation.navigate('VerifyCode', { email }) })
  );
  const isEmailRefused = hasErrorCode(requestCode.error, 'validation_error');

  return (
    <Screen isEdgeToEdge>
      <LightStatusBar />
      <ScrollView
        bounces={false}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.content}>
        <SignInHero
          tagline={
            isGuest ? 'Sign in to spot, collect and judge.' : 'Learn the sky. Collect all 58.'
          }
        />
        <View style={[styles.panel, { paddingBottom: bottom + spacing.sm }]}>
          <OfflineBanner message="You're offline. Signing in needs signal, but the guide works." />
          <View style={styles.form}>
            {hasExpired && (
              <Banner
                isAlert
                tone="accent"
                icon={Info}
                message="You've been signed out. Sign in again to carry on; pending uploads are safe."
              />
            )}
            <Controller
              control={control}
              name="email"
              render={({ field, fieldState }) => (
                <TextField
                  label="E-mail address"
                  placeholder="you@example.com"
                  icon={Mail}
                  value={field.value}
                  onChangeText={field.onChange}
                  onSubmitEditing={() => submit()}
                  error={isEmailRefused ? INVALID_EMAIL_MESSAGE : fieldState.error?.message}
                  inputMode="email"
                  autoComplete="email"
                  autoCapitalize="none"
                  autoCorrect={false}
                  enterKeyHint="send"
                />
              )}
            />
            {requestCode.isError && !isEmailRefused && (
              <ErrorBanner error={requestCode.error} onRetry={submit} />
            )}
            <Button label="Send me a code" isLoading={requestCode.isPending} onPress={submit} />
            <SocialSignInButtons />
            {isGuest ? (
              <Button label="Not now" variant="link" onPress={navigation.goBack} />
            ) : (
              <Button label="Browse the guide first" variant="link" onPress={continueAsGuest} />
            )}
          </View>
        </View>
      </ScrollView>
    </Screen>
  );
}

const useStyles = createStylesHook(colors =>
  StyleSheet.create({
    content: { flexGrow: 1 },
    panel: {
      marginTop: -radius.sheet,
      paddingTop: spacing.md,
      backgroundColor: colors.background,
      borderTopLeftRadius: radius.sheet,
      borderTopRightRadius: radius.sheet,
    },
    form: { gap: spacing.md, paddingHorizontal: spacing.lg, paddingTop: spacing.md },
  })
);
