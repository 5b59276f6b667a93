import path from 'node:path';
import type { ProcessSpec } from './ProcessGroup';
import { BACKEND_DIRECTORY, HOST, type Stack } from './stack';

export const VITE_CONFIG_ARGUMENTS = ['--config', 'dev/preview/vite.config.mts'];
const CELERY_ARGUMENTS = ['celery', '--quiet', '--app', 'skyfolio.worker'];

type PreviewTarget = Pick<Stack, 'apiUrl' | 'inboxUrl' | 'previewUrl'>;

function definePythonProcess(stack: Stack, name: string, moduleArguments: string[]): ProcessSpec {
  return {
    name,
    command: [stack.pythonPath, '-m', ...moduleArguments],
    cwd: BACKEND_DIRECTORY,
    env: stack.backendEnv,
  };
}

export function defineApi(stack: Stack): ProcessSpec {
  const gunicornArguments = ['gunicorn', '--workers', '1', '--log-level', 'warning'];
  return {
    ...definePythonProcess(stack, 'api', gunicornArguments),
    readyUrl: `${stack.apiUrl}/ready`,
  };
}

export function defineWorker(stack: Stack): ProcessSpec {
  const workerArguments = ['worker', '--pool', 'threads', '--concurrency', '4'];
  return definePythonProcess(stack, 'worker', [...CELERY_ARGUMENTS, ...workerArguments]);
}

export function defineBeat(stack: Stack): ProcessSpec {
  const beatArguments = ['beat', '--schedule', path.join(stack.dataDirectory, 'beat-schedule')];
  return definePythonProcess(stack, 'beat', [...CELERY_ARGUMENTS, ...beatArguments]);
}

/** Makes a Python process restart when a source file of the backend changes. */
export function addReloading(spec: ProcessSpec): ProcessSpec {
  const [pythonPath] = spec.command;
  const commandLine = spec.command.map(part => JSON.stringify(part)).join(' ');
  const watchArguments = ['--filter', 'python', '--verbosity', 'warning', commandLine, 'skyfolio'];
  return { ...spec, command: [pythonPath, '-m', 'watchfiles', ...watchArguments] };
}

export function defineInbox({ ports, inboxUrl }: Stack): ProcessSpec {
  return {
    name: 'inbox',
    command: [
      'maildev',
      ...['--ip', HOST, '--smtp', String(ports.smtp)],
      ...['--web-ip', HOST, '--web', String(ports.inbox), '--silent'],
    ],
    readyUrl: `${inboxUrl}/api/healthz`,
  };
}

export function defineOidcProvider({ ports }: Stack): ProcessSpec {
  return {
    name: 'oidc',
    command: ['tsx', 'dev/stack/oidcProvider.ts'],
    env: { PORT: String(ports.oidc) },
    readyUrl: `http://${HOST}:${ports.oidc}/.well-known/openid-configuration`,
  };
}

/** `viteArguments` selects the server: `['dev']`, or `['preview', ...]` for a finished build. */
export function definePreview(target: PreviewTarget, viteArguments = ['dev']): ProcessSpec {
  const { port } = new URL(target.previewUrl);
  return {
    name: 'preview',
    command: ['vite', ...viteArguments, ...VITE_CONFIG_ARGUMENTS, '--port', port],
    env: { API_URL: target.apiUrl, INBOX_URL: target.inboxUrl },
    readyUrl: `${target.previewUrl}/preview/app.html`,
  };
}

/** Has no `readyUrl`, because the preview works without Metro. */
export function defineMetro(port: number): ProcessSpec {
  return {
    name: 'metro',
    command: ['react-native', 'start', '--host', HOST, '--port', String(port), '--no-interactive'],
  };
}
