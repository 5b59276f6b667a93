import { execFile } from 'node:child_process';
import { promisify } from 'node:util';
import { ROOT_DIRECTORY } from './stack';

export type Command = [file: string, ...commandArguments: string[]];

export interface CommandOptions {
  cwd?: string;
  /** Added to the environment of this process. */
  env?: Record<string, string>;
}

export function getSpawnOptions({ cwd = ROOT_DIRECTORY, env }: CommandOptions) {
  return { cwd, env: { ...process.env, ...env } };
}

/** Resolves to the command's trimmed stdout, or rejects with its stderr as the message. */
export async function runCommand(
  [file, ...commandArguments]: Command,
  options: CommandOptions = {}
): Promise<string> {
  try {
    const { stdout } = await promisify(execFile)(file, commandArguments, getSpawnOptions(options));
    return stdout.trim();
  } catch (error) {
    const { stderr, message } = error as Error & { stderr: string };
    throw new Error(stderr.trim() || message);
  }
}
