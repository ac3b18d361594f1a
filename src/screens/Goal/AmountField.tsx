import { useTranslation } from 'react-i18next';

import { Column, SegmentedControl, Text, TextField } from '@/components/common';
import { useConfig } from '@/hooks/app/useConfig';
import { isValidGoalAmount, listGoalPresets, parseYen } from '@/utils/goal';
import { formatNumber, formatYen } from '@/utils/numberFormat';

interface AmountFieldProps {
  value: string;
  error: string | undefined;
  totalAssets: number;
  onChange: (text: string) => void;
}

export function AmountField({ value, error, totalAssets, onChange }: AmountFieldProps) {
  const { t } = useTranslation();
  const { rules } = useConfig();
  const amount = parseYen(value);
  const presetOptions = listGoalPresets(totalAssets, rules).map((preset) => ({
    value: preset.amount,
    label: `+${formatNumber(preset.percent)}%`,
  }));

  return (
    <Column gap="sm">
      <TextField
        label={t('goal.amount')}
        variant="title"
        value={value}
        error={error}
        inputMode="numeric"
        enterKeyHint="done"
        autoComplete="off"
        selectTextOnFocus
        onChangeText={onChange}
        onBlur={() => {
          if (isValidGoalAmount(amount, rules)) onChange(formatYen(amount));
        }}
      />
      {presetOptions.length > 0 && (
        <>
          <SegmentedControl
            role="radio"
            options={presetOptions}
            value={amount}
            onChange={(presetAmount) => onChange(formatYen(presetAmount))}
          />
          <Text variant="footnote" color="textTertiary">
            {t('goal.presetNote', { amount: formatYen(rules.starting_cash_jpy) })}
          </Text>
        </>
      )}
    </Column>
  );
}
