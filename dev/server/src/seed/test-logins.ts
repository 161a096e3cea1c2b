export interface TestLogin {
  /** `null` stands for a new ID at every sign-in. */
  providerId: string | null;
  name: string;
  description: string;
}

export const TEST_LOGINS: TestLogin[] = [
  {
    providerId: 'regular',
    name: 'Regular driver',
    description: 'Six months of fills, cards, coupons and points',
  },
  { providerId: null, name: 'New user', description: 'A fresh account each time' },
  {
    providerId: 'basic',
    name: 'Basic member',
    description: 'Accepted the terms, phone not verified',
  },
  { providerId: 'full', name: 'Full member', description: 'A payment card and one ₩100/L coupon' },
  {
    providerId: 'declined',
    name: 'Declined card',
    description: 'The default card has no funds; the second works',
  },
];
