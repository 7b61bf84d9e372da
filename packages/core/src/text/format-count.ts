import { formatNumber } from '../numbers/format-number';

/** Returns "1 item" or "1,200 items". `noun` must form its plural with "s". */
export function formatCount(count: number, noun: string, locale: string): string {
  return `${formatNumber(count, locale)} ${noun}${count === 1 ? '' : 's'}`;
}
