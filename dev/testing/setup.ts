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

// The query cache's garbage-collection timers would keep Jest's process alive for five minutes.
timeoutManager.setTimeoutProvider<NodeJS.Timeout>({
  setTimeout: (callback, delayMs) => setTimeout(callback, delayMs).unref(),
  clearTimeout: timer => clearTimeout(timer),
  setInterval: (callback, delayMs) => setInterval(callback, delayMs).unref(),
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
