import type { LinkService } from '@/services/types';
import { useDeviceStore } from '../device/deviceStore';

const listeners = new Set<(url: string) => void>();

const { initialUrl } = useDeviceStore.getState();
useDeviceStore.setState({ initialUrl: null });

export function openDeepLink(url: string): void {
  listeners.forEach(listener => listener(url));
}

function recordUrl(url: string): void {
  useDeviceStore.setState(state => ({ openedUrls: [...state.openedUrls, url] }));
}

export const links: LinkService = {
  getInitialUrl: async () => initialUrl,
  subscribe(listener) {
    listeners.add(listener);
    return () => listeners.delete(listener);
  },
  async openUrl(url) {
    recordUrl(url);
    if (url.startsWith(window.location.origin)) {
      window.open(url, '_blank', 'noopener');
    }
  },
  openSystemSettings: async () => recordUrl('app-settings:'),
};
