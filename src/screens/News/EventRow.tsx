import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import type { EconomicEvent } from '@/api/news';
import { Column, CurrencyFlag, Row, Text } from '@/components/common';
import { spacing } from '@/theme';
import type { Currency } from '@/utils/pairs';
import { formatTime } from '@/utils/timeFormat';

import { ImportanceDots } from './ImportanceDots';

const VALUE_FIELDS = ['forecast', 'previous', 'actual'] as const;

export function EventRow({ event }: { event: EconomicEvent }) {
  const { t } = useTranslation();
  const hasValues = VALUE_FIELDS.some((field) => event[field]);

  return (
    <Row accessible align="flex-start" style={styles.row}>
      <Column gap="sm" style={styles.time}>
        <Text variant="caption" weight="semibold" tabular>
          {formatTime(event.at)}
        </Text>
        <ImportanceDots importance={event.importance} />
      </Column>
      <Column gap="xs" grow>
        <Row>
          <CurrencyFlag currency={event.currency as Currency} size={18} />
          <Text variant="footnote" color="textSecondary" shrink>
            {t(`news.countries.${event.country}`)}
          </Text>
        </Row>
        <Text weight="semibold">{event.name}</Text>
        {hasValues && (
          <Row align="flex-start">
            {VALUE_FIELDS.map((field) => (
              <Column key={field} grow>
                <Text variant="footnote" color="textSecondary">
                  {t(`news.calendar.${field}`)}
                </Text>
                <Text
                  variant="caption"
                  weight="semibold"
                  color={field === 'actual' && event.actual ? 'primary' : 'textPrimary'}
                  tabular
                >
                  {event[field] || '–'}
                </Text>
              </Column>
            ))}
          </Row>
        )}
      </Column>
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { paddingVertical: spacing.md },
  time: { minWidth: 46 },
});
