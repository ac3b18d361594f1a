import { useMutation, type UseMutationResult } from '@tanstack/react-query';

import { deleteAccount, type DeletionOptions } from '@/api/accountDeletion';
import { endSession } from '@/stores/session';

export function useDeleteAccount(): UseMutationResult<void, Error, DeletionOptions> {
  return useMutation({ mutationFn: deleteAccount, onSuccess: () => endSession('deleted') });
}
