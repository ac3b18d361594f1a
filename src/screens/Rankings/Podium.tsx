import { LinearGradient } from 'expo-linear-gradient';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { RankingEntry, RankingKind } from '@/api/rankings';
import { Avatar, Icon, Row, Skeleton, Text } from '@/components/common';
import { type ColorName, colors, getTint, radii, spacing } from '@/theme';

import { EntryAmount, EntryButton, type EntryProps } from './RankingEntryParts';

/** From left to right. */
const ENTRY_INDEXES = [1, 0, 2];
export const PODIUM_SIZE = ENTRY_INDEXES.length;

interface RankAppearance {
  color: ColorName;
  avatarSize: number;
  stepHeight: number;
}

/** The appearance follows the rank and not the index, so that tied entries look equal. */
function getRankAppearance(rank: number): RankAppearance {
  if (rank === 1) return { color: 'reward', avatarSize: 60, stepHeight: 78 };
  if (rank === 2) return { color: 'silver', avatarSize: 48, stepHeight: 58 };
  return { color: 'bronze', avatarSize: 48, stepHeight: 46 };
}

export function Podium({ kind, entries }: { kind: RankingKind; entries: RankingEntry[] }) {
  return (
    <Row align="flex-end" style={styles.podium}>
      {ENTRY_INDEXES.map((index) => {
        const entry = entries[index];
        return entry ? (
          <EntryColumn key={index} kind={kind} entry={entry} />
        ) : (
          <EmptyColumn key={index} rank={index + 1} />
        );
      })}
    </Row>
  );
}

export function PodiumSkeleton() {
  return (
    <Row align="flex-end" style={styles.podium}>
      {ENTRY_INDEXES.map((index) => {
        const { avatarSize, stepHeight } = getRankAppearance(index + 1);
        return (
          <View key={index} style={[styles.column, styles.skeletonColumn]}>
            <Skeleton width={avatarSize} height={avatarSize} radius="round" />
            <Skeleton width="50%" height={12} />
            <Skeleton width="70%" height={10} />
            <Skeleton height={stepHeight} />
          </View>
        );
      })}
    </Row>
  );
}

function EntryColumn({ kind, entry }: EntryProps) {
  const { color, avatarSize } = getRankAppearance(entry.rank);

  return (
    <EntryButton kind={kind} entry={entry} style={styles.column}>
      <View style={[styles.ring, { borderColor: colors[color] }]}>
        <Avatar userId={entry.user_id} nickname={entry.nickname} size={avatarSize} />
      </View>
      <View style={styles.caption}>
        <Text variant="caption" weight="semibold" align="center" numberOfLines={1}>
          {entry.nickname}
        </Text>
        <EntryAmount
          kind={kind}
          entry={entry}
          variant="footnote"
          align="center"
          numberOfLines={1}
          adjustsFontSizeToFit
          style={styles.amount}
        />
      </View>
      <PodiumStep rank={entry.rank} color={color} />
    </EntryButton>
  );
}

function EmptyColumn({ rank }: { rank: number }) {
  const { t } = useTranslation();

  return (
    <View style={styles.column}>
      <View style={[styles.ring, styles.emptyRing]}>
        <Icon name="person-outline" color="textTertiary" />
      </View>
      <Text variant="caption" color="textTertiary" align="center">
        {t('rankings.emptyRank')}
      </Text>
      <PodiumStep rank={rank} color="textTertiary" />
    </View>
  );
}

function PodiumStep({ rank, color }: { rank: number; color: ColorName }) {
  return (
    <LinearGradient
      colors={[getTint(color, 0.24), getTint(color, 0)]}
      style={[styles.step, { height: getRankAppearance(rank).stepHeight }]}
    >
      <Text variant="title" color={color} align="center">
        {rank}
      </Text>
    </LinearGradient>
  );
}

const styles = StyleSheet.create({
  podium: { paddingTop: spacing.xs },
  column: { flex: 1, alignItems: 'center', gap: spacing.xs },
  skeletonColumn: { gap: spacing.sm },
  ring: { padding: 2, borderWidth: 2, borderRadius: radii.round },
  emptyRing: {
    width: 56,
    height: 56,
    alignItems: 'center',
    justifyContent: 'center',
    borderStyle: 'dashed',
    borderColor: getTint('textTertiary', 0.4),
  },
  caption: { alignSelf: 'stretch' },
  // A long amount may use the gap between the columns. A line height makes iOS shrink it too far.
  amount: { marginHorizontal: -spacing.xs, lineHeight: undefined },
  step: {
    alignSelf: 'stretch',
    paddingTop: spacing.xs,
    borderTopLeftRadius: radii.control,
    borderTopRightRadius: radii.control,
  },
});
