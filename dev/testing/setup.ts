import { format } from 'node:util';
import { timeoutManager } from '@tanstack/react-query';
import { configure } from '@testing-library/react-native';

/** Only a failing `findBy` or `waitFor` takes this long. It allows for a busy machine. */
const ASYNC_QUERY_TIMEOUT_MS = 15_000;

jest.mock('@gorhom/bottom-sheet', () => ({
  ...jest.requireActual('@gorhom/bottom-sheet/mock'),
  ...jest.requireActual('./bottomSheetMock'),
}));

configure({ asyncUtilTimeout: ASYNC_QUERY_TIMEOUT_MS });

/** React Native's types declare a timer as a number; under Jest it is Node's `Timeout`. */
function unrefTimer(timer: number | NodeJS.Timeout): number {
  (timer as NodeJS.Timeout).unref();
  return timer as number;
}

// The query cache's garbage-collection timers would keep Jest's process alive for five minutes.
timeoutManager.setTimeoutProvider<number>({
  setTimeout: (callback, delayMs) => unrefTimer(setTimeout(callback, delayMs)),
  clearTimeout: timer => clearTimeout(timer),
  setInterval: (callback, delayMs) => unrefTimer(setInterval(callback, delayMs)),
  clearInterval: timer => clearInterval(timer),
});

// Responses arrive over real sockets at any moment, so React cannot require `act` around each
// update. Testing Library turns the flag on again for the duration of its own `act` calls.
beforeAll(() => {
  Object.assign(globalThis, { IS_REACT_ACT_ENVIRONMENT: false });
});

const consoleMessages: string[] = [];

for (const level of ['error', 'warn'] as const) {
  console[level] = (...args: unknown[]) => {
    consoleMessages.push(`console.${level}: ${format(...args)}`);
  };
}

afterEach(() => {
  jest.useRealTimers();
  jest.restoreAllMocks();
  const messages = consoleMessages.splice(0);
  if (messages.length > 0) {
    throw new Error(messages.join('\n\n'));
  }
});
