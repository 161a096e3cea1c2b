import { groupDigits } from './format.js';

function appendCardRow(tableId, number, description) {
  const row = document.getElementById(tableId).insertRow();
  row.insertCell().textContent = groupDigits(number, 4);
  row.insertCell().textContent = description;
}

export function showTestCards({ membershipCards, paymentCards }) {
  for (const { product, number, pin, daysUntilExpiry } of membershipCards) {
    appendCardRow(
      'membership-cards',
      number,
      `${daysUntilExpiry < 0 ? 'Expired' : product.tier} · PIN ${pin}`,
    );
  }
  for (const { number, description } of paymentCards)
    appendCardRow('payment-cards', number, description);
}
