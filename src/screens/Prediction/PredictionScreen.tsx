import { useTranslation } from 'react-i18next';

import { Skeleton } from '@/components/common';
import { QueryContent, Screen, ScrollContent, StackHeader } from '@/components/layout';
import { TradeResult } from '@/components/result/TradeResult';
import { useOpenTab } from '@/hooks/app/useOpenTab';
import { usePrediction } from '@/hooks/trading/usePrediction';
import type { ScreenProps } from '@/navigation/routes';

import { OpenPredictionView } from './OpenPredictionView';

/** One prediction: live while it is open, and its result from the moment that it ends. */
export function PredictionScreen({ route, navigation }: ScreenProps<'Prediction'>) {
  const { t } = useTranslation();
  const openTab = useOpenTab();
  const predictionQuery = usePrediction(route.params.predictionId);
  const prediction = predictionQuery.data;

  if (prediction?.status === 'open')
    return <OpenPredictionView key={prediction.id} prediction={prediction} />;
  if (prediction) {
    const goBack = () => navigation.goBack();
    const primaryAction = prediction.result_seen
      ? { label: t('common.done'), onPress: goBack }
      : {
          label: t('result.backToTrade'),
          onPress: () => openTab({ screen: 'Trade' }),
        };
    return (
      <TradeResult
        key={prediction.id}
        prediction={prediction}
        primaryAction={primaryAction}
        onClose={goBack}
      />
    );
  }

  const skeleton = (
    <>
      <Skeleton height={90} />
      <Skeleton height={240} />
      <Skeleton height={140} />
    </>
  );
  return (
    <Screen header={<StackHeader />} offlineMessage={null}>
      <ScrollContent>
        <QueryContent query={predictionQuery} skeleton={skeleton}>
          {() => null}
        </QueryContent>
      </ScrollContent>
    </Screen>
  );
}
