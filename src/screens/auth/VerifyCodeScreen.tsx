import { useState } from 'react';
import { ErrorBanner } from '@/components/Banner';
import { Button } from '@/components/Button';
import { FieldError } from '@/components/FieldError';
import { NavigationBar } from '@/components/NavigationBar';
import { OfflineBanner } from '@/components/OfflineBanner';
import { Screen, ScreenScrollView } from '@/components/Screen';
import { Text } from '@/components/Text';
import { useRequestCodeMutation, useVerifyCodeMutation } from '@/hooks/useAuth';
import { useShowToast } from '@/hooks/useRuntime';
import type { AuthScreenProps } from '@/navigation/types';
import { hasErrorCode } from '@/services/api/errors';
import { CODE_LENGTH, CodeField } from './CodeField';
import { useCountdown } from './useCountdown';

const RESEND_DELAY_SECONDS = 30;

export function VerifyCodeScreen({ route }: AuthScreenProps<'VerifyCode'>) {
  const { email } = route.params;
  const [code, setCode] = useState('');
  const verifyCode = useVerifyCodeMutation(email);
  const requestCode = useRequestCodeMutation();
  const { remainingSeconds, restartCountdown } = useCountdown(RESEND_DELAY_SECONDS);
  const showToast = useShowToast();
  const isCodeRefused = hasErrorCode(verifyCode.error, 'invalid_code');

  function submitCode(submittedCode: string): void {
    verifyCode.mutate(submittedCode, {
      onError: error => hasErrorCode(error, 'invalid_code') && setCode(''),
    });
  }

  function changeCode(newCode: string): void {
    if (verifyCode.isPending || newCode === code) {
      return;
    }
    setCode(newCode);
    verifyCode.reset();
    if (newCode.length === CODE_LENGTH) {
      submitCode(newCode);
    }
  }

  function resendCode(): void {
    requestCode.mutate(email, {
      onSuccess: () => {
        setCode('');
        verifyCode.reset();
        restartCountdown();
        showToast('A new code is on its way.');
      },
    });
  }

  return (
    <Screen>
      <NavigationBar title="Sign in" />
      <OfflineBanner message="You're offline. Signing in needs signal." />
      <ScreenScrollView>
        <Text role="heading" variant="serifLarge">
          Check your e-mail
        </Text>
        <Text color="textSecondary">
          We sent a six-digit code to <Text variant="bodyStrong">{email}</Text>. It works for 10
          minutes.
        </Text>
        <CodeField value={code} isInvalid={isCodeRefused} onChange={changeCode} />
        <FieldError message={isCodeRefused ? 'Code not valid' : undefined} />
        {verifyCode.isError && !isCodeRefused && (
          <ErrorBanner error={verifyCode.error} onRetry={() => submitCode(code)} />
        )}
        {requestCode.isError && <ErrorBanner error={requestCode.error} />}
        <Button
          label="Continue"
          isLoading={verifyCode.isPending}
          isDisabled={code.length < CODE_LENGTH}
          onPress={() => submitCode(code)}
        />
        {remainingSeconds > 0 ? (
          <Text color="textSecondary" align="center">
            You can ask for a new code in {remainingSeconds} s
          </Text>
        ) : (
          <Button
            label="Send a new code"
            variant="link"
            isLoading={requestCode.isPending}
            onPress={resendCode}
          />
        )}
      </ScreenScrollView>
    </Screen>
  );
}
