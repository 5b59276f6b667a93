import { startTestStack } from '../dev/stack/startTestStack';

/** Starts the test stack and returns its teardown, unless STACK_FILE names a running stack. */
export default async function setUpStack() {
  if (process.env.STACK_FILE) {
    return undefined;
  }
  const { stackFile, stopStack } = await startTestStack();
  process.env.STACK_FILE = stackFile;
  return stopStack;
}
