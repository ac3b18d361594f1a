import type { Prediction } from '@/api/predictions';
import { TickChart } from '@/components/charts/TickChart';
import { Skeleton } from '@/components/common';
import { QueryContent } from '@/components/layout';
import { usePricePath } from '@/hooks/trading/usePrediction';
import type { ColorName } from '@/theme';

interface PricePathChartProps {
  prediction: Prediction;
  color: ColorName;
  minHeight: number;
}

/** A prediction's prices from its entry to its exit, or across the hour that it has to run. */
export function PricePathChart({ prediction, color, minHeight }: PricePathChartProps) {
  const { entry_price, entry_at, exit_price, exit_at, settles_at } = prediction;
  const pathQuery = usePricePath(prediction);
  const exit = exit_price && exit_at ? { price: exit_price, at: exit_at } : null;

  return (
    <QueryContent query={pathQuery} skeleton={<Skeleton height={minHeight} />}>
      {(path) => (
        <TickChart
          points={exit ? [...path, exit] : path}
          entries={[{ price: entry_price, at: entry_at }]}
          timeWindow={[Date.parse(entry_at), Date.parse(exit?.at ?? settles_at)]}
          hasAxes={prediction.status === 'open'}
          color={color}
          minHeight={minHeight}
        />
      )}
    </QueryContent>
  );
}
