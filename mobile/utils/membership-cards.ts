import type { CardProduct, MembershipCard } from '@gadeuk/contracts/cards';
import { CARD_PALETTES, type CardPalette } from '@/constants/benefit-artwork';
import type { BillingProduct } from '@/services/billing';

const ILLUSTRATED_TIERS = ['silver', 'gold', 'platinum'] as const;

const CARD_STATUSES = ['active', 'usedUp', 'expired'] as const;
export type CardStatus = (typeof CARD_STATUSES)[number];

export function getCardStatus(
  { expiry, remainingBenefit }: Pick<MembershipCard, 'expiry' | 'remainingBenefit'>,
  today: string,
): CardStatus {
  if (expiry < today) return 'expired';
  return remainingBenefit > 0 ? 'active' : 'usedUp';
}

/** Cards that still give a discount come first. Within a status, the server's order stays. */
export function sortCardsByStatus(cards: MembershipCard[], today: string): MembershipCard[] {
  return CARD_STATUSES.flatMap((status) =>
    cards.filter((card) => getCardStatus(card, today) === status),
  );
}

/** `tier` is the operator's free text. */
export function getTierPalette(tier: string): CardPalette {
  const paletteName = ILLUSTRATED_TIERS.find((name) => tier.toLowerCase().includes(name));
  return CARD_PALETTES[paletteName ?? 'standard'];
}

/** The products that the store sells, each at the price that the store will charge. */
export function selectProductsOnSale(
  products: CardProduct[],
  billingProducts: BillingProduct[],
): CardProduct[] {
  return products.flatMap((product) => {
    const billingProduct = billingProducts.find(({ productId }) => productId === product.id);
    return billingProduct ? [{ ...product, price: billingProduct.price }] : [];
  });
}
