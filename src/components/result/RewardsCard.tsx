import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import Animated, { ZoomIn } from 'react-native-reanimated';

import { Card, Column, Medal, PairFlags, Row, Text } from '@/components/common';
import { useConfig } from '@/hooks/app/useConfig';
import { useLanguage } from '@/hooks/app/useLanguage';
import { usePairs } from '@/hooks/market/usePairs';
import { spacing } from '@/theme';

import { LevelUpBanner } from './LevelUpBanner';
import type { SettledPrediction } from './settledPrediction';

interface Reward {
  picture: ReactNode;
  caption: string;
  name: string;
}

/** The level-up, unlocked pairs and titles that a prediction earned, if any. */
export function RewardsCard({ prediction }: { prediction: SettledPrediction }) {
  const { t } = useTranslation();
  const language = useLanguage();
  const { titles } = useConfig();
  const pairs = usePairs().data ?? [];
  const { level_before, level_after, title_codes } = prediction;
  const hasLeveledUp = level_after > level_before;

  const pairRewards = pairs
    .filter(({ unlock_level }) => level_before < unlock_level && unlock_level <= level_after)
    .map(({ code }) => ({
      picture: <PairFlags pairCode={code} size={23} />,
      caption: t('result.pairUnlocked'),
      name: code,
    }));
  const titleRewards = titles
    .filter(({ code }) => title_codes.includes(code))
    .map(({ icon, name }) => ({
      picture: <Medal icon={icon} size={40} />,
      caption: t('result.newTitle'),
      name: name[language],
    }));
  const rewards: Reward[] = [...pairRewards, ...titleRewards];

  if (!hasLeveledUp && rewards.length === 0) return null;
  return (
    <Card variant="reward" gap="md" style={styles.card}>
      {hasLeveledUp && <LevelUpBanner level={level_after} />}
      {rewards.map(({ picture, caption, name }, index) => (
        <Animated.View
          key={name}
          entering={ZoomIn.springify().delay(500 + 150 * index)}
          style={styles.reward}
        >
          <Row accessible>
            {picture}
            <Column grow>
              <Text variant="footnote" weight="semibold" color="reward">
                {caption}
              </Text>
              <Text weight="semibold">{name}</Text>
            </Column>
          </Row>
        </Animated.View>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', flexWrap: 'wrap', padding: spacing.md },
  reward: { flexGrow: 1, flexBasis: 155 },
});
