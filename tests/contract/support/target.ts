import { execFile } from 'node:child_process';
import { randomInt } from 'node:crypto';
import { readFile } from 'node:fs/promises';
import { promisify } from 'node:util';
import type { ServerUrls } from 'dev/client/session';
import { insertSampleData } from 'dev/fake-server/sampleData';
import { FakeServer } from 'dev/fake-server/server';
import type { Stack } from 'dev/stack/stack';

/** The server under test. Both kinds hold the development accounts and daily features. */
interface Target extends ServerUrls {
  /** Adds a number to the society's list, which the API cannot do. */
  createMemberNumber(): Promise<string>;
  stop?(): Promise<void>;
}

async function startFakeServer(): Promise<Target> {
  const server = new FakeServer();
  await server.start();
  insertSampleData(server.store);
  return {
    apiUrl: server.url,
    inboxUrl: server.inboxUrl,
    async createMemberNumber() {
      const memberNumber = String(randomInt(1e8, 1e9));
      server.store.societyMemberNumbers.add(memberNumber);
      return memberNumber;
    },
    stop: () => server.stop(),
  };
}

async function connectToStack(stackFile: string): Promise<Target> {
  const stack: Stack = JSON.parse(await readFile(stackFile, 'utf8'));
  return {
    apiUrl: stack.apiUrl,
    inboxUrl: stack.inboxUrl,
    async createMemberNumber() {
      const { stdout } = await promisify(execFile)(
        stack.pythonPath,
        ['-m', 'dev.seed.fixtures', 'create-member-number'],
        { env: { ...process.env, ...stack.backendEnv } }
      );
      return stdout.trim();
    },
  };
}

let target: Target;

/** The backend that `STACK_FILE` describes or, without that variable, a fake server. */
export function getTarget(): Target {
  return target;
}

beforeAll(async () => {
  const stackFile = process.env.STACK_FILE;
  target = await (stackFile ? connectToStack(stackFile) : startFakeServer());
});

afterAll(() => target.stop?.());
