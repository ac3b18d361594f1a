import { useQueryClient } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import type { Account } from '@/api/account';
import { CardList, IconButton, SectionHeader, Skeleton, Wordmark } from '@/components/common';
import { InboxButton } from '@/components/inbox/InboxButton';
import { QueryContent, Screen, ScrollContent, TabHeader } from '@/components/layout';
import { MarketNotice } from '@/components/trading/MarketNotice';
import { PriceFreshness } from '@/components/trading/PriceFreshness';
import { useAccount } from '@/hooks/account/useAccount';
import { PAIRS_QUERY } from '@/hooks/market/usePairs';
import type { TabScreenProps } from '@/navigation/routes';

import { AssetsCard } from './AssetsCard';
import { FirstTradeCard } from './FirstTradeCard';
import { NotificationPrompt } from './NotificationPrompt';
import { OpenPredictionRow } from './OpenPredictionRow';
import { PairList, PairListSkeleton } from './PairList';
import { ResetCard } from './ResetCard';

export function TradeScreen({ navigation }: TabScreenProps<'Trade'>) {
  const { t } = useTranslation();
  const queryClient = useQueryClient();
  const accountQuery = useAccount();

  function refetchAll(): Promise<unknown> {
    return Promise.all([
      accountQuery.refetch(),
      queryClient.refetchQueries({ queryKey: PAIRS_QUERY.queryKey }),
    ]);
  }

  const header = (
    <TabHeader title={<Wordmark />}>
      <IconButton
        icon="trophy"
        color="reward"
        label={t('trading.rankings')}
        onPress={() => navigation.navigate('Rankings')}
      />
      <InboxButton />
    </TabHeader>
  );
  const skeleton = (
    <>
      <Skeleton height={152} />
      <Skeleton height={24} width={80} />
      <PairListSkeleton />
    </>
  );

  return (
    <Screen header={header} offlineMessage={t('trading.offline')}>
      <ScrollContent onRefresh={refetchAll}>
        <QueryContent query={accountQuery} skeleton={skeleton}>
          {(account) => (
            <>
              <MarketNotice />
              <AssetsCard account={account} />
              <ResetCard account={account} />
              {hasNeverTraded(account) && <FirstTradeCard />}
              {account.open_predictions.length > 0 && (
                <>
                  <SectionHeader
                    title={t('trading.openPredictions')}
                    detail={t('trading.openCount', { total: account.open_predictions.length })}
                  />
                  <CardList>
                    {account.open_predictions.map((prediction) => (
                      <OpenPredictionRow key={prediction.id} prediction={prediction} />
                    ))}
                  </CardList>
                  <NotificationPrompt />
                </>
              )}
              <SectionHeader title={t('trading.pairs')} detail={<PriceFreshness />} />
              <PairList level={account.level} />
            </>
          )}
        </QueryContent>
      </ScrollContent>
    </Screen>
  );
}

function hasNeverTraded({ level, xp, open_predictions }: Account): boolean {
  return level === 1 && xp === 0 && open_predictions.length === 0;
}
