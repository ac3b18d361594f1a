import { AU, EU, GB, JP, US } from 'country-flag-icons/string/1x1';
import { StyleSheet, View } from 'react-native';
import { SvgXml } from 'react-native-svg';

import { colors, radii } from '@/theme';
import { type Currency, splitPairCode } from '@/utils/pairs';

const FLAG_SOURCES: Record<Currency, string> = { AUD: AU, EUR: EU, GBP: GB, JPY: JP, USD: US };

export function CurrencyFlag({ currency, size }: { currency: Currency; size: number }) {
  return (
    <View aria-hidden style={styles.flag}>
      <SvgXml xml={FLAG_SOURCES[currency]} width={size} height={size} />
    </View>
  );
}

interface PairFlagsProps {
  pairCode: string;
  size?: number;
  dimmed?: boolean;
}

export function PairFlags({ pairCode, size = 26, dimmed }: PairFlagsProps) {
  const { base, quote } = splitPairCode(pairCode);

  return (
    <View style={[styles.pair, dimmed && styles.dimmed]}>
      <CurrencyFlag currency={base} size={size} />
      <View style={[styles.outline, { marginLeft: -0.4 * size }]}>
        <CurrencyFlag currency={quote} size={size} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  flag: { borderRadius: radii.round, overflow: 'hidden' },
  pair: { flexDirection: 'row', alignItems: 'center' },
  outline: { padding: 2, borderRadius: radii.round, backgroundColor: colors.surface },
  dimmed: { opacity: 0.5 },
});
