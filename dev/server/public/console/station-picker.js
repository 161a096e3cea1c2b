import { sendOperatorRequest } from './api.js';
import { reportOutcome } from './status.js';

const select = document.getElementById('station-select');
const searchInput = document.getElementById('station-search');
const statusElement = document.getElementById('pump-status');

function showStations(stations) {
  select.replaceChildren(
    ...stations.map(({ id, name, address }) => new Option(`${name} · ${address}`, id)),
  );
}

async function searchStations() {
  const query = searchInput.value;
  if (!query.trim()) return;
  const { items } = await sendOperatorRequest(
    'GET',
    `/operator/stations?q=${encodeURIComponent(query)}`,
  );
  const isResponseStale = query !== searchInput.value;
  if (isResponseStale) return;
  if (items.length === 0) throw new Error(`No station's name contains "${query}".`);
  showStations(items);
}

export function fetchStation(stationId) {
  return sendOperatorRequest('GET', `/operator/stations/${stationId}`);
}

export function getSelectedStationId() {
  return select.value;
}

export async function selectStation(stationId) {
  showStations([await fetchStation(stationId)]);
  searchInput.value = '';
}

export function setUpStationPicker(defaultStationId) {
  searchInput.addEventListener('input', () => reportOutcome(statusElement, searchStations));
  return reportOutcome(statusElement, () => selectStation(defaultStationId));
}
