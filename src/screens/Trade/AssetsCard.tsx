import { useTranslation } from 'react-i18next';

import type { Account } from '@/api/account';
import { Card, Column, ProfitText, ProgressRing, Row, Text } from '@/components/common';
import { useTotalAssets } from '@/hooks/account/useTotalAssets';
import { useConfig } from '@/hooks/app/useConfig';
import { useIsCompact } from '@/hooks/app/useIsCompact';
import { formatYen } from '@/utils/numberFormat';
import { getNextLevelXp } from '@/utils/progression';

import { StaminaBar } from './StaminaBar';

const MAX_DISPLAY_LENGTH = '¥99,999,999'.length;

export function AssetsCard({ account }: { account: Account }) {
  const { t } = useTranslation();
  const { rules } = useConfig();
  const isCompact = useIsCompact();
  const totalAssets = formatYen(useTotalAssets(account));

  return (
    <Card variant="primary" gap="sm">
      <Row align="flex-start">
        <Column grow accessible>
          <Text variant="caption" color="textSecondary">
            {t('trading.totalAssets')}
          </Text>
          <Text
            variant={isCompact || totalAssets.length > MAX_DISPLAY_LENGTH ? 'title' : 'display'}
            tabular
          >
            {totalAssets}
          </Text>
          <Text variant="caption" color="textSecondary">
            <ProfitText variant="caption" amount={account.weekly_pnl_jpy} /> {t('trading.thisWeek')}
          </Text>
        </Column>
        <ProgressRing
          size={52}
          progress={account.xp / getNextLevelXp(account.level, rules)}
          label={t('common.level', { level: account.level })}
        />
      </Row>
      <StaminaBar account={account} />
    </Card>
  );
}
