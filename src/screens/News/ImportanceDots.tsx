import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { Importance } from '@/api/news';
import { Row } from '@/components/common';
import { colors, getTint, radii } from '@/theme';

export const IMPORTANCE_LEVELS: Importance[] = [1, 2, 3];

export function ImportanceDots({ importance }: { importance: Importance }) {
  const { t } = useTranslation();
  const backgroundColor = importance === 3 ? colors.negative : colors.reward;

  return (
    <Row gap="xs" role="img" aria-label={t('news.calendar.importance', { importance })}>
      {IMPORTANCE_LEVELS.map((level) => (
        <View key={level} style={[styles.dot, level <= importance && { backgroundColor }]} />
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  dot: {
    width: 8,
    height: 8,
    borderRadius: radii.round,
    backgroundColor: getTint('textSecondary', 0.2),
  },
});
