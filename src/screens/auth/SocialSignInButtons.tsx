import { StyleSheet, View } from 'react-native';
import { ErrorBanner } from '@/components/Banner';
import { Button } from '@/components/Button';
import { Text } from '@/components/Text';
import { useAuthProvidersQuery, useSocialSignInMutation } from '@/hooks/useAuth';
import { createStylesHook, spacing } from '@/theme';

/** One button for each provider that the backend has configured. */
export function SocialSignInButtons() {
  const styles = useStyles();
  const { data: providers } = useAuthProvidersQuery();
  const signIn = useSocialSignInMutation();
  if (!providers?.length) {
    return null;
  }
  return (
    <>
      <View style={styles.separator}>
        <View style={styles.line} />
        <Text variant="caption" color="textSecondary">
          or continue with
        </Text>
        <View style={styles.line} />
      </View>
      {signIn.isError && <ErrorBanner error={signIn.error} />}
      <View style={styles.buttons}>
        {providers.map(({ id, name }) => (
          <Button
            key={id}
            label={name}
            variant="secondary"
            isLoading={signIn.isPending && signIn.variables === id}
            isDisabled={signIn.isPending && signIn.variables !== id}
            onPress={() => signIn.mutate(id)}
            style={styles.button}
          />
        ))}
      </View>
    </>
  );
}

const useStyles = createStylesHook(colors =>
  StyleSheet.create({
    separator: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
    line: { flex: 1, height: 1, backgroundColor: colors.border },
    buttons: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
    button: { flexGrow: 1, minWidth: '40%', maxWidth: '100%' },
  })
);
