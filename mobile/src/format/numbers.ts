const LOCALE = 'en-GB';
const numberFormat = new Intl.NumberFormat(LOCALE);

export function formatNumber(value: number): string {
  return numberFormat.format(value);
}

export function formatCount(count: number, singular: string, plural = `${singular}s`): string {
  return `${formatNumber(count)} ${count === 1 ? singular : plural}`;
}

/** `currency` is an ISO 4217 code. */
export function formatPrice(amount: number, currency: string): string {
  return amount.toLocaleString(LOCALE, { style: 'currency', currency });
}

/** Like `formatPrice`, but without the minor unit from 1,000 upwards. */
export function formatShortPrice(amount: number, currency: string): string {
  return amount < 1000 ? formatPrice(amount, currency) : formatPrice(Math.round(amount), currency).replace(/\.0+$/, '');
}
