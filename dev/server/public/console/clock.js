import { sendRequest } from './api.js';
import { reportOutcome } from './status.js';

const timeElement = document.getElementById('clock-time');
const statusElement = document.getElementById('clock-status');
const timeFormat = new Intl.DateTimeFormat('en-GB', {
  dateStyle: 'medium',
  timeStyle: 'medium',
  timeZone: 'Asia/Seoul',
});

export function showTime(time) {
  timeElement.dateTime = time;
  timeElement.textContent = `${timeFormat.format(new Date(time))} in Seoul`;
}

async function advanceClock(advanceSeconds) {
  const { now } = await sendRequest('POST', '/dev/clock', { body: { advanceSeconds } });
  showTime(now);
}

async function runJobs() {
  const { now } = await sendRequest('POST', '/dev/jobs/run');
  return `Jobs finished: ${timeFormat.format(new Date(now))}`;
}

export function setUpClock() {
  for (const button of document.querySelectorAll('#clock-controls [value]')) {
    button.addEventListener('click', () =>
      reportOutcome(statusElement, () => advanceClock(Number(button.value))),
    );
  }
  document
    .getElementById('run-jobs')
    .addEventListener('click', () => reportOutcome(statusElement, runJobs));
}
