import type { Connect, Plugin } from 'vite';

const dropApiRequest: Connect.NextHandleFunction = (request, _response, next) => {
  const isAirplaneMode = request.headers.cookie?.includes('airplaneMode=true');
  const isLocalResource = /^\/(preview|inbox|$)/.test(request.url ?? '');
  if (isAirplaneMode && !isLocalResource) {
    request.socket.destroy();
  } else {
    next();
  }
};

/** Drops API connections from a device in airplane mode, while its bundled assets still load. */
export function createAirplaneModePlugin(): Plugin {
  return {
    name: 'airplane-mode',
    configureServer(server) {
      server.middlewares.use(dropApiRequest);
    },
    configurePreviewServer(server) {
      server.middlewares.use(dropApiRequest);
    },
  };
}
