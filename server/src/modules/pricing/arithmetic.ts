// Every operand is an integer far below 2^53, so each division is rounded exactly once.

/** Volume × unit price, rounded half up. */
export function calculateGrossAmount(volumeMillilitres: number, unitPrice: number): number {
  return Math.round((volumeMillilitres * unitPrice) / 1000);
}

/** The volume that `amount` pays for, rounded down. */
export function calculateVolumeMillilitres(amount: number, unitPrice: number): number {
  return Math.floor((amount * 1000) / unitPrice);
}

export function calculatePerLitreDiscount(volumeMillilitres: number, wonPerLitre: number): number {
  return Math.floor((volumeMillilitres * wonPerLitre) / 1000);
}
