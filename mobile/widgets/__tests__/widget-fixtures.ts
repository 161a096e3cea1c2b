import { i18n } from '@/translation/i18n';
import { buildWidgetContent, type WidgetSource } from '../widget-content';

/** 09:47 in Seoul. */
const NOW = '2027-01-08T00:47:00.000Z';

export const RESERVED_ORDER = {
  id: 'order-1',
  status: 'reserved',
  station: { name: 'Yeoksam Self' },
  fuelType: 'gasoline',
  requestedAmount: 50_000,
  requestedLitres: null,
  fullTank: false,
  reservationCode: '482915',
  pumpId: null,
  expiresAt: '2027-01-08T01:14:00.000Z',
};

function buildSource(widgetContent: string, cache: object) {
  return { isSignedIn: true, settings: { widgetContent }, ...cache } as WidgetSource;
}

export const WIDGET_SOURCES = {
  code: buildSource('code', {
    orderSummary: { activeOrder: RESERVED_ORDER, lastCompletedOrder: null },
  }),
  fueling: buildSource('code', {
    orderSummary: { activeOrder: { ...RESERVED_ORDER, status: 'fueling', pumpId: '3' } },
  }),
  noReservation: buildSource('code', {
    orderSummary: {
      activeOrder: null,
      lastCompletedOrder: { ...RESERVED_ORDER, status: 'completed', reservationCode: null },
    },
  }),
  benefits: buildSource('benefits', {
    benefits: { remainingCardBenefit: 70_000, coupons: [{}, {}, {}], pointBalance: 1_000 },
    cards: [{ totalBenefit: 100_000, remainingBenefit: 70_000, expiry: '2027-12-31' }],
  }),
  nearest: buildSource('nearest', {
    nearestStation: {
      id: 'yeoksam-self',
      name: 'Yeoksam Self',
      distanceMeters: 450,
      prices: { gasoline: 1650, diesel: 1540 },
      effectivePrices: { gasoline: 1460, diesel: 1350 },
    },
    nearestStationReceivedAt: '2027-01-08T00:29:00.000Z',
  }),
  signedOut: { isSignedIn: false },
};

export function buildTestContent(source: WidgetSource, { time = NOW, language = 'en' } = {}) {
  return buildWidgetContent(source, new Date(time), i18n.getFixedT(language));
}

/** What both platforms' medium widgets must show for each source, from top to bottom. */
export const EXPECTED_MEDIUM_WIDGETS = [
  {
    name: 'code',
    texts: ['Yeoksam Self', 'Until 10:14', '482 915', 'Gasoline · ₩50,000'],
    url: 'gadeuk://reservation/order-1',
  },
  {
    name: 'fueling',
    texts: ['Yeoksam Self', 'Pump 3', 'Fueling', 'Gasoline · ₩50,000'],
    url: 'gadeuk://reservation/order-1',
  },
  {
    name: 'noReservation',
    texts: ['No reservation', 'Your usual', 'Yeoksam Self · ₩50,000', 'Pay for fuel'],
    url: 'gadeuk://order',
  },
  {
    name: 'benefits',
    texts: ['Benefit left', '₩70,000', '3 coupons · 1,000 P'],
    url: 'gadeuk://membership',
  },
  {
    name: 'nearest',
    texts: ['Yeoksam Self', 'Gasoline', 'Nearest · 450 m', '₩1,460', 'As of 8 Jan 09:29'],
    url: 'gadeuk://station/yeoksam-self',
  },
  {
    name: 'signedOut',
    texts: ['Gadeuk', 'No card at the pump', 'Pay less for fuel', 'Sign in'],
    url: 'gadeuk://',
  },
] as const;
