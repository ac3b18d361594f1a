import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';

import type { Prediction } from '@/api/predictions';
import { Button, IconButton, Row, Text } from '@/components/common';
import { Screen, ScrollContent, TabHeader } from '@/components/layout';
import { useMarkResultSeen } from '@/hooks/trading/useUnseenResults';
import { playSuccessHaptic } from '@/services/haptics';

import { ExperienceCard } from './ExperienceCard';
import { PricePathCard } from './PricePathCard';
import { ResultHeadline } from './ResultHeadline';
import { RewardsCard } from './RewardsCard';
import { isSettled } from './settledPrediction';

interface TradeResultProps {
  /** A settled or void prediction. Showing it marks it as seen. */
  prediction: Prediction;
  pageLabel?: string;
  primaryAction: { label: string; onPress: () => void };
  onClose?: () => void;
}

export function TradeResult({ prediction, pageLabel, primaryAction, onClose }: TradeResultProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const markResultSeen = useMarkResultSeen();
  const { id, pair_code, result_seen } = prediction;
  const isWin = (prediction.pnl_jpy ?? 0) > 0;

  useEffect(() => {
    if (result_seen) return;
    markResultSeen(id);
    if (isWin) playSuccessHaptic();
  }, [id, isWin, markResultSeen, result_seen]);

  const header = (
    <TabHeader
      title={
        pageLabel && (
          <Text weight="semibold" color="textSecondary">
            {pageLabel}
          </Text>
        )
      }
    >
      {onClose && <IconButton icon="close" label={t('common.close')} onPress={onClose} />}
    </TabHeader>
  );
  const footer = (
    <Row>
      {isSettled(prediction) && (
        <Button
          variant="secondary"
          icon="chatbubble-outline"
          label={t('result.share')}
          onPress={() => navigation.navigate('Compose', { predictionId: id, pairCode: pair_code })}
          grow
        />
      )}
      <Button {...primaryAction} grow />
    </Row>
  );

  return (
    <Screen glow={isWin} header={header} footer={footer}>
      <ScrollContent>
        <ResultHeadline prediction={prediction} />
        {isSettled(prediction) && <RewardsCard prediction={prediction} />}
        <PricePathCard prediction={prediction} />
        {isSettled(prediction) && <ExperienceCard prediction={prediction} />}
      </ScrollContent>
    </Screen>
  );
}
