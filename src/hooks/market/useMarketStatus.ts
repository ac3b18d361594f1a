import { useQuery } from '@tanstack/react-query';

import type { Pair } from '@/api/pairs';
import { useConfig } from '@/hooks/app/useConfig';
import { useIsOnline } from '@/hooks/app/useDeviceState';
import { useServerTime } from '@/hooks/app/useServerTime';
import { useConnectionStore } from '@/stores/connection';
import { SECOND_MS } from '@/utils/time';

import { PAIRS_QUERY } from './usePairs';

/** Trading is possible only while the status is `live`. */
type MarketStatus = 'live' | 'connecting' | 'offline' | 'disconnected' | 'closed';

function getLatestTickTime(pairs: Pair[]): number {
  return Math.max(0, ...pairs.map((pair) => Date.parse(pair.price_updated_at)));
}

export function useLatestTickTime(): number | undefined {
  return useQuery({ ...PAIRS_QUERY, select: getLatestTickTime }).data;
}

export function useMarketStatus(): MarketStatus {
  const maxAgeMs = useConfig().rules.max_price_age_seconds * SECOND_MS;
  const isOnline = useIsOnline();
  const socketStatus = useConnectionStore((state) => state.socketStatus);
  const { isFetching } = useQuery(PAIRS_QUERY);
  const tickTime = useLatestTickTime();
  const isStale = useServerTime((now) => tickTime !== undefined && now - tickTime > maxAgeMs);

  if (!isOnline) return 'offline';
  if (socketStatus === 'disconnected') return 'disconnected';
  // Old prices in the cache do not mean that the market is closed.
  if (socketStatus !== 'connected' || (isStale && isFetching)) return 'connecting';
  return isStale ? 'closed' : 'live';
}
