import { FakeServer } from '../fake-server/server';

/** Listens on a free loopback port, with no data, for the duration of each test. */
export const server = new FakeServer();

beforeEach(() => server.start());
afterEach(() => server.stop());
