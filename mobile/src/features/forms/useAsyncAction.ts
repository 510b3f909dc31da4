import { useRef, useState } from 'react';
import { ApiError, formatErrorMessage } from '../../services/network/ApiError.ts';
import { useServices } from '../../services/ServicesContext.ts';

export interface AsyncAction<Arguments extends unknown[]> {
  /** Ignores a call while the action is running. Never rejects. */
  run: (...actionArguments: Arguments) => Promise<void>;
  isRunning: boolean;
  /** Why the last run failed, for the user. */
  errorMessage: string | null;
  clearError: () => void;
}

export function useAsyncAction<Arguments extends unknown[]>(
  action: (...actionArguments: Arguments) => Promise<unknown>,
): AsyncAction<Arguments> {
  const { crashReporter } = useServices();
  const [isRunning, setIsRunning] = useState(false);
  const [errorMessage, setErrorMessage] = useState<string | null>(null);
  // State would still read false for a second tap in the same frame.
  const isRunningRef = useRef(false);

  async function runAction(...actionArguments: Arguments): Promise<void> {
    if (isRunningRef.current) return;
    isRunningRef.current = true;
    setIsRunning(true);
    setErrorMessage(null);
    try {
      await action(...actionArguments);
    } catch (error) {
      if (!(error instanceof ApiError)) crashReporter.recordError(error);
      setErrorMessage(formatErrorMessage(error));
    } finally {
      isRunningRef.current = false;
      setIsRunning(false);
    }
  }

  return { run: runAction, isRunning, errorMessage, clearError: () => setErrorMessage(null) };
}
