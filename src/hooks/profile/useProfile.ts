import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import {
  type Analysis,
  type AssetPoint,
  getAnalysis,
  getProfile,
  listAssetPoints,
  listRecordEntries,
  listTitleProgress,
  type Profile,
  type RecordEntry,
  type TitleProgress,
} from '@/api/profiles';
import { getProfileQueryKey, useCurrentUserId } from '@/hooks/account/useAccount';
import { type PagedQuery, usePagedQuery } from '@/hooks/app/usePagedQuery';

export function useProfile(userId: string): UseQueryResult<Profile> {
  return useQuery({
    queryKey: getProfileQueryKey(userId),
    queryFn: () => getProfile(userId),
    meta: { isEssential: userId === useCurrentUserId() },
  });
}

export function useRecordEntries(userId: string): PagedQuery<RecordEntry> {
  return usePagedQuery({
    queryKey: [...getProfileQueryKey(userId), 'trades'],
    getPage: (cursor) => listRecordEntries(userId, cursor),
  });
}

export function useAssetHistory(userId: string): UseQueryResult<AssetPoint[]> {
  return useQuery({
    queryKey: [...getProfileQueryKey(userId), 'assetHistory'],
    queryFn: () => listAssetPoints(userId),
  });
}

export function useTitleProgress(userId: string): UseQueryResult<TitleProgress[]> {
  return useQuery({
    queryKey: [...getProfileQueryKey(userId), 'titles'],
    queryFn: () => listTitleProgress(userId),
  });
}

export function useAnalysis(userId: string): UseQueryResult<Analysis> {
  return useQuery({
    queryKey: [...getProfileQueryKey(userId), 'analysis'],
    queryFn: () => getAnalysis(userId),
  });
}
