import { once } from 'node:events';
import { insertSampleData } from './sampleData';
import { FakeServer } from './server';

const DEFAULT_PORT = 8000;

async function main(): Promise<void> {
  const server = new FakeServer();
  await server.start(Number(process.env.PORT ?? DEFAULT_PORT));
  insertSampleData(server.store);
  console.log(`Fake server: ${server.url} (control routes: ${server.inboxUrl})`);

  await Promise.race([once(process, 'SIGINT'), once(process, 'SIGTERM')]);
  await server.stop();
}

main();
