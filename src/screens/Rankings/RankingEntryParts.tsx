import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import type { RankingEntry, RankingKind } from '@/api/rankings';
import { Text, type TextProps, Touchable, type TouchableProps } from '@/components/common';
import { useCurrentUserId } from '@/hooks/account/useAccount';
import { getProfitColor } from '@/theme';
import { formatSignedYen, formatYen } from '@/utils/numberFormat';

const AMOUNT_FORMATTERS = { weekly: formatSignedYen, assets: formatYen };

export interface EntryProps {
  kind: RankingKind;
  entry: RankingEntry;
}

/** Opens the profile of `entry`, and reads its figures to screen readers as one label. */
export function EntryButton({ kind, entry, ...props }: EntryProps & TouchableProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isCurrentUser = useCurrentUserId() === entry.user_id;

  return (
    <Touchable
      aria-label={t(isCurrentUser ? 'rankings.ownEntryLabel' : 'rankings.entryLabel', {
        rank: entry.rank,
        nickname: entry.nickname,
        level: entry.level,
        amount: AMOUNT_FORMATTERS[kind](entry.amount_jpy),
      })}
      onPress={() => navigation.navigate('Profile', { userId: entry.user_id })}
      {...props}
    />
  );
}

export function EntryAmount({ kind, entry, ...props }: EntryProps & TextProps) {
  return (
    <Text
      weight="semibold"
      color={kind === 'weekly' ? getProfitColor(entry.amount_jpy) : 'textPrimary'}
      tabular
      {...props}
    >
      {AMOUNT_FORMATTERS[kind](entry.amount_jpy)}
    </Text>
  );
}
