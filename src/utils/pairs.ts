import type { Schemas } from '@/api/types';
import { i18n } from '@/i18n';

import { calculatePips } from './tradeMath';

export type Currency = 'JPY' | 'USD' | 'EUR' | 'GBP' | 'AUD';

/** The pair that a new user is led to. */
export const FIRST_PAIR_CODE = 'USD/JPY';

export function splitPairCode(pairCode: string): { base: Currency; quote: Currency } {
  const [base, quote] = pairCode.split('/') as [Currency, Currency];
  return { base, quote };
}

/** Returns the names of a pair's currencies, as a label or as words within a sentence. */
export function getCurrencyNames(
  pairCode: string,
  form: 'name' | 'inSentence',
): { base: string; quote: string } {
  const { base, quote } = splitPairCode(pairCode);
  return {
    base: i18n.t(`currencies.${base}.${form}`),
    quote: i18n.t(`currencies.${quote}.${form}`),
  };
}

/** Returns the change since the oldest tick within the hour. */
export function getHourChange({ price, history }: Schemas['PairResponse']): {
  pips: number;
  percent: number;
} {
  const oldestPrice = history[0]?.price ?? price;
  return {
    pips: calculatePips({ direction: 'up', entry_price: oldestPrice }, price),
    percent: 100 * (Number(price) / Number(oldestPrice) - 1),
  };
}
