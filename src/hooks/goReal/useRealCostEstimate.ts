import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import { getRealCostEstimate, type RealCostEstimate } from '@/api/realCosts';
import { getProfileQueryKey, useCurrentUserId } from '@/hooks/account/useAccount';

export function useRealCostEstimate(): UseQueryResult<RealCostEstimate> {
  const userId = useCurrentUserId();
  return useQuery({
    queryKey: [...getProfileQueryKey(userId), 'realCostEstimate'],
    queryFn: getRealCostEstimate,
  });
}
