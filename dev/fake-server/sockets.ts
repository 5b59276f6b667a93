import type { Server as HttpServer } from 'node:http';
import { Server } from 'socket.io';
import type { Outcome } from '@/services/api/types';
import type { FaultInjector } from './faults';
import { serializeOutcome } from './serializers';
import type { Store } from './store';

export type SocketServer = Server<object, { spotting_decided(outcome: Outcome): void }>;

/** Sends each outcome to the sockets of its profile, which share a room named by the profile id. */
export function attachSocketServer(
  httpServer: HttpServer,
  store: Store,
  faults: FaultInjector
): SocketServer {
  const socketServer: SocketServer = new Server(httpServer, {
    transports: ['websocket'],
    serveClient: false,
    allowRequest: (_request, callback) => callback(null, faults.isReachable),
  });
  socketServer.use((socket, next) => {
    const profile = store.findProfileByEmail(store.emailsByToken.get(socket.handshake.auth.token));
    if (!profile) {
      return next(new Error('unauthorized'));
    }
    socket.join(profile.id);
    next();
  });
  store.events.on('outcome', outcome => {
    socketServer.to(outcome.profileId).emit('spotting_decided', serializeOutcome(outcome));
  });
  return socketServer;
}
