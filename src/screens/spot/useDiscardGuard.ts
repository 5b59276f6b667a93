import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useRef, useState } from 'react';

interface DiscardGuard {
  isAsking: boolean;
  /** Asks the question, and runs `action` if the user discards the draft. */
  askBefore(action: () => void): void;
  confirmDiscard(): void;
  cancelDiscard(): void;
  /** Lets the screen close without the question, once the draft has been saved. */
  allowRemoval(): void;
}

/** Holds back every navigation that would close the screen until the user has confirmed it. */
export function useDiscardGuard(): DiscardGuard {
  const navigation = useNavigation();
  const isRemovalAllowed = useRef(false);
  const [pending, setPending] = useState<{ action(): void } | null>(null);

  usePreventRemove(true, ({ data }) => {
    const action = () => navigation.dispatch(data.action);
    if (isRemovalAllowed.current) {
      action();
    } else {
      setPending({ action });
    }
  });

  return {
    isAsking: pending !== null,
    askBefore: action => setPending({ action }),
    confirmDiscard() {
      setPending(null);
      pending?.action();
    },
    cancelDiscard: () => setPending(null),
    allowRemoval() {
      isRemovalAllowed.current = true;
    },
  };
}
