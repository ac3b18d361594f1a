import { FlashList } from '@shopify/flash-list';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { RankingKind } from '@/api/rankings';
import {
  CardListItem,
  SegmentedControl,
  SkeletonRows,
  StateMessage,
  Text,
} from '@/components/common';
import { QueryContent, Screen, StackHeader, useRefreshControl } from '@/components/layout';
import { useOpenTab } from '@/hooks/app/useOpenTab';
import { useRanking } from '@/hooks/rankings/useRanking';
import type { ScreenProps } from '@/navigation/routes';
import { spacing } from '@/theme';

import { OwnRankCard } from './OwnRankCard';
import { Podium, PODIUM_SIZE, PodiumSkeleton } from './Podium';
import { RankingRow } from './RankingRow';
import { RankingSummary, WeekCountdown } from './RankingStatus';

const RANKING_KINDS = ['weekly', 'assets'] as const;

export function RankingsScreen({ navigation }: ScreenProps<'Rankings'>) {
  const { t } = useTranslation();
  const openTab = useOpenTab();
  const [kind, setKind] = useState<RankingKind>('weekly');
  const query = useRanking(kind);
  const refreshControl = useRefreshControl(query.refetch);
  const ranking = query.data;
  const hasEntries = ranking !== undefined && ranking.items.length > 0;
  const rowEntries = ranking?.items.slice(PODIUM_SIZE) ?? [];
  const openTradeTab = () => openTab({ screen: 'Trade' });

  return (
    <Screen
      glow
      header={
        <StackHeader title={t('rankings.title')}>
          {kind === 'weekly' && ranking && <WeekCountdown endsAt={ranking.week_ends_at} />}
        </StackHeader>
      }
      footer={
        hasEntries && (
          <OwnRankCard kind={kind} entry={ranking.current_user_entry} onTrade={openTradeTab} />
        )
      }
    >
      <View style={styles.padded}>
        <SegmentedControl
          options={RANKING_KINDS.map((value) => ({ value, label: t(`rankings.${value}.tab`) }))}
          value={kind}
          onChange={setKind}
        />
      </View>
      <FlashList
        key={kind}
        data={rowEntries}
        keyExtractor={(entry) => entry.user_id}
        renderItem={({ item, index }) => (
          <CardListItem isFirst={index === 0} isLast={index === rowEntries.length - 1}>
            <RankingRow kind={kind} entry={item} />
          </CardListItem>
        )}
        ListHeaderComponent={
          <QueryContent
            query={query}
            skeleton={
              <>
                <PodiumSkeleton />
                <SkeletonRows rowCount={6} />
              </>
            }
          >
            {(loadedRanking) =>
              hasEntries ? (
                <>
                  <Podium kind={kind} entries={loadedRanking.items} />
                  <RankingSummary ranking={loadedRanking} />
                </>
              ) : (
                <StateMessage
                  icon="trophy"
                  color="reward"
                  title={t(`rankings.${kind}.emptyTitle`)}
                  message={t(`rankings.${kind}.emptyMessage`)}
                  action={{ label: t('rankings.makePrediction'), onPress: openTradeTab }}
                />
              )
            }
          </QueryContent>
        }
        ListFooterComponent={
          hasEntries ? (
            <Text variant="footnote" color="textTertiary" align="center" style={styles.rule}>
              {t(`rankings.${kind}.rule`)}
            </Text>
          ) : null
        }
        // Otherwise a refresh scrolls the list to follow a user whose rank changed.
        maintainVisibleContentPosition={{ disabled: true }}
        refreshControl={refreshControl}
        indicatorStyle="white"
        contentContainerStyle={styles.padded}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  padded: { paddingHorizontal: spacing.lg, paddingBottom: spacing.md },
  rule: { padding: spacing.lg },
});
