import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import type { Ranking } from '@/api/rankings';
import { Row, Text } from '@/components/common';
import { useServerTime } from '@/hooks/app/useServerTime';
import { spacing } from '@/theme';
import { formatNumber } from '@/utils/numberFormat';
import { MINUTE_MS } from '@/utils/time';
import { formatDayAndTime } from '@/utils/timeFormat';

export function WeekCountdown({ endsAt }: { endsAt: string }) {
  const { t } = useTranslation();
  const label = useServerTime((now) => {
    const minutes = Math.ceil((Date.parse(endsAt) - now) / MINUTE_MS);
    const hours = Math.floor(minutes / 60);
    const days = Math.floor(hours / 24);
    if (days > 0) return t('rankings.timeLeft.days', { days, hours: hours % 24 });
    if (hours > 0) return t('rankings.timeLeft.hours', { hours, minutes: minutes % 60 });
    return minutes > 0 ? t('rankings.timeLeft.minutes', { minutes }) : t('rankings.timeLeft.ended');
  });

  return (
    <Text variant="footnote" color="textSecondary" tabular>
      {label}
    </Text>
  );
}

export function RankingSummary({ ranking }: { ranking: Ranking }) {
  const { t } = useTranslation();
  const { ranked_user_count: count, refreshed_at: refreshedAt } = ranking;
  const refreshTime = useServerTime((now) => refreshedAt && formatDayAndTime(refreshedAt, now));

  return (
    <Row justify="space-between" wrap style={styles.summary}>
      <Text variant="footnote" color="textSecondary" tabular>
        {t('rankings.userCount', { count, formattedCount: formatNumber(count) })}
      </Text>
      {refreshTime && (
        <Text variant="footnote" color="textSecondary" tabular>
          {t('rankings.refreshedAt', { time: refreshTime })}
        </Text>
      )}
    </Row>
  );
}

const styles = StyleSheet.create({ summary: { paddingVertical: spacing.sm } });
