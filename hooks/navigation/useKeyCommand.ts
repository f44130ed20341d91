import { useEffect, useEffectEvent } from 'react';

import type { CommandKey } from '@/platform/keyCommands';

interface KeyCommandOptions {
  isEnabled?: boolean;
  /** A fallback runs only when no other handler is registered for the key. */
  isFallback?: boolean;
}

interface Registration {
  key: CommandKey;
  isFallback: boolean;
  runHandler(): void;
}

const registrations = new Set<Registration>();

/** Runs the most recently registered handler of `key`. */
export function dispatchKeyCommand(key: CommandKey): void {
  const candidates = [...registrations].filter((registration) => registration.key === key);
  const registration = candidates.findLast(({ isFallback }) => !isFallback) ?? candidates.at(-1);
  registration?.runHandler();
}

/** Handles Command plus `key` on a hardware keyboard. */
export function useKeyCommand(
  key: CommandKey,
  handler: () => void,
  { isEnabled = true, isFallback = false }: KeyCommandOptions = {},
): void {
  const handleCommand = useEffectEvent(handler);

  useEffect(() => {
    if (!isEnabled) return;
    const registration = { key, isFallback, runHandler: () => handleCommand() };
    registrations.add(registration);
    return () => {
      registrations.delete(registration);
    };
  }, [key, isEnabled, isFallback]);
}
