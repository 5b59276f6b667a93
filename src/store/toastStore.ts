import { createStore, type StoreApi } from 'zustand/vanilla';

export interface Toast {
  message: string;
  kind: 'success' | 'info' | 'error';
}

export interface ToastState {
  toast: Toast | null;
  showToast(message: string, kind?: Toast['kind']): void;
  hideToast(): void;
}

export type ToastStore = StoreApi<ToastState>;

export function createToastStore(): ToastStore {
  return createStore<ToastState>(set => ({
    toast: null,
    showToast: (message, kind = 'success') => set({ toast: { message, kind } }),
    hideToast: () => set({ toast: null }),
  }));
}
