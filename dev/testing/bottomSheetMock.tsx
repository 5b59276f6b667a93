import type { BottomSheetModalProps } from '@gorhom/bottom-sheet';
import { Portal } from '@gorhom/portal';
import { useImperativeHandle, useState, type PropsWithChildren, type Ref } from 'react';
import { Pressable } from 'react-native';

export { PortalProvider as BottomSheetModalProvider } from '@gorhom/portal';

interface Props extends PropsWithChildren<Pick<BottomSheetModalProps, 'onDismiss'>> {
  ref: Ref<{ present(): void; dismiss(): void }>;
}

/**
 * The library's own mock always renders the content and never calls `onDismiss`. This one opens
 * and closes in a portal, without animation, and has a backdrop labelled "Dismiss".
 */
export function BottomSheetModal({ ref, onDismiss, children }: Props) {
  const [isPresented, setIsPresented] = useState(false);

  function dismiss(): void {
    setIsPresented(false);
    // The library reports a dismissal after its animation, never during the call.
    queueMicrotask(() => onDismiss?.());
  }

  useImperativeHandle(ref, () => ({ present: () => setIsPresented(true), dismiss }));

  if (!isPresented) {
    return null;
  }
  return (
    <Portal>
      <Pressable role="button" aria-label="Dismiss" onPress={dismiss} />
      {children}
    </Portal>
  );
}
