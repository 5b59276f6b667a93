import { useNavigation } from '@react-navigation/native';
import { EmptyState } from './EmptyState';

interface GuestStateProps {
  title: string;
  message: string;
  illustrationId: string;
}

/** Takes the place of a tab's content until the guest signs in. */
export function GuestState(props: GuestStateProps) {
  const navigation = useNavigation();
  return (
    <EmptyState
      {...props}
      action={{ label: 'Sign in', onPress: () => navigation.navigate('Auth') }}
    />
  );
}
