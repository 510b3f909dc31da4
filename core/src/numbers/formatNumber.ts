/** Rounds half away from zero. */
export function roundNumber(value: number, fractionDigits: number): number {
  const factor = 10 ** fractionDigits;
  // toPrecision removes binary representation error: 1.005 * 100 is 100.49999999999999.
  const magnitude = Math.round(Number((Math.abs(value) * factor).toPrecision(12))) / factor;
  return value < 0 && magnitude > 0 ? -magnitude : magnitude;
}

/** Returns `1,539` or `−8.3`: grouped, with exactly `fractionDigits` decimals. */
export function formatNumber(value: number, fractionDigits = 0): string {
  const roundedValue = roundNumber(value, fractionDigits);
  const digits = Math.abs(roundedValue)
    .toFixed(fractionDigits)
    .replace(/^\d+/, (integerPart) => integerPart.replace(/\B(?=(\d{3})+$)/g, ','));
  return roundedValue < 0 ? `−${digits}` : digits;
}

/** Returns `+1.2`, `−1.2` or `0.0`. */
export function formatSignedNumber(value: number, fractionDigits = 0): string {
  const sign = roundNumber(value, fractionDigits) > 0 ? '+' : '';
  return sign + formatNumber(value, fractionDigits);
}

/** Returns `1 day` or `3 days`. */
export function formatCount(count: number, singular: string, plural = `${singular}s`): string {
  return `${formatNumber(count)} ${count === 1 ? singular : plural}`;
}

/** Returns `0.25 mg` or `5 mg`, never rounded. */
export function formatDose(amountMg: number): string {
  return `${amountMg} mg`;
}
