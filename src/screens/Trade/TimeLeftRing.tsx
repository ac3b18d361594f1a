import { useTranslation } from 'react-i18next';

import type { Prediction } from '@/api/predictions';
import { ProgressRing } from '@/components/common';
import { useConfig } from '@/hooks/app/useConfig';
import { useServerTime } from '@/hooks/app/useServerTime';
import { getSecondsUntil } from '@/utils/time';

export function TimeLeftRing({ prediction }: { prediction: Prediction }) {
  const { t } = useTranslation();
  const totalMinutes = useConfig().rules.prediction_duration_seconds / 60;
  const minutes = useServerTime((now) =>
    Math.min(totalMinutes, Math.ceil(getSecondsUntil(Date.parse(prediction.settles_at), now) / 60)),
  );

  return (
    <ProgressRing
      size={44}
      progress={minutes / totalMinutes}
      label={t('trading.minutesLeft', { minutes })}
    />
  );
}
