import { createStore, type StoreApi } from 'zustand/vanilla';

export interface ConnectionState {
  /** False from a request that could not connect until the next response of any status. */
  isServerReachable: boolean;
}

export type ConnectionStore = StoreApi<ConnectionState>;

export function createConnectionStore(): ConnectionStore {
  return createStore<ConnectionState>(() => ({ isServerReachable: true }));
}
