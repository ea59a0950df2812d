import { randomUUID } from 'expo-crypto';

import { getMe, type User } from '@/core/api/accounts';
import { listLocalProducts, purchaseLocally } from '@/core/api/membership';
import type { ProductId } from '@/core/membership/products';
import { t } from '@/i18n';
import { call } from '@/services/api';

type MembershipStatus = Pick<User, 'membership' | 'memberUntil'>;

/** The app stores' billing. Whatever implements it, the server's Entitlements decide who is a member. */
type Billing = {
  /** Empty where nothing can be bought. `price` is worded by the store. */
  getProducts(): Promise<{ id: ProductId; price: string }[]>;
  purchase(productId: ProductId): Promise<MembershipStatus>;
  restore(): Promise<MembershipStatus>;
  status(): Promise<MembershipStatus>;
};

/** The local version: it takes no payment, so only the demo's server offers and honours it. */
export const billing: Billing = {
  async getProducts() {
    const { items } = await call(listLocalProducts);
    return items.map(({ id }) => ({ id, price: t('membership.noCharge') }));
  },
  purchase: (productId) => call(purchaseLocally, { body: { id: randomUUID(), productId } }),
  // There are no receipts to send again: Entitlements already belong to the account.
  restore: () => billing.status(),
  status: () => call(getMe),
};
