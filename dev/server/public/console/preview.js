import { config } from './api.js';
import { waitMilliseconds } from './delay.js';

const PHONE_HEIGHT_PX = 864;
const PAGE_PADDING_PX = 16;
const PROBE_INTERVAL_MS = 1_000;

const iframe = document.getElementById('preview');
const switchForm = document.getElementById('switches');
const bundlingNote = document.getElementById('bundling-note');
const previewOrigin = new URL(config.previewUrl).origin;

function scalePhone() {
  const scale = Math.min(1, (window.innerHeight - 2 * PAGE_PADDING_PX) / PHONE_HEIGHT_PX);
  document.body.style.setProperty('--phone-scale', scale);
}

function sendSwitches() {
  const values = new FormData(switchForm);
  const switches = {
    isOffline: values.has('isOffline'),
    isLocationDenied: values.has('isLocationDenied'),
    isMapFailing: values.has('isMapFailing'),
    billingOutcome: values.get('billingOutcome'),
  };
  iframe.contentWindow.postMessage({ type: 'previewSwitches', switches }, previewOrigin);
}

async function isPreviewReachable() {
  try {
    await fetch(config.previewUrl, { mode: 'no-cors', headers: { accept: 'text/html' } });
    return true;
  } catch {
    return false;
  }
}

async function loadPreview() {
  while (!(await isPreviewReachable())) await waitMilliseconds(PROBE_INTERVAL_MS);
  // The load event waits for the app's script, and so for the bundler.
  iframe.addEventListener('load', () => bundlingNote.remove());
  iframe.src = config.previewUrl;
}

export function setUpPreview() {
  scalePhone();
  window.addEventListener('resize', scalePhone);
  switchForm.addEventListener('change', sendSwitches);
  window.addEventListener('message', ({ origin, data }) => {
    if (origin === previewOrigin && data?.type === 'previewReady') sendSwitches();
  });
  loadPreview();
}
