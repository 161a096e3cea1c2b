export function formatWon(amount) {
  return `₩${amount.toLocaleString('en')}`;
}

export function groupDigits(digits, groupSize) {
  return digits.match(new RegExp(`.{1,${groupSize}}`, 'g')).join(' ');
}

export function removeSeparators(text) {
  return text.replace(/[\s-]/g, '');
}
