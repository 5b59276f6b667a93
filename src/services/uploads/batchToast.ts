import type { Toast } from '@/store/toastStore';
import { getErrorMessage } from '@/utils/errorMessages';
import { formatCount } from '@/utils/text';
import type { BatchResult } from './BatchUploader';

/** Null when the batch was cancelled before any item finished. */
export function getBatchToast(result: BatchResult): Toast | null {
  const { uploadedCount, failedCount, interruption } = result;
  if (interruption) {
    return { message: `Upload paused. ${getErrorMessage(interruption)}`, kind: 'info' };
  }
  if (failedCount > 0) {
    const subject = formatCount(failedCount, 'upload');
    return { message: `${subject} failed. Nothing is lost.`, kind: 'error' };
  }
  if (uploadedCount > 0) {
    return { message: `${formatCount(uploadedCount, 'spotting')} uploaded.`, kind: 'success' };
  }
  return null;
}
