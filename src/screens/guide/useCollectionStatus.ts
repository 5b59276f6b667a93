import type { LucideIcon } from 'lucide-react-native';
import Check from 'lucide-react-native/icons/check';
import Hourglass from 'lucide-react-native/icons/hourglass';
import { useProfile } from '@/hooks/useProfile';

interface CollectionStatus {
  isCollected: boolean;
  label: string;
  icon: LucideIcon;
  tone: 'success' | 'warning';
}

/** Null for a guest, and for a type with no confirmed or undecided spotting. */
export function useCollectionStatus(typeId: string): CollectionStatus | null {
  const profile = useProfile();
  if (profile?.collectedTypeIds.includes(typeId)) {
    return { isCollected: true, label: 'Collected', icon: Check, tone: 'success' };
  }
  if (profile?.awaitingTypeIds.includes(typeId)) {
    return { isCollected: false, label: 'Awaiting votes', icon: Hourglass, tone: 'warning' };
  }
  return null;
}
