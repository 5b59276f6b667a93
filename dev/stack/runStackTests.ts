// Runs the tests that need the real backend, on one stack: the contract suite, then Playwright.
import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { getSpawnOptions, type Command } from './commands';
import { startTestStack } from './startTestStack';

const TEST_COMMANDS: Command[] = [
  ['jest', '--selectProjects', 'contract'],
  ['playwright', 'test', '--project', 'acceptance', 'accessibility', 'console'],
];

async function runStackTests(): Promise<void> {
  const { stack, stackFile, stopStack } = await startTestStack();
  const env = { API_URL: stack.apiUrl, INBOX_URL: stack.inboxUrl, STACK_FILE: stackFile };
  // Ctrl-C ends the running command; this process outlives it to remove the stack.
  process.on('SIGINT', () => {});
  try {
    for (const [file, ...commandArguments] of TEST_COMMANDS) {
      const child = spawn(file, commandArguments, {
        ...getSpawnOptions({ env }),
        stdio: 'inherit',
      });
      const [exitCode] = await once(child, 'exit');
      if (exitCode !== 0) {
        throw new Error(`${file} failed with exit code ${exitCode}`);
      }
    }
  } finally {
    await stopStack();
  }
}

runStackTests().catch((error: Error) => {
  console.error(error.message);
  process.exitCode = 1;
});
