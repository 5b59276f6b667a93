import { useNavigation } from '@react-navigation/native';
import { useEffect, useEffectEvent } from 'react';

/** Closes a sheet or modal when a link or a notification opens a screen that it would cover. */
export function useCloseOnBlur(isOpen: boolean, onClose: () => void): void {
  const navigation = useNavigation();
  const handleBlur = useEffectEvent(onClose);
  useEffect(() => {
    if (isOpen) {
      return navigation.addListener('blur', () => handleBlur());
    }
  }, [isOpen, navigation]);
}
