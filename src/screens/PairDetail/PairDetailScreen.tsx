import { useTranslation } from 'react-i18next';

import { Button, IconButton, PairFlags, Skeleton, StateMessage } from '@/components/common';
import { QueryContent, Screen, ScrollContent, StackHeader } from '@/components/layout';
import { MarketNotice } from '@/components/trading/MarketNotice';
import { StaminaChip } from '@/components/trading/StaminaChip';
import { useAccount } from '@/hooks/account/useAccount';
import { useOpenTab } from '@/hooks/app/useOpenTab';
import { usePair } from '@/hooks/market/usePairs';
import type { ScreenProps } from '@/navigation/routes';

import { LockedPairCard } from './LockedPairCard';
import { OrderForm } from './OrderForm';
import { PairOverview } from './PairOverview';
import { ReviewButton } from './ReviewButton';
import { SentimentCard } from './SentimentCard';
import { useOrderDraft } from './useOrderDraft';

const SKELETON = (
  <>
    <Skeleton height={52} width={170} />
    <Skeleton height={280} />
    <Skeleton height={60} />
    <Skeleton height={46} />
  </>
);

export function PairDetailScreen({ route, navigation }: ScreenProps<'PairDetail'>) {
  const { pairCode } = route.params;
  const { t } = useTranslation();
  const openTab = useOpenTab();
  const pairQuery = usePair(pairCode);
  const accountQuery = useAccount();
  const [draft, updateDraft] = useOrderDraft();
  const pair = pairQuery.data;
  const account = accountQuery.data;

  const header = (
    <StackHeader title={pairCode} leading={pair && <PairFlags pairCode={pairCode} />}>
      {account && <StaminaChip account={account} />}
      {pair && (
        <IconButton
          icon="chatbubbles-outline"
          label={t('trading.pairPosts', { pair: pairCode })}
          onPress={() => navigation.navigate('PairPosts', { pairCode })}
        />
      )}
    </StackHeader>
  );

  if (!pair || !account) {
    return (
      <Screen header={header} offlineMessage={null}>
        <ScrollContent>
          <QueryContent<unknown> query={account ? pairQuery : accountQuery} skeleton={SKELETON}>
            {() => (
              <StateMessage
                icon="pause-circle"
                title={pairCode}
                message={t('errors.pair_not_found')}
                action={{ label: t('common.back'), onPress: () => navigation.goBack() }}
              />
            )}
          </QueryContent>
        </ScrollContent>
      </Screen>
    );
  }

  const isLocked = account.level < pair.unlock_level;
  const footer = isLocked ? (
    <Button
      variant="secondary"
      label={t('trading.locked.action')}
      onPress={() => openTab({ screen: 'Trade' })}
    />
  ) : (
    <ReviewButton pair={pair} account={account} draft={draft} />
  );

  return (
    <Screen header={header} footer={footer} offlineMessage={t('trading.offline')}>
      <ScrollContent>
        <MarketNotice />
        <PairOverview pair={pair} openPredictions={account.open_predictions} />
        <SentimentCard pairCode={pairCode} />
        {isLocked ? (
          <LockedPairCard pair={pair} account={account} />
        ) : (
          <OrderForm pair={pair} account={account} draft={draft} onChange={updateDraft} />
        )}
      </ScrollContent>
    </Screen>
  );
}
