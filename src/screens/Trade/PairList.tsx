import { CardList, SkeletonRows } from '@/components/common';
import { QueryContent } from '@/components/layout';
import { useMarketStatus } from '@/hooks/market/useMarketStatus';
import { usePairs } from '@/hooks/market/usePairs';

import { PairRow } from './PairRow';

export function PairList({ level }: { level: number }) {
  const pairsQuery = usePairs();
  const isLive = useMarketStatus() === 'live';

  return (
    <QueryContent query={pairsQuery} skeleton={<PairListSkeleton />}>
      {(pairs) => (
        <CardList>
          {pairs.map((pair) => (
            <PairRow
              key={pair.code}
              pair={pair}
              isLocked={level < pair.unlock_level}
              isLive={isLive}
            />
          ))}
        </CardList>
      )}
    </QueryContent>
  );
}

export function PairListSkeleton() {
  return <SkeletonRows rowCount={6} />;
}
