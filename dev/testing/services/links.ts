import type { LinkService, Unsubscribe } from '@/services/types';

export class FakeLinks implements LinkService {
  initialUrl: string | null = null;
  openUrl = jest.fn<Promise<void>, [string]>().mockResolvedValue();
  openSystemSettings = jest.fn<Promise<void>, []>().mockResolvedValue();
  private readonly listeners = new Set<(url: string) => void>();

  /** Delivers a deep link or a notification tap to the running app. Call it inside `act`. */
  emitUrl(url: string): void {
    this.listeners.forEach(listener => listener(url));
  }

  getInitialUrl = async (): Promise<string | null> => this.initialUrl;

  subscribe = (listener: (url: string) => void): Unsubscribe => {
    this.listeners.add(listener);
    return () => this.listeners.delete(listener);
  };
}
