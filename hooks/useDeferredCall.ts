import { useRef } from 'react';

/**
 * Holds one call of `callback` until `runDeferredCall`, which a sheet takes as `onDismissed`: iOS
 * presents a system picker or the keyboard only after the sheet has left the screen.
 */
export function useDeferredCall<Arguments extends unknown[]>(
  callback: (...callArguments: Arguments) => void,
) {
  const argumentsRef = useRef<Arguments>(null);

  function deferCall(...callArguments: Arguments): void {
    argumentsRef.current = callArguments;
  }

  function runDeferredCall(): void {
    const callArguments = argumentsRef.current;
    argumentsRef.current = null;
    if (callArguments) callback(...callArguments);
  }

  return { deferCall, runDeferredCall };
}
