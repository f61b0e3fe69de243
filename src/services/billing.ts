export type PaidTier = 'currents' | 'complete';
export type Tier = 'free' | PaidTier;

export interface Product {
  tier: PaidTier;
  /** The store's localised price for one year, with its currency symbol. */
  priceText: string;
}

export interface Entitlement {
  tier: Tier;
  expiresAtMs: number | null;
}

/** Every method rejects when the store cannot be reached. */
export interface Billing {
  getProducts(): Promise<Product[]>;
  purchaseTier(tier: PaidTier): Promise<Entitlement | 'cancelled'>;
  restorePurchases(): Promise<Entitlement>;
  getEntitlement(): Promise<Entitlement>;
}
