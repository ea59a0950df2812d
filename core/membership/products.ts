import dayjs from 'dayjs';
import utc from 'dayjs/plugin/utc.js';

dayjs.extend(utc);

export const PRODUCT_IDS = ['monthly', 'yearly'] as const;

export type ProductId = (typeof PRODUCT_IDS)[number];

const MONTHS: Record<ProductId, number> = { monthly: 1, yearly: 12 };

/** A new term starts when the current one ends, so no day is lost. */
export function termEnd(productId: ProductId, memberUntil: string | null, now: string): string {
  return dayjs
    .utc(memberUntil ?? now)
    .add(MONTHS[productId], 'month')
    .toISOString();
}
