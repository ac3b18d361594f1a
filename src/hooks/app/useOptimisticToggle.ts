import { useMutation, useQueryClient } from '@tanstack/react-query';

import { useCurrentUserId } from '@/hooks/account/useAccount';
import { getSession } from '@/stores/session';

interface ToggleOptions {
  /** Identifies the value, whichever screen changes it. */
  id: string;
  saveValue: (value: boolean) => Promise<unknown>;
  /** Called for each change and for a rollback, always with the opposite of the previous value. */
  writeCache: (value: boolean) => void;
  onRollback: (error: Error) => void;
  /** Called after the last queued request, with the value that the server holds. */
  onSettled: (savedValue: boolean) => void;
}

/** Shared by the requests that are queued together. */
interface QueueContext {
  savedValue: boolean;
}

/**
 * Returns a setter for a boolean that the server stores. The cache changes at once, requests are
 * sent one at a time so that the last change wins, and a failure restores the last saved value.
 */
export function useOptimisticToggle(options: ToggleOptions): (value: boolean) => void {
  const queryClient = useQueryClient();
  const userId = useCurrentUserId();
  // A queued request or its failure must not reach the next account.
  const isSignedIn = () => getSession()?.userId === userId;
  const mutationKey = ['toggle', options.id];

  const { mutate } = useMutation<unknown, Error, boolean, QueueContext>({
    mutationKey,
    scope: { id: options.id },
    mutationFn: async (value) => isSignedIn() && options.saveValue(value),
    onMutate: (value) => {
      options.writeCache(value);
      const firstQueuedMutation = queryClient
        .getMutationCache()
        .find<unknown, Error, boolean, QueueContext>({ mutationKey, status: 'pending' });
      return firstQueuedMutation?.state.context ?? { savedValue: !value };
    },
    onSettled: (_response, error, value, context) => {
      if (!context || !isSignedIn()) return;
      if (!error) context.savedValue = value;
      if (queryClient.isMutating({ mutationKey }) > 1) return;
      if (error && context.savedValue !== value) {
        options.writeCache(context.savedValue);
        options.onRollback(error);
      }
      options.onSettled(context.savedValue);
    },
  });

  return mutate;
}
