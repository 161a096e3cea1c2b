import type { CardProduct, MembershipCard } from '@gadeuk/contracts/cards';
import { CARD_PALETTES, type CardPalette } from '@/constants/benefit-artwork';
import type { BillingProduct } from '@/services/billing';

const ILLUSTRATED_TIERS = ['silver', 'gold', 'platinum'] as const;

export type CardStatus = 'active' | 'usedUp' | 'expired';

export function getCardStatus(
  { expiry, remainingBenefit }: Pick<MembershipCard, 'expiry' | 'remainingBenefit'>,
  today: string,
): CardStatus {
  if (expiry < today) return 'expired';
  return remainingBenefit > 0 ? 'active' : 'usedUp';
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
