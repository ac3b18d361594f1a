import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import { type Account, getAccount } from '@/api/account';
import { useSessionStore } from '@/stores/session';

export const ACCOUNT_QUERY_KEY = ['account'];

/** The prefix of the keys of every query about one user's profile, record, titles or analysis. */
export function getProfileQueryKey(userId: string): string[] {
  return ['profile', userId];
}

export function useAccount(): UseQueryResult<Account> {
  return useQuery({
    queryKey: ACCOUNT_QUERY_KEY,
    queryFn: getAccount,
    meta: { isEssential: true },
  });
}

export function useCurrentUserId(): string {
  return useSessionStore((state) => state.session?.userId ?? '');
}
