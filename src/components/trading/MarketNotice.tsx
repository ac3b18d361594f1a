import { useTranslation } from 'react-i18next';

import { Notice } from '@/components/common';
import { useMarketStatus } from '@/hooks/market/useMarketStatus';

/** Says why trading is paused. Being offline is reported by `Screen`. */
export function MarketNotice() {
  const { t } = useTranslation();
  const status = useMarketStatus();

  if (status === 'closed') return <Notice icon="moon" message={t('errors.market_closed')} />;
  if (status === 'disconnected') return <Notice icon="sync" message={t('trading.disconnected')} />;
  return null;
}
