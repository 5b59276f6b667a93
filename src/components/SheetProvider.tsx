import { BottomSheetModalProvider } from '@gorhom/bottom-sheet';
import { createContext, useContext, useEffect, useState, type PropsWithChildren } from 'react';
import { StyleSheet, View } from 'react-native';

const SetOpenSheetCountContext = createContext<(update: (count: number) => number) => void>(
  () => {}
);

/**
 * Hosts the sheets above `children`, and hides `children` from screen readers while one is open.
 * A sheet's `aria-modal` does not: it hides only sibling views on iOS, and nothing on Android.
 */
export function SheetProvider({ children }: PropsWithChildren) {
  const [openSheetCount, setOpenSheetCount] = useState(0);
  const isCovered = openSheetCount > 0;
  return (
    <SetOpenSheetCountContext value={setOpenSheetCount}>
      <BottomSheetModalProvider>
        <View
          collapsable={false}
          accessibilityElementsHidden={isCovered}
          importantForAccessibility={isCovered ? 'no-hide-descendants' : 'auto'}
          style={styles.screens}>
          {children}
        </View>
      </BottomSheetModalProvider>
    </SetOpenSheetCountContext>
  );
}

/** Counts the calling sheet in its `SheetProvider` while `isOpen`. */
export function useRegisterOpenSheet(isOpen: boolean): void {
  const setOpenSheetCount = useContext(SetOpenSheetCountContext);
  useEffect(() => {
    if (isOpen) {
      setOpenSheetCount(count => count + 1);
      return () => setOpenSheetCount(count => count - 1);
    }
  }, [isOpen, setOpenSheetCount]);
}

const styles = StyleSheet.create({
  screens: { flex: 1 },
});
