import HapticFeedback from 'react-native-haptic-feedback';
import type { HapticsService } from '@/services/types';

const HAPTIC_TYPES = {
  selection: 'selection',
  success: 'notificationSuccess',
  error: 'notificationError',
} as const;

export const haptics: HapticsService = {
  trigger: feedback => HapticFeedback.trigger(HAPTIC_TYPES[feedback]),
};
