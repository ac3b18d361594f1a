import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { TradeResult } from '@/components/result/TradeResult';
import { useOpenTab } from '@/hooks/app/useOpenTab';
import { useMarkResultSeen, useUnseenResults } from '@/hooks/trading/useUnseenResults';
import type { ScreenProps } from '@/navigation/routes';

/** Pages through the results that were waiting when it opened. */
export function UnseenResultsScreen({ navigation }: ScreenProps<'UnseenResults'>) {
  const { t } = useTranslation();
  const openTab = useOpenTab();
  const [results] = useState(useUnseenResults().results);
  const [index, setIndex] = useState(0);
  const markResultSeen = useMarkResultSeen();

  // Closing skips the remaining results, which stay in the trade list.
  useEffect(
    () =>
      navigation.addListener('beforeRemove', () =>
        results.slice(index + 1).forEach(({ id }) => markResultSeen(id)),
      ),
    [index, markResultSeen, navigation, results],
  );

  const prediction = results[index];
  if (!prediction) return null;
  const primaryAction =
    index < results.length - 1
      ? { label: t('result.next'), onPress: () => setIndex(index + 1) }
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
      onClose={() => navigation.goBack()}
    />
  );
}
