import { MAX_ORDER_AMOUNT, MIN_ORDER_AMOUNT } from '@gadeuk/contracts/orders';
import type { AmountUnit } from './order-form';

export interface StepRange {
  step: number;
  min: number;
  max: number;
}

export const AMOUNT_PRESETS: Record<AmountUnit, number[]> = {
  won: [30_000, 50_000, 70_000, 100_000],
  litres: [20, 30, 40, 50],
};

export const AMOUNT_STEP_RANGES: Record<AmountUnit, StepRange> = {
  won: { step: 5_000, min: MIN_ORDER_AMOUNT, max: MAX_ORDER_AMOUNT },
  litres: { step: 5, min: 5, max: 300 },
};

/** One digit more than any valid amount has, so that cutting a longer number never makes it valid. */
const AMOUNT_PATTERNS = { won: /^\d{0,7}/, litres: /^\d{0,4}(\.\d{0,3})?/ };

/** Reduces typed or pasted text, such as `₩50,000` or `30,5 L`, to a plain number. */
export function normalizeAmountText(text: string, unit: AmountUnit): string {
  // Some regions' decimal keypads have a comma and no point.
  const commaReplacement = unit === 'litres' ? '.' : '';
  const numberText = text
    .normalize('NFKC')
    .replace(/,/g, commaReplacement)
    .replace(/[^\d.]/g, '');
  return AMOUNT_PATTERNS[unit].exec(numberText)![0];
}

/** Keeps leading zeros, so that replacing the first digit of `50,000` leaves the others. */
export function groupThousands(digits: string): string {
  return digits.replace(/\B(?=(\d{3})+$)/g, ',');
}

/** The next multiple of `step` in `direction`, within the range. */
export function stepValue(value: number, direction: 1 | -1, { step, min, max }: StepRange): number {
  const stepCount = direction === 1 ? Math.floor(value / step) + 1 : Math.ceil(value / step) - 1;
  return Math.min(max, Math.max(min, stepCount * step));
}

export function getPointStepRange(maxApplicablePoints: number): StepRange {
  const step = maxApplicablePoints > 2_000 ? 1_000 : 100;
  return { step, min: step, max: maxApplicablePoints };
}
