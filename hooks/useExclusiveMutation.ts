import { useMutation, type UseMutationOptions } from '@tanstack/react-query';
import { useRef } from 'react';

/**
 * A mutation whose `mutate` does nothing while an earlier call is running. `isPending` disables a
 * button only at the next render, and the second tap of a double tap can arrive before that.
 */
export function useExclusiveMutation<Result, Variables = void>(
  options: Omit<UseMutationOptions<Result, Error, Variables>, 'onSettled'>,
) {
  const isRunningRef = useRef(false);
  const mutation = useMutation({
    ...options,
    onSettled() {
      isRunningRef.current = false;
    },
  });

  function startMutation(variables: Variables): void {
    if (isRunningRef.current) return;
    isRunningRef.current = true;
    mutation.mutate(variables);
  }

  return { ...mutation, mutate: startMutation };
}
