import { useEffect, useReducer } from 'react';

/** Returns the whole seconds left until `deadlineMs` (epoch time), and renders again each second until 0. */
export function useSecondsUntil(deadlineMs: number): number {
  const [, renderAgain] = useReducer(count => count + 1, 0);
  // Derived from the clock, because timers do not run while the app is in the background.
  const remainingSeconds = Math.max(
    0,
    Math.ceil((deadlineMs - Date.now()) / 1000),
  );
  const isRunning = remainingSeconds > 0;
  useEffect(() => {
    if (isRunning) {
      const timer = setInterval(renderAgain, 1000);
      return () => clearInterval(timer);
    }
  }, [isRunning]);
  return remainingSeconds;
}
