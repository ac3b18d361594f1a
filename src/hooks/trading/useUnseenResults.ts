import { useMutation, useMutationState, useQuery } from '@tanstack/react-query';

import { isTransientError } from '@/api/ApiError';
import { listUnseenResults, markResultSeen, type Prediction } from '@/api/predictions';

export const UNSEEN_RESULTS_QUERY_KEY = ['unseenResults'];
const MARK_SEEN_MUTATION_KEY = ['markResultSeen'];
const MAX_RETRY_COUNT = 5;

interface UnseenResults {
  /** Oldest first. */
  results: Prediction[];
  /** False while `results` comes from the persisted cache. */
  isFetchedAfterMount: boolean;
}

/** A result leaves the list as soon as it is marked, whether or not the server has answered. */
export function useUnseenResults(): UnseenResults {
  const query = useQuery({
    queryKey: UNSEEN_RESULTS_QUERY_KEY,
    queryFn: listUnseenResults,
    staleTime: 0,
  });
  const markedIds = useMutationState({
    filters: { mutationKey: MARK_SEEN_MUTATION_KEY },
    select: (mutation) => mutation.state.variables,
  });
  return {
    results: query.data?.filter(({ id }) => !markedIds.includes(id)) ?? [],
    isFetchedAfterMount: query.isFetchedAfterMount && query.isSuccess,
  };
}

export function useMarkResultSeen(): (predictionId: string) => void {
  const { mutate } = useMutation({
    mutationKey: MARK_SEEN_MUTATION_KEY,
    mutationFn: markResultSeen,
    networkMode: 'online',
    retry: (failureCount, error) => failureCount < MAX_RETRY_COUNT && isTransientError(error),
    gcTime: Infinity,
  });
  return mutate;
}
