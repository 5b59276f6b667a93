import type { PropsWithChildren, ReactNode } from 'react';
import { Modal } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import { useCloseOnBlur } from '@/hooks/useCloseOnBlur';
import { NavigationBar } from './NavigationBar';
import { Screen } from './Screen';

interface FullScreenModalProps extends PropsWithChildren {
  isOpen: boolean;
  title: string;
  onClose(): void;
  /** iOS only. Until this is called after a close, iOS refuses to present another modal. */
  onDismiss?(): void;
  trailing?: ReactNode;
}

/** A page above the current screen, for a choice that needs search, a keyboard or a long list. */
export function FullScreenModal({
  isOpen,
  title,
  onClose,
  onDismiss,
  trailing,
  children,
}: FullScreenModalProps) {
  const isMotionReduced = useReducedMotion();
  useCloseOnBlur(isOpen, onClose);
  return (
    <Modal
      aria-label={title}
      visible={isOpen}
      animationType={isMotionReduced ? 'none' : 'slide'}
      navigationBarTranslucent
      statusBarTranslucent
      onDismiss={onDismiss}
      onRequestClose={onClose}>
      <Screen>
        <NavigationBar title={title} leading="close" onLeadingPress={onClose} trailing={trailing} />
        {children}
      </Screen>
    </Modal>
  );
}
