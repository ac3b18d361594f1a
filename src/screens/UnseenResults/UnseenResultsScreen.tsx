import { usePreventRemove } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { TradeResult } from '@/components/result/TradeResult';
import { useOpenTab } from '@/hooks/app/useOpenTab';
import { useUnseenResults } from '@/hooks/trading/useUnseenResults';
import type { ScreenProps } from '@/navigation/routes';

/** Pages through the results that were waiting when it opened. */
export function UnseenResultsScreen({ navigation }: ScreenProps<'UnseenResults'>) {
  const { t } = useTranslation();
  const openTab = useOpenTab();
  const [results] = useState(useUnseenResults().results);
  const [index, setIndex] = useState(0);
  const hasNextResult = index < results.length - 1;
  const showNextResult = () => setIndex(index + 1);

  // Every result is shown, so the back button and swipe also go to the next one.
  usePreventRemove(hasNextResult, showNextResult);

  const prediction = results[index];
  if (!prediction) return null;
  const primaryAction = hasNextResult
    ? { label: t('result.next'), onPress: showNextResult }
    : {
        label: t('result.backToTrade'),
        onPress: () => openTab({ screen: 'Trade' }),
      };

  return (
    <TradeResult
      key={prediction.id}
      prediction={prediction}
      pageLabel={
        results.length > 1
          ? t('result.page', { page: index + 1, total: results.length })
          : undefined
      }
      primaryAction={primaryAction}
      onClose={hasNextResult ? undefined : () => navigation.goBack()}
    />
  );
}
