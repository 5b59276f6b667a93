import { zodResolver } from '@hookform/resolvers/zod';
import IdCard from 'lucide-react-native/icons/id-card';
import Lock from 'lucide-react-native/icons/lock';
import { Controller, useForm } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import * as z from 'zod/mini';
import { getIllustration } from '@/assets/illustrations';
import { Badge } from '@/components/Badge';
import { ErrorBanner } from '@/components/Banner';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { Photo } from '@/components/Photo';
import { Text } from '@/components/Text';
import { TextField, type TextFieldProps } from '@/components/TextField';
import { useVerifyMembershipMutation } from '@/hooks/useAccount';
import { useServices, useShowToast } from '@/hooks/useRuntime';
import { hasErrorCode } from '@/services/api/errors';
import { spacing } from '@/theme';

const membershipSchema = z.object({
  memberNumber: z.string().check(z.trim(), z.minLength(1, 'Enter your membership number')),
});

function getRefusalMessage(error: unknown, supportEmail: string): string | undefined {
  if (hasErrorCode(error, 'member_number_not_found', 'validation_error')) {
    return 'Number not found';
  }
  if (hasErrorCode(error, 'member_number_linked')) {
    return `That number is already linked to another account. Write to ${supportEmail} for help.`;
  }
  return undefined;
}

interface MembershipCardProps {
  fieldProps: Pick<TextFieldProps, 'onFocus' | 'onBlur'>;
}

/** The locked card that a non-member sees in place of the daily feature. */
export function MembershipCard({ fieldProps }: MembershipCardProps) {
  const { config, haptics } = useServices();
  const showToast = useShowToast();
  const verifyMembership = useVerifyMembershipMutation(() => {
    haptics.trigger('success');
    showToast('Membership verified. Daily is now in your tabs.');
  });
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(membershipSchema),
    defaultValues: { memberNumber: '' },
  });
  const submit = handleSubmit(({ memberNumber }) => verifyMembership.mutate(memberNumber));
  const refusalMessage = getRefusalMessage(verifyMembership.error, config.supportEmail);

  return (
    <Card isFlush>
      <Photo source={{ asset: getIllustration('crepuscular-rays').image }} style={styles.photo}>
        <Badge tone="overlay" icon={Lock} label="Members only" />
      </Photo>
      <View style={styles.body}>
        <Text role="heading" variant="serifMedium">
          A new sky every morning
        </Text>
        <Text color="textSecondary">
          Society members get a photograph each day, with the story of its clouds, a quotation and
          skies from art.
        </Text>
        <Controller
          control={control}
          name="memberNumber"
          render={({ field, fieldState }) => (
            <TextField
              {...fieldProps}
              label="Membership number"
              placeholder="As on your card"
              icon={IdCard}
              value={field.value}
              onChangeText={field.onChange}
              onSubmitEditing={() => submit()}
              error={fieldState.error?.message ?? refusalMessage}
              autoCapitalize="characters"
              autoCorrect={false}
              enterKeyHint="go"
            />
          )}
        />
        {verifyMembership.isError && !refusalMessage && (
          <ErrorBanner error={verifyMembership.error} onRetry={submit} />
        )}
        <Button label="Verify membership" isLoading={verifyMembership.isPending} onPress={submit} />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  photo: { height: 180, alignItems: 'flex-start', justifyContent: 'flex-end', padding: spacing.md },
  body: { gap: spacing.md, padding: spacing.lg },
});
