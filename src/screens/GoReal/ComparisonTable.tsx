import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { CardList, Row, Text } from '@/components/common';
import { spacing } from '@/theme';

const TOPICS = ['money', 'prices', 'costs', 'losses'] as const;

export function ComparisonTable() {
  const { t } = useTranslation();

  return (
    <CardList>
      <Row aria-hidden style={styles.row}>
        <Text style={styles.topic} />
        <Text variant="caption" weight="semibold" color="primary" style={styles.virtual}>
          {t('common.appName')}
        </Text>
        <Text variant="caption" weight="semibold" color="reward" style={styles.real}>
          {t('goReal.comparison.realAccount')}
        </Text>
      </Row>
      {TOPICS.map((topic) => {
        const cells = t(`goReal.comparison.${topic}`, { returnObjects: true });
        return (
          <Row
            key={topic}
            accessible
            aria-label={t('goReal.comparison.rowLabel', cells)}
            style={styles.row}
          >
            <Text variant="caption" color="textSecondary" style={styles.topic}>
              {cells.topic}
            </Text>
            <Text variant="caption" style={styles.virtual}>
              {cells.virtual}
            </Text>
            <Text variant="caption" style={styles.real}>
              {cells.real}
            </Text>
          </Row>
        );
      })}
    </CardList>
  );
}

const styles = StyleSheet.create({
  row: { paddingVertical: spacing.sm },
  topic: { flex: 2 },
  virtual: { flex: 3.2 },
  real: { flex: 4.8 },
});
