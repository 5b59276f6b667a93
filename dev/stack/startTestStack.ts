import { randomBytes } from 'node:crypto';
import { rm } from 'node:fs/promises';
import path from 'node:path';
import getPort from 'get-port';
import { runCommand } from './commands';
import { createStack, DATABASE_URL, getStackFile } from './createStack';
import { ProcessGroup } from './ProcessGroup';
import * as processes from './processes';
import { dropDatabase, prepareDatabase } from './python';
import { HOST, ROOT_DIRECTORY, type Stack } from './stack';

interface TestStack {
  stack: Stack;
  stackFile: string;
  /** Stops the servers, and deletes the database and the files. */
  stopStack(): Promise<void>;
}

/** Describes a stack on free ports, whose database and data directory are called `name`. */
export async function createIsolatedStack(name: string): Promise<Stack> {
  const databaseUrl = new URL(DATABASE_URL);
  databaseUrl.pathname = name;
  const findPort = () => getPort({ host: HOST });
  return createStack({
    databaseUrl: databaseUrl.href,
    dataDirectory: path.join(ROOT_DIRECTORY, '.dev', name),
    ports: {
      api: await findPort(),
      preview: await findPort(),
      inbox: await findPort(),
      smtp: await findPort(),
      oidc: await findPort(),
    },
  });
}

/** Starts a seeded stack with its own database, free ports and a production build of the preview. */
export async function startTestStack(): Promise<TestStack> {
  const stack = await createIsolatedStack(`skyfolio_stack_${randomBytes(6).toString('hex')}`);
  const group = new ProcessGroup();
  const buildArguments = ['--outDir', path.join(stack.dataDirectory, 'preview')];

  async function stopStack(): Promise<void> {
    await group.stopProcesses();
    await rm(stack.dataDirectory, { recursive: true, force: true });
    await dropDatabase(stack);
  }

  try {
    await prepareDatabase(stack);
    await runCommand(['vite', 'build', ...processes.VITE_CONFIG_ARGUMENTS, ...buildArguments]);
    await group.startProcesses([
      processes.defineApi(stack),
      processes.defineWorker(stack),
      processes.defineInbox(stack),
      processes.defineOidcProvider(stack),
      processes.definePreview(stack, ['preview', ...buildArguments]),
    ]);
  } catch (error) {
    await stopStack();
    throw error;
  }
  return { stack, stackFile: getStackFile(stack), stopStack };
}
