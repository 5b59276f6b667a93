import { mkdir, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { findBackendPython } from './python';
import { BACKEND_DIRECTORY, getLocalUrl, HOST, ROOT_DIRECTORY } from './stack';
import type { Ports, Stack } from './stack';

export const DATABASE_URL =
  process.env.DATABASE_URL || 'postgresql://postgres@127.0.0.1:5432/skyfolio';
const REDIS_URL = process.env.REDIS_URL || 'redis://127.0.0.1:6379/0';

// All local accounts share one IP address, and sign in far more often than people do.
const RAISED_RATE_LIMITS = [
  'RATE_LIMIT_CODE_PER_EMAIL',
  'RATE_LIMIT_CODE_PER_IP',
  'RATE_LIMIT_SIGN_IN_PER_IP',
  'RATE_LIMIT_MEMBERSHIP_PER_IP',
];

interface StackOptions {
  ports: Ports;
  dataDirectory: string;
  databaseUrl: string;
}

export function getStackFile({ dataDirectory }: Stack): string {
  return path.join(dataDirectory, 'stack.json');
}

/** Derives the stack's addresses and backend settings, and writes its `stack.json`. */
export async function createStack(options: StackOptions): Promise<Stack> {
  const { ports, dataDirectory, databaseUrl } = options;
  const apiUrl = getLocalUrl(ports.api);
  const previewUrl = getLocalUrl(ports.preview);
  const stack: Stack = {
    ports,
    dataDirectory,
    apiUrl,
    previewUrl,
    inboxUrl: getLocalUrl(ports.inbox),
    pythonPath: await findBackendPython(),
    backendEnv: {
      SKYFOLIO_ENV: 'development',
      PYTHONPATH: [BACKEND_DIRECTORY, ROOT_DIRECTORY].join(path.delimiter),
      FLASK_APP: 'skyfolio.wsgi',
      BIND_ADDRESS: `${HOST}:${ports.api}`,
      LOG_LEVEL: 'WARNING',
      PUBLIC_URL: apiUrl,
      DATABASE_URL: databaseUrl,
      REDIS_URL,
      REDIS_KEY_PREFIX: new URL(databaseUrl).pathname.slice(1),
      MEDIA_URL: path.join(dataDirectory, 'media'),
      MAIL_SERVER: HOST,
      MAIL_PORT: String(ports.smtp),
      OIDC_PROVIDERS: JSON.stringify([
        { id: 'local', name: 'Local OIDC', issuer: getLocalUrl(ports.oidc), client_id: 'skyfolio' },
      ]),
      SOCIAL_REDIRECT_URIS: JSON.stringify([
        'skyfolio://oauth/callback',
        `${previewUrl}/preview/oauth-callback.html`,
      ]),
      ...Object.fromEntries(RAISED_RATE_LIMITS.map(name => [name, '100000/hour'])),
    },
  };
  await mkdir(dataDirectory, { recursive: true });
  await writeFile(getStackFile(stack), JSON.stringify(stack, null, 2));
  return stack;
}
