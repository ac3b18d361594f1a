import { getProfitColor } from '@/theme';
import { formatSignedYen } from '@/utils/numberFormat';

import { Text, type TextProps } from './Text';

/** A gain or a loss in yen, with its sign and its color. */
export function ProfitText({ amount, ...props }: TextProps & { amount: number }) {
  return (
    <Text weight="semibold" color={getProfitColor(amount)} tabular {...props}>
      {formatSignedYen(amount)}
    </Text>
  );
}
