import { useIsFocused } from '@react-navigation/native';
import { StatusBar } from 'react-native';

/** White status bar icons while this screen, which has a photo at its top, is in front. */
export function LightStatusBar() {
  return useIsFocused() ? <StatusBar barStyle="light-content" /> : null;
}
