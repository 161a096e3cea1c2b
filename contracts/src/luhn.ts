/** The digit that makes `payload`, a string of digits, pass the Luhn check when it is appended. */
export function calculateLuhnCheckDigit(payload: string): string {
  const sum = [...payload].reverse().reduce((total, character, index) => {
    const weightedDigit = Number(character) * (index % 2 === 0 ? 2 : 1);
    return total + (weightedDigit > 9 ? weightedDigit - 9 : weightedDigit);
  }, 0);
  return String((10 - (sum % 10)) % 10);
}

/** False unless `digits` has only digits: the caller removes separators first. */
export function hasValidLuhnChecksum(digits: string): boolean {
  return /^\d{2,}$/.test(digits) && digits.endsWith(calculateLuhnCheckDigit(digits.slice(0, -1)));
}
