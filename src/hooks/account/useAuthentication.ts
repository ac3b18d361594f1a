import { useMutation, type UseMutationResult, useQueryClient } from '@tanstack/react-query';

import { type Account, createAccount, getAccount } from '@/api/account';
import { hasErrorCode } from '@/api/ApiError';
import { requestLoginCode, revokeSession, verifyLoginCode } from '@/api/auth';
import type { Schemas } from '@/api/types';
import { getServerTime } from '@/stores/clock';
import { endSession, startSession } from '@/stores/session';
import { SECOND_MS } from '@/utils/time';

import { ACCOUNT_QUERY_KEY } from './useAccount';

/** Takes an e-mail address, and resolves to the server time from which it may be sent again. */
export function useRequestLoginCode(): UseMutationResult<number, Error, string> {
  return useMutation({
    mutationFn: async (email) => {
      const response = await requestLoginCode(email);
      return getServerTime() + response.resend_after_seconds * SECOND_MS;
    },
  });
}

export function useVerifyLoginCode(
  email: string,
): UseMutationResult<Schemas['SessionResponse'], Error, string> {
  return useMutation({
    mutationFn: (code) => verifyLoginCode({ email, code }),
    onSuccess: ({ token, user_id, has_profile }) =>
      startSession({ token, userId: user_id, hasProfile: has_profile }),
  });
}

export function useCreateAccount(): UseMutationResult<Account, Error, string> {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: async (nickname) => {
      try {
        return await createAccount(nickname);
      } catch (error) {
        // The user chose a nickname on another phone, or in a request whose response was lost.
        if (hasErrorCode(error, 'profile_exists')) return getAccount();
        throw error;
      }
    },
    onSuccess: (account) => queryClient.setQueryData(ACCOUNT_QUERY_KEY, account),
  });
}

/** The phone forgets the session even if the server cannot be reached. */
export function useSignOut(): UseMutationResult<void, Error, void> {
  return useMutation({ mutationFn: revokeSession, onSettled: () => endSession('signedOut') });
}
