import { config, sendRequest } from './api.js';
import { setUpClock, showTime } from './clock.js';
import { setUpPreview } from './preview.js';
import { followReservation, setUpPump } from './pump.js';
import { setUpScanner, suggestBarcodes } from './scanner.js';
import { showMessages } from './sms-inbox.js';
import { setUpStationPicker } from './station-picker.js';
import { showTestCards } from './test-cards.js';

const POLL_INTERVAL_MS = 1_000;

const statusElement = document.getElementById('connection-status');

async function pollServer() {
  try {
    const activity = await sendRequest('GET', '/dev/activity');
    showTime(activity.now);
    suggestBarcodes(activity);
    await followReservation(activity.reservation);
    showMessages((await sendRequest('GET', '/dev/sms')).items);
    statusElement.textContent = '';
  } catch (error) {
    statusElement.textContent = `Cannot read from the dev server: ${error.message}. Retrying.`;
  }
  setTimeout(pollServer, POLL_INTERVAL_MS);
}

setUpPreview();
setUpPump();
setUpScanner();
setUpClock();
showTestCards(config);
await setUpStationPicker(config.defaultStationId);
await pollServer();
