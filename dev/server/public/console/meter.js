import { formatWon } from './format.js';

/** Longer than the app's 3 s polling interval, so that the app shows the fueling state. */
const FUELING_DURATION_MS = 6_000;
const TICK_INTERVAL_MS = 50;

const amountElement = document.getElementById('meter-amount');
const volumeElement = document.getElementById('meter-volume');
const progressElement = document.getElementById('meter-progress');

function showReading({ litres, unitPrice, progress }) {
  amountElement.textContent = formatWon(Math.round(litres * unitPrice));
  volumeElement.textContent = `${litres.toFixed(3)} L`;
  progressElement.value = progress;
}

export function resetMeter() {
  showReading({ litres: 0, unitPrice: 0, progress: 0 });
}

/** Resolves with the litres dispensed, at `limitMillilitres` or when `signal` aborts. */
export function runMeter({ limitMillilitres, unitPrice, signal }) {
  const startTime = performance.now();
  return new Promise((resolve) => {
    const intervalId = setInterval(() => {
      const progress = Math.min(1, (performance.now() - startTime) / FUELING_DURATION_MS);
      const litres = Math.floor(limitMillilitres * progress) / 1000;
      showReading({ litres, unitPrice, progress });
      if (progress < 1 && !signal.aborted) return;
      clearInterval(intervalId);
      resolve(litres);
    }, TICK_INTERVAL_MS);
  });
}
