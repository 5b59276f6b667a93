import { useMemo, type PropsWithChildren } from 'react';
import { SafeAreaInsetsContext, SafeAreaProvider } from 'react-native-safe-area-context';
import { useDeviceStore } from '../device/deviceStore';

const TOP_INSET = 47;

export function PhoneSafeAreaProvider({ children }: PropsWithChildren) {
  const bottom = useDeviceStore(state => state.bottomInset);
  const insets = useMemo(() => ({ top: TOP_INSET, right: 0, bottom, left: 0 }), [bottom]);
  return (
    <SafeAreaProvider>
      <SafeAreaInsetsContext value={insets}>{children}</SafeAreaInsetsContext>
    </SafeAreaProvider>
  );
}
