import type { LucideIcon } from 'lucide-react-native';
import Check from 'lucide-react-native/icons/check';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import X from 'lucide-react-native/icons/x';
import type { Spotting } from '@/services/api/types';
import type { QueueItemState } from '@/services/uploads/queueItem';
import type { Tone } from '@/theme';

export type SpottingState = Spotting['state'] | QueueItemState;

export const STATE_BADGES: Record<SpottingState, { label: string; tone: Tone; icon?: LucideIcon }> =
  {
    pending_upload: { label: 'Pending', tone: 'overlay', icon: CloudUpload },
    uploading: { label: 'Uploading', tone: 'accent', icon: CloudUpload },
    upload_failed: { label: 'Upload failed', tone: 'danger', icon: TriangleAlert },
    awaiting_votes: { label: 'Awaiting votes', tone: 'warning' },
    confirmed: { label: 'Confirmed', tone: 'success', icon: Check },
    disputed: { label: 'Disputed', tone: 'danger', icon: X },
  };
