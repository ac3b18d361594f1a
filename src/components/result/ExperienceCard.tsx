import { useTranslation } from 'react-i18next';

import { Card, ProgressBar, Row, Text } from '@/components/common';
import { useConfig } from '@/hooks/app/useConfig';
import { getNextLevelXp } from '@/utils/progression';

import type { SettledPrediction } from './settledPrediction';

export function ExperienceCard({ prediction }: { prediction: SettledPrediction }) {
  const { t } = useTranslation();
  const { level_after, xp_after, xp_gained } = prediction;
  const nextLevelXp = getNextLevelXp(level_after, useConfig().rules);
  const levelName = t('result.level', { level: level_after });

  return (
    <Card gap="sm">
      <Row>
        <Text weight="semibold">{levelName}</Text>
        <Text variant="footnote" color="textSecondary" grow>
          {t('result.xpProgress', { xp: xp_after, total: nextLevelXp })}
        </Text>
        <Text weight="semibold" color="primary">
          {t('result.xpGained', { xp: xp_gained })}
        </Text>
      </Row>
      <ProgressBar
        initialProgress={(xp_after - xp_gained) / nextLevelXp}
        progress={xp_after / nextLevelXp}
        label={levelName}
      />
    </Card>
  );
}
