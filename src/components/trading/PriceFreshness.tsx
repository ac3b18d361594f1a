import { useTranslation } from 'react-i18next';

import { useServerTime } from '@/hooks/app/useServerTime';
import { useLatestTickTime, useMarketStatus } from '@/hooks/market/useMarketStatus';
import { getSecondsUntil, MINUTE_MS } from '@/utils/time';
import { formatCountdown, formatTime } from '@/utils/timeFormat';

/** The countdown to the next price, or the time of the last one. It belongs inside a `Text`. */
export function PriceFreshness() {
  const { t } = useTranslation();
  const isLive = useMarketStatus() === 'live';
  const tickTime = useLatestTickTime();
  const secondsLeft = useServerTime((now) => getSecondsUntil(MINUTE_MS, now % MINUTE_MS));

  if (!tickTime) return null;
  return isLive
    ? t('trading.nextPrice', { countdown: formatCountdown(secondsLeft) })
    : t('trading.lastPrice', { time: formatTime(tickTime) });
}
