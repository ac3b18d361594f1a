import { useMutation, useQuery } from '@tanstack/react-query';

import { listUnseenResults, markResultSeen, type Prediction } from '@/api/predictions';
import { addSeenResult, useSeenResultsStore } from '@/stores/seenResults';

export const UNSEEN_RESULTS_QUERY_KEY = ['unseenResults'];

interface UnseenResults {
  /** Oldest first. */
  results: Prediction[];
  /** False while `results` comes from the persisted cache. */
  isFetchedAfterMount: boolean;
}

/** A result leaves the list as soon as it is marked, whether or not the server has answered. */
export function useUnseenResults(): UnseenResults {
  const seenIds = useSeenResultsStore((state) => state.predictionIds);
  const query = useQuery({
    queryKey: UNSEEN_RESULTS_QUERY_KEY,
    queryFn: synchronizeUnseenResults,
    staleTime: 0,
  });
  return {
    results: query.data?.filter(({ id }) => !seenIds.includes(id)) ?? [],
    isFetchedAfterMount: query.isFetchedAfterMount && query.isSuccess,
  };
}

/** Lists the unseen results, and sends again each mark that did not reach the server. */
async function synchronizeUnseenResults(): Promise<Prediction[]> {
  const results = await listUnseenResults();
  const seenIds = useSeenResultsStore.getState().predictionIds;
  const unmarkedResults = results.filter(({ id }) => seenIds.includes(id));
  await Promise.allSettled(unmarkedResults.map(({ id }) => markResultSeen(id)));
  return results;
}

export function useMarkResultSeen(): (predictionId: string) => void {
  return useMutation({ mutationFn: markResultSeen, onMutate: addSeenResult }).mutate;
}
