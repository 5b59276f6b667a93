import Bell from 'lucide-react-native/icons/bell';
import type { StyleProp, ViewStyle } from 'react-native';
import { useNotificationPermission } from '@/hooks/useNotificationPermission';
import { useSettings } from '@/hooks/useRuntime';
import type { NotificationSetting } from '@/store/settingsStore';
import { Banner } from './Banner';

interface NotificationOfferProps {
  setting: NotificationSetting;
  message: string;
  style?: StyleProp<ViewStyle>;
}

/** Asks for the notification permission in context. A refusal turns `setting` off. */
export function NotificationOffer({ setting, message, style }: NotificationOfferProps) {
  const { permission, requestPermission } = useNotificationPermission();
  const { settings, updateSettings } = useSettings();
  if (permission !== 'requestable' || !settings[setting]) {
    return null;
  }

  async function acceptOffer(): Promise<void> {
    await updateSettings({ [setting]: (await requestPermission()) === 'granted' });
  }

  return (
    <Banner
      tone="accent"
      icon={Bell}
      message={message}
      action={{ label: 'Notify me', onPress: acceptOffer }}
      style={style}
    />
  );
}
