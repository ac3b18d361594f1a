import { useIsFocused } from '@react-navigation/native';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import { getRanking, type Ranking, type RankingKind } from '@/api/rankings';
import { MINUTE_MS } from '@/utils/time';

/** Follows the server's refresh, once a minute, while the screen is focused. */
export function useRanking(kind: RankingKind): UseQueryResult<Ranking> {
  return useQuery({
    queryKey: ['rankings', kind],
    queryFn: () => getRanking(kind),
    refetchInterval: MINUTE_MS,
    subscribed: useIsFocused(),
  });
}
