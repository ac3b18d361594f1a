import { Skeleton } from '@/components/common';
import { VerifiedResultCard } from '@/components/community/VerifiedResultCard';
import { QueryContent } from '@/components/layout';
import { isSettled } from '@/components/result/settledPrediction';
import { usePrediction } from '@/hooks/trading/usePrediction';

/** A preview only: the request holds `predictionId`, and the server supplies the figures. */
export function AttachedResult({ predictionId }: { predictionId: string }) {
  return (
    <QueryContent query={usePrediction(predictionId)} skeleton={<Skeleton height={64} />}>
      {(prediction) => isSettled(prediction) && <VerifiedResultCard result={prediction} />}
    </QueryContent>
  );
}
