import {
  BottomSheetBackdrop,
  BottomSheetModal,
  BottomSheetScrollView,
  type BottomSheetBackdropProps,
} from '@gorhom/bottom-sheet';
import { useEffect, useRef, type PropsWithChildren } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useCloseOnBlur } from '@/hooks/useCloseOnBlur';
import { useHardwareBack } from '@/hooks/useHardwareBack';
import { createStylesHook, radius, spacing } from '@/theme';
import { useRegisterOpenSheet } from './SheetProvider';
import { Text } from './Text';

interface SheetProps extends PropsWithChildren {
  isOpen: boolean;
  /** Called when the user dismisses the sheet: by dragging, the backdrop or Android Back. */
  onClose(): void;
  title: string;
  /** Keeps the title for screen readers only, as in an action menu. */
  isTitleHidden?: boolean;
}

/**
 * A bottom sheet as tall as its content. It renders in a portal outside the navigator's screens,
 * so pass callbacks in; `useRoute` and screen-level contexts do not reach the content.
 */
export function Sheet({ isOpen, onClose, title, isTitleHidden = false, children }: SheetProps) {
  const styles = useStyles();
  const { top, bottom } = useSafeAreaInsets();
  const sheetRef = useRef<BottomSheetModal>(null);
  // BottomSheetModal never opens again if `dismiss` is called while it is already closed.
  const isPresented = useRef(false);

  useEffect(() => {
    if (isOpen) {
      Keyboard.dismiss();
      sheetRef.current?.present();
    } else if (isPresented.current) {
      sheetRef.current?.dismiss();
    }
    isPresented.current = isOpen;
  }, [isOpen]);
  useHardwareBack(isOpen, onClose);
  useCloseOnBlur(isOpen, onClose);
  useRegisterOpenSheet(isOpen);

  function handleDismiss(): void {
    if (isPresented.current) {
      isPresented.current = false;
      onClose();
    }
  }

  return (
    <BottomSheetModal
      ref={sheetRef}
      accessible={false}
      accessibilityRole={null}
      accessibilityLabel={null}
      stackBehavior="push"
      topInset={top + spacing.lg}
      onDismiss={handleDismiss}
      backdropComponent={SheetBackdrop}
      backgroundComponent={SheetBackground}
      handleComponent={SheetHandle}>
      <BottomSheetScrollView
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={{ paddingBottom: bottom + spacing.lg }}>
        <View role="dialog" aria-modal aria-label={title} onAccessibilityEscape={onClose}>
          {!isTitleHidden && (
            <Text role="heading" variant="heading" style={styles.title}>
              {title}
            </Text>
          )}
          {children}
        </View>
      </BottomSheetScrollView>
    </BottomSheetModal>
  );
}

/** Padding for a sheet's text and buttons. List rows bring their own. */
export function SheetContent({ children }: PropsWithChildren) {
  return <View style={useStyles().content}>{children}</View>;
}

function SheetBackdrop(props: BottomSheetBackdropProps) {
  return (
    <BottomSheetBackdrop
      {...props}
      appearsOnIndex={0}
      disappearsOnIndex={-1}
      accessibilityLabel="Dismiss"
    />
  );
}

function SheetBackground() {
  return <View style={[StyleSheet.absoluteFill, useStyles().background]} />;
}

function SheetHandle() {
  return <View style={useStyles().handle} />;
}

const useStyles = createStylesHook(colors =>
  StyleSheet.create({
    background: {
      backgroundColor: colors.surface,
      borderTopLeftRadius: radius.sheet,
      borderTopRightRadius: radius.sheet,
    },
    handle: {
      alignSelf: 'center',
      width: 36,
      height: 5,
      marginVertical: 10,
      backgroundColor: colors.borderStrong,
      borderRadius: radius.pill,
      opacity: 0.5,
    },
    title: { paddingHorizontal: spacing.lg, paddingVertical: spacing.sm },
    content: { gap: spacing.md, paddingHorizontal: spacing.lg },
  })
);
