import type { NetworkMonitor, Unsubscribe } from '@/services/types';

export class FakeNetworkMonitor implements NetworkMonitor {
  private isOnline = true;
  private readonly listeners = new Set<(isOnline: boolean) => void>();

  /** Call it inside `act` once the app is rendered. */
  setIsOnline(isOnline: boolean): void {
    this.isOnline = isOnline;
    this.listeners.forEach(listener => listener(isOnline));
  }

  getIsOnline = async (): Promise<boolean> => this.isOnline;

  subscribe = (listener: (isOnline: boolean) => void): Unsubscribe => {
    this.listeners.add(listener);
    return () => this.listeners.delete(listener);
  };
}
