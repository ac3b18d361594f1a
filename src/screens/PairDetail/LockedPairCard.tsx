import { useTranslation } from 'react-i18next';

import type { Account } from '@/api/account';
import type { Pair } from '@/api/pairs';
import { Card, Column, Medal, ProgressBar, Row, Text } from '@/components/common';
import { useConfig } from '@/hooks/app/useConfig';
import { formatNumber } from '@/utils/numberFormat';
import { getCumulativeXp } from '@/utils/progression';

export function LockedPairCard({ pair, account }: { pair: Pair; account: Account }) {
  const { t } = useTranslation();
  const { rules } = useConfig();
  const requiredXp = getCumulativeXp(pair.unlock_level, rules);
  const earnedXp = getCumulativeXp(account.level, rules) + account.xp;
  const title = t('trading.locked.title', { level: pair.unlock_level });

  return (
    <Card variant="reward" gap="md">
      <Row gap="md">
        <Medal icon="lock-closed" size={48} />
        <Column grow>
          <Text role="heading" variant="heading">
            {title}
          </Text>
          <Text weight="semibold" color="reward">
            {t('trading.locked.xpToGo', { xp: formatNumber(requiredXp - earnedXp) })}
          </Text>
        </Column>
      </Row>
      <ProgressBar progress={earnedXp / requiredXp} color="reward" label={title} />
      <Text variant="caption" color="textSecondary">
        {t('trading.locked.explanation', {
          tradeXp: rules.xp_per_trade,
          winXp: rules.xp_win_bonus,
        })}
      </Text>
    </Card>
  );
}
