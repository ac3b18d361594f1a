import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { Prediction } from '@/api/predictions';
import type { BalanceReset, RecordEntry } from '@/api/profiles';
import {
  Chip,
  Column,
  Icon,
  PairFlags,
  ProfitText,
  Row,
  Text,
  Touchable,
} from '@/components/common';
import { DirectionChip } from '@/components/trading/DirectionChip';
import { useIsCompact } from '@/hooks/app/useIsCompact';
import { useServerTime } from '@/hooks/app/useServerTime';
import { getTint, radii, spacing } from '@/theme';
import { formatYen } from '@/utils/numberFormat';
import { formatDayAndTime } from '@/utils/timeFormat';

export function RecordEntryRow({ entry, isOwn }: { entry: RecordEntry; isOwn: boolean }) {
  const navigation = useNavigation();

  if (entry.type === 'reset') return <ResetRow reset={entry} />;
  const row = <PredictionRow prediction={entry} />;
  if (!isOwn) return <View accessible>{row}</View>;
  return (
    <Touchable onPress={() => navigation.navigate('Prediction', { predictionId: entry.id })}>
      {row}
    </Touchable>
  );
}

function PredictionRow({ prediction }: { prediction: Prediction }) {
  const { t } = useTranslation();
  const isCompact = useIsCompact();
  const lots = t('trading.lots', { count: prediction.lots });

  return (
    <Row style={styles.row}>
      <PairFlags
        pairCode={prediction.pair_code}
        size={isCompact ? 18 : 24}
        dimmed={prediction.status === 'void'}
      />
      <Column gap="xs" grow>
        <Row>
          <Row gap="xs" wrap grow>
            <Text weight="semibold">{prediction.pair_code}</Text>
            <DirectionChip direction={prediction.direction} />
          </Row>
          {prediction.pnl_jpy === null ? (
            <Chip color="textSecondary" label={t('profile.trades.void')} />
          ) : (
            <ProfitText amount={prediction.pnl_jpy} />
          )}
        </Row>
        <EntryDetails
          text={prediction.closed_early ? t('profile.trades.closedEarly', { lots }) : lots}
          timestamp={prediction.exit_at ?? prediction.entry_at}
        />
      </Column>
    </Row>
  );
}

function ResetRow({ reset }: { reset: BalanceReset }) {
  const { t } = useTranslation();
  const isCompact = useIsCompact();

  return (
    <Row accessible style={styles.row}>
      <View style={styles.resetIcon}>
        <Icon name="refresh" color="warning" size={isCompact ? 17 : 26} />
      </View>
      <Column gap="xs" grow>
        <Text weight="semibold">{t('profile.trades.reset')}</Text>
        <EntryDetails
          text={`${formatYen(reset.cash_before_jpy)} → ${formatYen(reset.cash_after_jpy)}`}
          timestamp={reset.at}
        />
      </Column>
    </Row>
  );
}

function EntryDetails({ text, timestamp }: { text: string; timestamp: string }) {
  const time = useServerTime((now) => formatDayAndTime(timestamp, now));

  return (
    <Row justify="space-between" wrap>
      <Text variant="footnote" color="textSecondary" shrink>
        {text}
      </Text>
      <Text variant="footnote" color="textTertiary">
        {time}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { paddingVertical: spacing.md },
  resetIcon: {
    padding: spacing.sm,
    borderRadius: radii.round,
    backgroundColor: getTint('warning'),
  },
});
