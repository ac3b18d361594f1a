import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import { type EconomicEvent, listEconomicEvents } from '@/api/news';
import { useLanguage } from '@/hooks/app/useLanguage';
import { MINUTE_MS } from '@/utils/time';

/** Loads the calendar, oldest first. No server event reports a change, hence `shouldPoll`. */
export function useEconomicEvents({ shouldPoll = false } = {}): UseQueryResult<EconomicEvent[]> {
  return useQuery({
    queryKey: ['economicEvents', useLanguage()],
    queryFn: listEconomicEvents,
    refetchInterval: shouldPoll && MINUTE_MS,
    meta: { isEssential: true },
  });
}
