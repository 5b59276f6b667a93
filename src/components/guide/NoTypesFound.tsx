import SearchX from 'lucide-react-native/icons/search-x';
import type { ButtonProps } from '../Button';
import { EmptyState } from '../EmptyState';

interface NoTypesFoundProps {
  action?: ButtonProps;
}

export function NoTypesFound({ action }: NoTypesFoundProps) {
  return (
    <EmptyState
      isAlert
      icon={SearchX}
      title="Nothing matches"
      message="Try a word for how it looks, such as “waves”, “ring” or “anvil”."
      action={action}
    />
  );
}
