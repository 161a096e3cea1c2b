/** The artwork of a payment card, which is the same in both themes. */
export const PAYMENT_CARD_COLORS = {
  gradientStart: '#33506D',
  gradientEnd: '#1B2A3D',
  highlight: '#FFFFFF0D',
  chip: '#E7C877',
  chipLine: '#B8964A',
} as const;
