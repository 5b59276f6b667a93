import LifeBuoy from 'lucide-react-native/icons/life-buoy';
import type { StyleProp, ViewStyle } from 'react-native';
import { Banner } from '@/components/Banner';
import { useServices, useShowToast } from '@/hooks/useRuntime';
import { MAX_UPLOAD_ATTEMPTS, type LocalQueueItem } from '@/services/uploads/queueItem';

interface SupportHintProps {
  /** The items that have used all their attempts. */
  items: LocalQueueItem[];
  style?: StyleProp<ViewStyle>;
}

export function SupportHint({ items, style }: SupportHintProps) {
  const { config, links } = useServices();
  const showToast = useShowToast();

  function composeEmail(): void {
    const subject = encodeURIComponent("My spotting won't upload");
    const references = items.map(item => `Reference: ${item.spottingId} (${item.lastError})`);
    const body = encodeURIComponent(references.join('\n'));
    links
      .openUrl(`mailto:${config.supportEmail}?subject=${subject}&body=${body}`)
      .catch(() => showToast(`No e-mail app found. Write to ${config.supportEmail}.`, 'error'));
  }

  return (
    <Banner
      tone="danger"
      icon={LifeBuoy}
      message={`Still not uploaded after ${MAX_UPLOAD_ATTEMPTS} tries. Please contact support at ${config.supportEmail}.`}
      action={{ label: 'E-mail', onPress: composeEmail }}
      style={style}
    />
  );
}
