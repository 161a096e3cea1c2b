import { ApiError, sendPosRequest, sendRequest } from './api.js';
import { waitMilliseconds } from './delay.js';
import { formatWon, groupDigits, removeSeparators } from './format.js';
import { resetMeter, runMeter } from './meter.js';
import { fetchStation, getSelectedStationId, selectStation } from './station-picker.js';
import { handleSubmit, reportOutcome } from './status.js';

const PUMP_ID = '3';
const CODE_LENGTH = 6;
const TANK_LITRES = 45;
const RETRY_INTERVAL_MS = 2_000;
const FUEL_NAMES = { gasoline: 'Gasoline', premium: 'Premium', diesel: 'Diesel', lpg: 'LPG' };

const stationPicker = document.getElementById('station-picker');
const presetElement = document.getElementById('pump-preset');
const codeForm = document.getElementById('code-form');
const codeFields = document.getElementById('code-fields');
const codeInput = document.getElementById('code-input');
const useCodeButton = document.getElementById('use-code');
const startButton = document.getElementById('start-fueling');
const stopButton = document.getElementById('stop-fueling');
const statusElement = document.getElementById('pump-status');

/** `preset` is set by a lookup, and `stopController` while the pump is dispensing. */
let state = {};
let followedReservationId;

function describePreset({ fuelType, unitPrice, fullTank, requestedLitres, requestedAmount }) {
  const quantity = requestedLitres ? `${requestedLitres} L` : formatWon(requestedAmount);
  return `${FUEL_NAMES[fuelType]} · ${fullTank ? 'Full tank' : quantity} · ${formatWon(unitPrice)}/L`;
}

function setState(nextState) {
  state = nextState;
  const isDispensing = Boolean(state.stopController);
  presetElement.textContent = state.preset
    ? describePreset(state.preset)
    : 'Enter a reservation number';
  stationPicker.disabled = isDispensing;
  codeFields.disabled = isDispensing;
  startButton.disabled = isDispensing || !state.preset;
  stopButton.disabled = !isDispensing;
}

/** Offers the newest reservation's code, and selects its station once. */
export async function followReservation(reservation) {
  useCodeButton.hidden = !reservation;
  if (!reservation || reservation.id === followedReservationId) return;
  useCodeButton.value = reservation.reservationCode;
  useCodeButton.textContent = `Use ${groupDigits(reservation.reservationCode, 3)}`;
  await selectStation(reservation.stationId);
  followedReservationId = reservation.id;
}

async function lookUpReservation() {
  setState({});
  resetMeter();
  // The reservation can be newer than the last poll.
  await followReservation((await sendRequest('GET', '/dev/activity')).reservation);
  const stationId = getSelectedStationId();
  const preset = await sendPosRequest(stationId, '/pos/lookup', {
    reservationCode: removeSeparators(codeInput.value),
    pumpId: PUMP_ID,
  });
  const { name, prices } = await fetchStation(stationId);
  const unitPrice = prices[preset.fuelType];
  if (!unitPrice) throw new Error(`${name} has no price for ${preset.fuelType}.`);
  setState({ preset: { ...preset, stationId, unitPrice } });
  startButton.focus();
  return 'Number accepted. Press Start fill.';
}

function calculateLimitMillilitres({ requestedAmount, requestedLitres, fullTank, unitPrice }) {
  const limitLitres = fullTank ? TANK_LITRES : (requestedLitres ?? Infinity);
  return Math.min(Math.round(limitLitres * 1000), Math.floor((requestedAmount * 1000) / unitPrice));
}

/** Retries until the server answers, because the order would otherwise stay in `fueling`. */
async function completeOrder({ stationId, orderId, unitPrice }, litres) {
  while (true) {
    try {
      return await sendPosRequest(stationId, `/orders/${orderId}/complete`, { litres, unitPrice });
    } catch (error) {
      if (error instanceof ApiError && error.status < 500) throw error;
      await waitMilliseconds(RETRY_INTERVAL_MS);
    }
  }
}

async function dispenseFuel() {
  const { preset } = state;
  const { stationId, orderId, fuelType, unitPrice } = preset;
  const stopController = new AbortController();
  setState({ preset, stopController });
  statusElement.textContent = '';
  try {
    await sendPosRequest(stationId, `/orders/${orderId}/fueling`, { pumpId: PUMP_ID, fuelType });
    const limitMillilitres = calculateLimitMillilitres(preset);
    const litres = await runMeter({ limitMillilitres, unitPrice, signal: stopController.signal });
    const { grossAmount, charged } = await completeOrder(preset, litres);
    return `Fill complete: ${litres} L for ${formatWon(grossAmount)}. Charged ${formatWon(charged)}.`;
  } finally {
    codeForm.reset();
    setState({});
  }
}

function appendDigit(digit) {
  if (codeInput.value.length < CODE_LENGTH) codeInput.value += digit;
}

export function setUpPump() {
  setState({});
  resetMeter();
  for (const button of document.querySelectorAll('#keypad [value]')) {
    button.addEventListener('click', () => appendDigit(button.value));
  }
  useCodeButton.addEventListener('click', () => {
    codeInput.value = useCodeButton.value;
    codeForm.requestSubmit();
  });
  handleSubmit(codeForm, statusElement, lookUpReservation);
  startButton.addEventListener('click', () => reportOutcome(statusElement, dispenseFuel));
  stopButton.addEventListener('click', () => state.stopController.abort());
}
