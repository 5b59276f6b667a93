import { useRef, type ComponentRef } from 'react';
import type { ScrollView } from 'react-native';

/**
 * Keeps the end of a scroll view above the keyboard while its last field has the focus. Give
 * `scrollProps` to the scroll view and `fieldProps` to the field.
 */
export function useRevealLastField() {
  const scrollRef = useRef<ComponentRef<typeof ScrollView>>(null);
  const isFieldFocused = useRef(false);

  function revealField(): void {
    if (isFieldFocused.current) {
      scrollRef.current?.scrollToEnd();
    }
  }

  return {
    // The keyboard shrinks the scroll view, and an error message lengthens its content.
    scrollProps: { ref: scrollRef, onLayout: revealField, onContentSizeChange: revealField },
    fieldProps: {
      onFocus(): void {
        isFieldFocused.current = true;
      },
      onBlur(): void {
        isFieldFocused.current = false;
      },
    },
  };
}
