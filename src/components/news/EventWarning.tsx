import { useTranslation } from 'react-i18next';

import { Notice } from '@/components/common';
import { useConfig } from '@/hooks/app/useConfig';
import { useCurrentMinute } from '@/hooks/app/useServerTime';
import { useEconomicEvents } from '@/hooks/news/useEconomicEvents';
import { splitPairCode } from '@/utils/pairs';
import { SECOND_MS } from '@/utils/time';
import { formatTime } from '@/utils/timeFormat';

/** Names the most important event that would affect a prediction opened now on `pairCode`. */
export function EventWarning({ pairCode }: { pairCode: string }) {
  const { t } = useTranslation();
  const { rules } = useConfig();
  const events = useEconomicEvents().data ?? [];
  const now = useCurrentMinute();
  const { base, quote } = splitPairCode(pairCode);
  const rangeStart = now - rules.event_effect_seconds * SECOND_MS;
  const rangeEnd = now + rules.prediction_duration_seconds * SECOND_MS;

  const [event] = events
    .filter(({ currency }) => currency === base || currency === quote)
    .filter(({ at }) => rangeStart < Date.parse(at) && Date.parse(at) <= rangeEnd)
    .sort((first, second) => second.importance - first.importance);

  if (!event) return null;
  return (
    <Notice
      icon="calendar"
      message={t('news.eventWarning', { name: event.name, time: formatTime(event.at) })}
    />
  );
}
