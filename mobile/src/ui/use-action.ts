import { useRef, useState } from 'react';
import { showErrorToast } from './toast';
import { useErrorText } from './use-error-text';

export interface Action<Arguments extends unknown[]> {
  run(...args: Arguments): Promise<void>;
  isRunning: boolean;
}

/** Wraps an event handler: calls during a pending promise are ignored, and an error shows as a toast. */
export function useAction<Arguments extends unknown[]>(handler: (...args: Arguments) => unknown): Action<Arguments> {
  const getErrorText = useErrorText();
  const [isRunning, setIsRunning] = useState(false);
  // State alone would admit a second tap before the next render.
  const isRunningRef = useRef(false);

  async function runHandler(...args: Arguments): Promise<void> {
    if (isRunningRef.current) return;
    try {
      const result = handler(...args);
      if (!(result instanceof Promise)) return;
      isRunningRef.current = true;
      setIsRunning(true);
      await result;
    } catch (error) {
      showErrorToast(getErrorText(error));
    } finally {
      isRunningRef.current = false;
      setIsRunning(false);
    }
  }

  return { run: runHandler, isRunning };
}
