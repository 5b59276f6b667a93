import { useState } from 'react';

/** Tracks one panel action at a time. `statusLine` shows its result or its error. */
export function useAction() {
  const [isRunning, setIsRunning] = useState(false);
  const [result, setResult] = useState({ text: '', isError: false });

  async function runAction(action: () => Promise<string>): Promise<void> {
    setIsRunning(true);
    setResult({ text: 'Working…', isError: false });
    try {
      setResult({ text: await action(), isError: false });
    } catch (error) {
      setResult({ text: (error as Error).message, isError: true });
    } finally {
      setIsRunning(false);
    }
  }

  const statusLine = (
    <p role="status" className={result.isError ? 'error' : undefined}>
      {result.text}
    </p>
  );
  return { isRunning, runAction, statusLine };
}
