import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Avatar, Column, Text } from '@/components/common';
import { useCurrentUserId } from '@/hooks/account/useAccount';
import { useIsCompact } from '@/hooks/app/useIsCompact';
import { sizes, spacing } from '@/theme';
import { formatNumber } from '@/utils/numberFormat';

import { EntryAmount, EntryButton, type EntryProps } from './RankingEntryParts';

export function RankingRow({ kind, entry }: EntryProps) {
  const { t } = useTranslation();
  const isCompact = useIsCompact();
  const isCurrentUser = useCurrentUserId() === entry.user_id;
  const detailColor = isCurrentUser ? 'primary' : 'textSecondary';

  return (
    <EntryButton kind={kind} entry={entry} style={styles.row}>
      <Text weight="semibold" color={detailColor} tabular style={styles.rank}>
        {formatNumber(entry.rank)}
      </Text>
      <Avatar userId={entry.user_id} nickname={entry.nickname} size={34} />
      <Column grow>
        <Text weight="semibold" numberOfLines={1}>
          {entry.nickname}
        </Text>
        <Text variant="footnote" color={detailColor} numberOfLines={1}>
          {t(isCurrentUser ? 'rankings.ownLevel' : 'common.level', { level: entry.level })}
        </Text>
      </Column>
      <EntryAmount kind={kind} entry={entry} variant={isCompact ? 'caption' : 'body'} />
    </EntryButton>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    minHeight: sizes.control + spacing.xs,
    paddingVertical: spacing.sm,
  },
  rank: { minWidth: 30 },
});
