// `npm run dev`, and with `--fake`, `npm run dev:fake`.
import { once } from 'node:events';
import path from 'node:path';
import getPort from 'get-port';
import { createStack, DATABASE_URL } from './createStack';
import { ProcessGroup } from './ProcessGroup';
import * as processes from './processes';
import { prepareDatabase } from './python';
import { getLocalUrl, HOST, ROOT_DIRECTORY } from './stack';

const PORTS = { api: 8000, preview: 5173, inbox: 1080, smtp: 1025, oidc: 8090 };
const METRO_PORT = 8081;

type UrlsByLabel = Record<string, string>;

async function assertPortsAreFree(ports: number[]): Promise<void> {
  for (const port of ports) {
    if ((await getPort({ host: HOST, port })) !== port) {
      throw new Error(`Port ${port} on ${HOST} is in use. Stop the program that listens on it.`);
    }
  }
}

async function startRealStack(group: ProcessGroup): Promise<UrlsByLabel> {
  await assertPortsAreFree(Object.values(PORTS));
  const dataDirectory = path.join(ROOT_DIRECTORY, '.dev');
  const stack = await createStack({ ports: PORTS, dataDirectory, databaseUrl: DATABASE_URL });
  console.log('Preparing the database…');
  await prepareDatabase(stack);
  await group.startProcesses([
    processes.addReloading(processes.defineApi(stack)),
    processes.addReloading(processes.defineWorker(stack)),
    processes.defineBeat(stack),
    processes.defineInbox(stack),
    processes.defineOidcProvider(stack),
    processes.definePreview(stack),
    processes.defineMetro(METRO_PORT),
  ]);
  return {
    'App preview': stack.previewUrl,
    API: stack.apiUrl,
    'Curator console': `${stack.apiUrl}/admin (curator@example.com)`,
    'Mail inbox': stack.inboxUrl,
  };
}

async function startFakeStack(group: ProcessGroup): Promise<UrlsByLabel> {
  await assertPortsAreFree([PORTS.api, PORTS.preview]);
  const apiUrl = getLocalUrl(PORTS.api);
  const previewUrl = getLocalUrl(PORTS.preview);
  await group.startProcesses([
    {
      name: 'fake',
      command: ['tsx', 'dev/fake-server/main.ts'],
      env: { PORT: String(PORTS.api) },
      readyUrl: `${apiUrl}/guide`,
    },
    processes.definePreview({ apiUrl, previewUrl, inboxUrl: `${apiUrl}/_control` }),
    processes.defineMetro(METRO_PORT),
  ]);
  return { 'App preview': previewUrl, 'Fake API': apiUrl };
}

function printUrls(urlsByLabel: UrlsByLabel): void {
  const lines = Object.entries({ ...urlsByLabel, Metro: getLocalUrl(METRO_PORT) }).map(
    ([label, url]) => `  ${label.padEnd(18)}${url}`
  );
  console.log(`\nSkyfolio is running. Ctrl-C stops it.\n\n${lines.join('\n')}\n`);
}

async function runDevelopment(): Promise<void> {
  const group = new ProcessGroup();
  const startStack = process.argv.includes('--fake') ? startFakeStack : startRealStack;
  try {
    printUrls(await startStack(group));
    await Promise.race([once(process, 'SIGINT'), once(process, 'SIGTERM')]);
  } catch (error) {
    console.error((error as Error).message);
    process.exitCode = 1;
  }
  await group.stopProcesses();
}

runDevelopment();
