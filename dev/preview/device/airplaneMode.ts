import { applySetting, useDeviceStore } from './deviceStore';

/** Cuts the app off from the API. The preview server drops requests that carry the cookie. */
export function emulateAirplaneMode(): void {
  const openSockets = new Set<WebSocket>();

  window.WebSocket = class extends WebSocket {
    constructor(url: string | URL, protocols?: string | string[]) {
      super(url, protocols);
      openSockets.add(this);
      this.addEventListener('close', () => openSockets.delete(this));
      if (useDeviceStore.getState().isAirplaneMode) {
        this.close();
      }
    }
  };

  applySetting('isAirplaneMode', isAirplaneMode => {
    document.cookie = `airplaneMode=${isAirplaneMode}; path=/`;
    if (isAirplaneMode) {
      openSockets.forEach(socket => socket.close());
    }
  });
}
