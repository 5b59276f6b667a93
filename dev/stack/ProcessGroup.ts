import { spawn, type ChildProcess } from 'node:child_process';
import { once } from 'node:events';
import { createInterface } from 'node:readline';
import { setTimeout as sleep } from 'node:timers/promises';
import { getSpawnOptions, type Command, type CommandOptions } from './commands';

export interface ProcessSpec extends CommandOptions {
  name: string;
  command: Command;
  /** The process is ready once this URL answers with a success status. */
  readyUrl?: string;
}

const READY_POLL_INTERVAL_MS = 200;
const READY_TIMEOUT_MS = 120_000;
const STOP_TIMEOUT_MS = 10_000;

async function isResponding(url: string): Promise<boolean> {
  return fetch(url).then(
    response => response.ok,
    () => false
  );
}

async function stopProcess(child: ChildProcess): Promise<void> {
  const killTimer = setTimeout(() => child.kill('SIGKILL'), STOP_TIMEOUT_MS);
  // On SIGTERM, gunicorn would wait for open WebSockets to close.
  child.kill('SIGINT');
  await once(child, 'exit');
  clearTimeout(killTimer);
}

/** Runs servers, prefixes their output with their names, and stops them together. */
export class ProcessGroup {
  private readonly runningProcesses = new Set<ChildProcess>();
  private isStopping = false;

  /** Resolves once every process is ready, and rejects if one exits before that. */
  async startProcesses(specs: ProcessSpec[]): Promise<void> {
    await Promise.all(specs.map(spec => this.startProcess(spec)));
  }

  async stopProcesses(): Promise<void> {
    this.isStopping = true;
    await Promise.all([...this.runningProcesses].map(stopProcess));
  }

  private async startProcess({ name, command, readyUrl, ...options }: ProcessSpec): Promise<void> {
    const [file, ...commandArguments] = command;
    const child = spawn(file, commandArguments, {
      ...getSpawnOptions(options),
      stdio: ['ignore', 'pipe', 'pipe'],
    });
    const printLine = (line: string) => {
      if (line.trim() && !this.isStopping) {
        console.log(`[${name}] ${line}`);
      }
    };
    createInterface(child.stdout).on('line', printLine);
    createInterface(child.stderr).on('line', printLine);
    await once(child, 'spawn');
    this.runningProcesses.add(child);
    child.on('exit', (exitCode, signal) => {
      this.runningProcesses.delete(child);
      printLine(`exited with ${signal ?? `code ${exitCode}`}`);
    });

    const deadline = Date.now() + READY_TIMEOUT_MS;
    while (readyUrl && !(await isResponding(readyUrl))) {
      if (!this.runningProcesses.has(child) || Date.now() > deadline) {
        throw new Error(`${name} did not start: ${readyUrl} does not answer`);
      }
      await sleep(READY_POLL_INTERVAL_MS);
    }
  }
}
