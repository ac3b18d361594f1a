import { useTranslation } from 'react-i18next';

import type { Account } from '@/api/account';
import type { Pair } from '@/api/pairs';
import { Column, Row, SegmentedControl, Text } from '@/components/common';
import { type GlossaryTerm, TermLabel } from '@/components/trading/TermButton';
import { useConfig } from '@/hooks/app/useConfig';
import type { ColorName } from '@/theme';
import { formatYen } from '@/utils/numberFormat';
import { calculateMargin, calculatePipValue } from '@/utils/tradeMath';

import { DirectionPicker } from './DirectionPicker';
import type { OrderDraft, UpdateOrderDraft } from './useOrderDraft';

interface OrderFormProps {
  pair: Pair;
  account: Account;
  draft: OrderDraft;
  onChange: UpdateOrderDraft;
}

export function OrderForm({ pair, account, draft, onChange }: OrderFormProps) {
  const { t } = useTranslation();
  const { rules } = useConfig();
  const isAffordable = (lots: number) =>
    calculateMargin(lots, pair, rules) <= account.available_cash_jpy;
  const lotOptions = rules.lot_options.map((lots) => ({
    value: lots,
    label: t('trading.lots', { count: lots }),
    note: isAffordable(lots) ? undefined : t('trading.order.unaffordable'),
  }));

  return (
    <Column gap="md">
      <Row justify="space-between" wrap>
        <Text role="heading" variant="heading">
          {t('trading.order.question')}
        </Text>
        <TermLabel term="lot" variant="footnote">
          {t('trading.order.lot')}
        </TermLabel>
      </Row>
      <DirectionPicker
        pairCode={pair.code}
        value={draft.direction}
        onChange={(direction) => onChange({ direction })}
      />
      <SegmentedControl
        role="radio"
        options={lotOptions}
        value={draft.lots}
        onChange={(lots) => onChange({ lots })}
      />
      <Row justify="space-between" wrap>
        <Figure
          term="pip"
          label={t('trading.order.onePip')}
          amount={calculatePipValue(draft.lots, pair, rules)}
        />
        <Figure
          term="margin"
          label={t('trading.order.margin')}
          amount={calculateMargin(draft.lots, pair, rules)}
          color={isAffordable(draft.lots) ? 'textPrimary' : 'warning'}
        />
        <Figure
          term="availableCash"
          label={t('trading.order.availableCash')}
          amount={account.available_cash_jpy}
        />
      </Row>
    </Column>
  );
}

interface FigureProps {
  term: GlossaryTerm;
  label: string;
  amount: number;
  color?: ColorName;
}

function Figure({ term, label, amount, color }: FigureProps) {
  return (
    <Column>
      <TermLabel term={term} variant="footnote">
        {label}
      </TermLabel>
      <Text weight="semibold" color={color} tabular>
        {formatYen(amount)}
      </Text>
    </Column>
  );
}
