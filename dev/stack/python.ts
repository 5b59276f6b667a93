import { runCommand } from './commands';
import { BACKEND_DIRECTORY, type Stack } from './stack';

export async function findBackendPython(): Promise<string> {
  try {
    return await runCommand(['poetry', 'env', 'info', '--executable'], { cwd: BACKEND_DIRECTORY });
  } catch {
    throw new Error("The backend's packages are missing: run `poetry -C backend install`.");
  }
}

/** Runs the backend's Python with the stack's settings, and resolves to its stdout. */
export function runPython(stack: Stack, pythonArguments: string[]): Promise<string> {
  return runCommand([stack.pythonPath, ...pythonArguments], {
    cwd: BACKEND_DIRECTORY,
    env: stack.backendEnv,
  });
}

/** Creates the database if it is missing, and brings its schema, guide and samples up to date. */
export async function prepareDatabase(stack: Stack): Promise<void> {
  await runPython(stack, ['-m', 'dev.stack.database', 'create']);
  await runPython(stack, ['-m', 'dev.seed']);
}

export async function dropDatabase(stack: Stack): Promise<void> {
  await runPython(stack, ['-m', 'dev.stack.database', 'drop']);
}
