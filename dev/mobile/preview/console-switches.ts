import type { FakeServices } from '../fakes/fake-services';

interface ConsoleSwitches {
  isOffline: boolean;
  isLocationDenied: boolean;
  isMapFailing: boolean;
  billingOutcome: FakeServices['billing']['outcome'];
}

function applySwitches(fakes: FakeServices, switches: ConsoleSwitches): void {
  fakes.connectivity.setIsOnline(!switches.isOffline);
  fakes.location.permission = switches.isLocationDenied ? 'denied' : 'granted';
  fakes.location.requestAnswer = fakes.location.permission;
  fakes.map.isAvailable = !switches.isMapFailing;
  fakes.billing.outcome = switches.billingOutcome;
  // On a phone these change in Settings, after which the app returns to the foreground.
  document.dispatchEvent(new Event('visibilitychange'));
}

/** Lets the dev console, which embeds the preview, control the fakes. */
export function listenToConsoleSwitches(fakes: FakeServices): void {
  window.addEventListener('message', ({ source, data }) => {
    if (source === window.parent && data?.type === 'previewSwitches')
      applySwitches(fakes, data.switches);
  });
  window.parent.postMessage({ type: 'previewReady' }, '*');
}
