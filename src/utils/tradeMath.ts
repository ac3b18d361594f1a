/** The server's formulas in integer arithmetic, for figures that change with every tick. */
import type { Schemas } from '@/api/types';

type LotRules = Pick<Schemas['GameRules'], 'units_per_lot' | 'leverage'>;
type Quote = Pick<Schemas['PairResponse'], 'price' | 'jpy_conversion_rate'>;
type Entry = Pick<Schemas['PredictionResponse'], 'direction' | 'lots' | 'entry_price'>;

const MAX_DECIMAL_COUNT = 5;
const SCALE = BigInt(10 ** MAX_DECIMAL_COUNT);

/** Converts a decimal string to an integer multiple of 1 / `SCALE`. */
function parseScaled(decimal: string): bigint {
  const [whole, fraction = ''] = decimal.split('.');
  return BigInt(whole + fraction.padEnd(MAX_DECIMAL_COUNT, '0'));
}

export function countDecimals(price: string): number {
  return price.split('.')[1]?.length ?? 0;
}

/** A pip is a price's second-to-last digit. */
function getScaledPipSize(price: string): number {
  return 10 ** (MAX_DECIMAL_COUNT - countDecimals(price) + 1);
}

function getScaledGain(entry: Omit<Entry, 'lots'>, price: string): bigint {
  const rise = parseScaled(price) - parseScaled(entry.entry_price);
  return entry.direction === 'up' ? rise : -rise;
}

/** Returns the yen value of `scaledAmount` per unit, scaled by `SCALE` squared. */
function convertToScaledYen(
  scaledAmount: bigint,
  lots: number,
  quote: Quote,
  rules: LotRules,
): bigint {
  return scaledAmount * BigInt(lots * rules.units_per_lot) * parseScaled(quote.jpy_conversion_rate);
}

export function calculatePips(entry: Omit<Entry, 'lots'>, price: string): number {
  return Number(getScaledGain(entry, price)) / getScaledPipSize(price);
}

/** Returns P/L in yen, truncated toward zero. */
export function calculatePnl(entry: Entry, quote: Quote, rules: LotRules): number {
  const scaledYen = convertToScaledYen(getScaledGain(entry, quote.price), entry.lots, quote, rules);
  return Number(scaledYen / (SCALE * SCALE));
}

/** Returns the margin in yen, rounded up. */
export function calculateMargin(lots: number, quote: Quote, rules: LotRules): number {
  const scaledNotional = convertToScaledYen(parseScaled(quote.price), lots, quote, rules);
  const divisor = SCALE * SCALE * BigInt(rules.leverage);
  return Number((scaledNotional + divisor - 1n) / divisor);
}

/** Returns the yen that one pip is worth. It has a fraction for a pair quoted in dollars. */
export function calculatePipValue(lots: number, quote: Quote, rules: LotRules): number {
  const scaledYen = convertToScaledYen(BigInt(getScaledPipSize(quote.price)), lots, quote, rules);
  return Number(scaledYen / SCALE) / Number(SCALE);
}
