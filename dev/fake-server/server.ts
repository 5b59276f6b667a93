import { once } from 'node:events';
import { mkdtemp, rm } from 'node:fs/promises';
import { createServer, type Server } from 'node:http';
import type { AddressInfo } from 'node:net';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { getRequestListener } from '@hono/node-server';
import { CONTROL_PATH, createApp } from './app';
import { FaultInjector, type Fault, type LoggedRequest, type RoutePattern } from './faults';
import { attachSocketServer, type SocketServer } from './sockets';
import { Store } from './store';

const HOST = '127.0.0.1';

interface ServerState {
  store: Store;
  faults: FaultInjector;
  httpServer: Server;
  socketServer: SocketServer;
}

/** An in-memory implementation of the backend's API. Each `start` begins with no data. */
export class FakeServer {
  private runningState?: ServerState;

  get store(): Store {
    return this.state.store;
  }

  get url(): string {
    return this.store.publicUrl;
  }

  /** Serves the outbox with MailDev's API. */
  get inboxUrl(): string {
    return this.url + CONTROL_PATH;
  }

  /** `port` 0 selects a free port. */
  async start(port = 0): Promise<void> {
    const httpServer = createServer().listen(port, HOST);
    await once(httpServer, 'listening');
    const store = new Store(
      `http://${HOST}:${(httpServer.address() as AddressInfo).port}`,
      await mkdtemp(path.join(tmpdir(), 'skyfolio-media-'))
    );
    const faults = new FaultInjector();
    const { fetch } = createApp(store, faults);
    httpServer.on('request', getRequestListener(fetch, { overrideGlobalObjects: false }));
    const socketServer = attachSocketServer(httpServer, store, faults);
    this.runningState = { store, faults, httpServer, socketServer };
  }

  async stop(): Promise<void> {
    const { store, httpServer, socketServer } = this.state;
    this.runningState = undefined;
    httpServer.close().closeAllConnections();
    await socketServer.close();
    await rm(store.mediaDirectory, { recursive: true });
  }

  setFault(route: RoutePattern, fault: Fault): void {
    this.state.faults.setFault(route, fault);
  }

  clearFaults(): void {
    this.state.faults.clearFaults();
  }

  /** Resumes the requests that a `hang` or `hold_response` fault has suspended. */
  releaseRequests(): void {
    this.state.faults.releaseRequests();
  }

  /** False closes every socket and refuses every request. Refused requests are still logged. */
  setIsReachable(isReachable: boolean): void {
    this.state.faults.isReachable = isReachable;
    if (!isReachable) {
      this.state.socketServer.sockets.sockets.forEach(socket => socket.conn.close(true));
    }
  }

  getRequests(route: RoutePattern = '*'): LoggedRequest[] {
    return this.state.faults.getRequests(route);
  }

  getSocketCount(): number {
    return this.state.socketServer.sockets.sockets.size;
  }

  getSignInCode(email: string): string {
    const record = this.store.signInCodesByEmail.get(email);
    if (!record) {
      throw new Error(`no unused sign-in code exists for ${email}`);
    }
    return record.code;
  }

  private get state(): ServerState {
    if (!this.runningState) {
      throw new Error('FakeServer is not started');
    }
    return this.runningState;
  }
}
