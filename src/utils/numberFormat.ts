const MINUS_SIGN = '−';

/** Groups the whole part of a non-negative `value` in thousands. */
export function formatNumber(value: number): string {
  return String(value).replace(/^\d+/, (digits) => digits.replace(/\B(?=(\d{3})+$)/g, ','));
}

export function formatYen(amount: number): string {
  return `${amount < 0 ? MINUS_SIGN : ''}¥${formatNumber(Math.abs(amount))}`;
}

/** Formats a gain or a loss. Zero has no sign. */
export function formatSignedYen(amount: number): string {
  return getSign(amount) + formatYen(Math.abs(amount));
}

/** Formats pips or a percentage. A value that rounds to zero has no sign. */
export function formatSignedDecimal(value: number, fractionDigits: number): string {
  const magnitude = Math.abs(value).toFixed(fractionDigits);
  return Number(magnitude) === 0 ? magnitude : getSign(value) + magnitude;
}

function getSign(value: number): string {
  if (value === 0) return '';
  return value > 0 ? '+' : MINUS_SIGN;
}
