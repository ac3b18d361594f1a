import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { InboxEntry } from '@/api/inbox';
import {
  Avatar,
  Column,
  Icon,
  type IconName,
  ProfitText,
  Text,
  Touchable,
} from '@/components/common';
import { useServerTime } from '@/hooks/app/useServerTime';
import { type ColorName, colors, getProfitColor, getTint, radii, spacing } from '@/theme';
import { formatTime, formatTimeAgo } from '@/utils/timeFormat';

const KIND_BADGES = {
  reply: { icon: 'chatbubble', color: 'primary' },
  like: { icon: 'heart', color: 'negative' },
  follow: { icon: 'person-add', color: 'positive' },
} as const;

interface InboxRowProps {
  entry: InboxEntry;
  isNew: boolean;
  onPress: () => void;
}

export function InboxRow({ entry, isNew, onPress }: InboxRowProps) {
  const { t } = useTranslation();
  const timeAgo = useServerTime((now) => formatTimeAgo(entry.created_at, now));

  return (
    <Touchable onPress={onPress} style={styles.row}>
      <EntryIcon entry={entry} />
      <Column grow style={styles.text}>
        <EntryHeadline entry={entry} />
        {'body' in entry && (
          <Text variant="caption" color="textSecondary" numberOfLines={2}>
            {entry.body}
          </Text>
        )}
        <Text variant="footnote" color="textTertiary">
          {timeAgo}
        </Text>
      </Column>
      {isNew && <View aria-label={t('inbox.unread')} style={styles.unreadDot} />}
    </Touchable>
  );
}

function EntryHeadline({ entry }: { entry: InboxEntry }) {
  const { t } = useTranslation();

  switch (entry.kind) {
    case 'trade_settled':
      return (
        <Text>
          <Text weight="semibold">
            {entry.pair_code} {t(`trading.direction.${entry.direction}`)}
          </Text>
          {t(`inbox.predicate.${entry.pnl_jpy === null ? 'void' : 'settled'}`)}
          {entry.pnl_jpy !== null && <ProfitText amount={entry.pnl_jpy} />}
        </Text>
      );
    case 'important_event':
      return (
        <Text>
          <Text weight="semibold">{entry.event_name}</Text>
          {t('inbox.predicate.event', { time: formatTime(entry.event_at) })}
        </Text>
      );
    default:
      return (
        <Text>
          <Text weight="semibold">{entry.actor.nickname}</Text>
          {t(`inbox.predicate.${entry.kind}`)}
        </Text>
      );
  }
}

function EntryIcon({ entry }: { entry: InboxEntry }) {
  if ('actor' in entry) {
    const { icon, color } = KIND_BADGES[entry.kind];
    return (
      <View>
        <Avatar userId={entry.actor.id} nickname={entry.actor.nickname} />
        <View style={[styles.badge, { backgroundColor: colors[color] }]}>
          <Icon name={icon} color="textOnPrimary" size={10} />
        </View>
      </View>
    );
  }
  if (entry.kind === 'important_event') return <TintedIcon name="calendar" color="warning" />;
  if (!entry.pnl_jpy) return <TintedIcon name="remove" color="textSecondary" />;
  return (
    <TintedIcon
      name={entry.pnl_jpy > 0 ? 'trending-up' : 'trending-down'}
      color={getProfitColor(entry.pnl_jpy)}
    />
  );
}

function TintedIcon({ name, color }: { name: IconName; color: ColorName }) {
  return (
    <View style={[styles.icon, { backgroundColor: getTint(color) }]}>
      <Icon name={name} color={color} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, paddingVertical: spacing.md },
  text: { gap: spacing.xs / 2 },
  icon: {
    width: 40,
    height: 40,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.round,
  },
  badge: {
    position: 'absolute',
    right: -spacing.xs,
    bottom: -spacing.xs,
    padding: 3,
    borderRadius: radii.round,
    borderWidth: 2,
    borderColor: colors.surface,
  },
  unreadDot: { width: 8, height: 8, borderRadius: radii.round, backgroundColor: colors.primary },
});
