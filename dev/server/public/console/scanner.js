import { sendPosRequest } from './api.js';
import { formatWon, removeSeparators } from './format.js';
import { getSelectedStationId } from './station-picker.js';
import { handleSubmit } from './status.js';

const voucherInput = document.getElementById('voucher-input');
const cardInput = document.getElementById('card-input');
const statusElement = document.getElementById('scanner-status');

async function redeemVoucher() {
  const { title } = await sendPosRequest(getSelectedStationId(), '/pos/wash-vouchers/redeem', {
    code: removeSeparators(voucherInput.value),
  });
  return `Voucher redeemed: ${title}`;
}

async function lookUpCard() {
  const card = await sendPosRequest(getSelectedStationId(), '/pos/cards/lookup', {
    barcodeValue: removeSeparators(cardInput.value),
  });
  const validity = card.isExpired ? 'expired after' : 'valid until';
  return `${card.tier} card: ${formatWon(card.remainingBenefit)} left, ${validity} ${card.expiry}`;
}

/** Sets each suggested value once, so that polling does not overwrite typed text. */
function suggestValue(input, value) {
  if (!value || value === input.dataset.suggestion) return;
  input.dataset.suggestion = value;
  input.value = value;
}

export function suggestBarcodes({ voucherCode, cardBarcode }) {
  suggestValue(voucherInput, voucherCode);
  suggestValue(cardInput, cardBarcode);
}

export function setUpScanner() {
  handleSubmit(voucherInput.form, statusElement, redeemVoucher);
  handleSubmit(cardInput.form, statusElement, lookUpCard);
}
