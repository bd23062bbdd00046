import type { Account } from '../../api/endpoints.generated';
import type { Product, ProductId } from '../../services/billing';

export const PRODUCT_IDS = {
  pro: 'dohray.pro',
  choir: 'dohray.choir',
  song: 'dohray.song',
} as const satisfies Record<string, ProductId>;

export type Offer = keyof typeof PRODUCT_IDS;

/** `upgrade` and `song` come from the Account tab. The others follow a refused action. */
export type PaywallReason =
  | 'quota'
  | 'fairUse'
  | 'link'
  | 'harmony'
  | 'choir'
  | 'upgrade'
  | 'song';

const OFFERS_BY_REASON: Record<PaywallReason, Offer[]> = {
  quota: ['pro', 'song'],
  fairUse: ['song'],
  link: ['pro', 'song'],
  harmony: ['pro'],
  choir: ['choir'],
  upgrade: ['pro', 'choir'],
  song: ['song'],
};

export function findProduct(
  products: Product[],
  offer: Offer,
): Product | undefined {
  return products.find(product => product.id === PRODUCT_IDS[offer]);
}

export function hasSubscription({ plan }: Account): boolean {
  return plan === 'pro' || plan === 'choir_director';
}

/** Returns the products that would resolve `reason` for this user, the recommended one first. */
export function listOffers(reason: PaywallReason, account: Account): Offer[] {
  const offers = OFFERS_BY_REASON[reason];
  if (!account.choir || !offers.includes('pro')) {
    return offers;
  }
  // A member cannot start a second choir. A director regains Pro by renewing the choir plan.
  const personalOffers = offers.filter(offer => offer !== 'choir');
  return account.choir.role === 'director'
    ? ['choir', ...personalOffers]
    : personalOffers;
}

export function isReasonResolved(
  reason: PaywallReason,
  account: Account,
): boolean {
  const { recording, link, harmonise } = account.allowances;
  switch (reason) {
    case 'quota':
    case 'fairUse':
      return !recording.refusal;
    case 'link':
      return !link.refusal;
    case 'harmony':
      return !harmonise.refusal;
    case 'choir':
      return account.plan === 'choir_director';
    case 'upgrade':
      return hasSubscription(account);
    case 'song':
      return account.songCredits > 0;
  }
}
