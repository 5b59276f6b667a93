import path from 'node:path';

export const ROOT_DIRECTORY = path.resolve(__dirname, '../..');
export const BACKEND_DIRECTORY = path.join(ROOT_DIRECTORY, 'backend');
export const HOST = '127.0.0.1';

export type Ports = Record<'api' | 'preview' | 'inbox' | 'smtp' | 'oidc', number>;

/** Describes one set of servers. It is also written to `stack.json`, for other processes. */
export interface Stack {
  ports: Ports;
  /** Holds media files, logs and `stack.json`. */
  dataDirectory: string;
  apiUrl: string;
  inboxUrl: string;
  previewUrl: string;
  pythonPath: string;
  backendEnv: Record<string, string>;
}

export function getLocalUrl(port: number): string {
  return `http://${HOST}:${port}`;
}
