import { expect, it, vi } from 'vitest';
import { deviceBrightness } from '../brightness';

const display = vi.hoisted(() => ({ brightness: 0, isKeptAwake: false }));

vi.mock('react-native', () => ({ Platform: { OS: 'ios' } }));
vi.mock('expo-brightness', () => ({
  getBrightnessAsync: async () => display.brightness,
  setBrightnessAsync: async (brightness: number) => (display.brightness = brightness),
}));
vi.mock('expo-keep-awake', () => ({
  activateKeepAwakeAsync: async () => (display.isKeptAwake = true),
  deactivateKeepAwake: async () => (display.isKeptAwake = false),
}));

it("restores the user's brightness after calls that were not awaited", async () => {
  display.brightness = 0.3;

  void deviceBrightness.raiseBrightness();
  void deviceBrightness.restoreBrightness();
  void deviceBrightness.raiseBrightness();
  await deviceBrightness.restoreBrightness();

  expect(display).toEqual({ brightness: 0.3, isKeptAwake: false });
});

it('stays at full brightness until every raise has been restored', async () => {
  display.brightness = 0.3;
  await deviceBrightness.raiseBrightness();
  await deviceBrightness.raiseBrightness();

  await deviceBrightness.restoreBrightness();
  expect(display).toEqual({ brightness: 1, isKeptAwake: true });

  await deviceBrightness.restoreBrightness();
  expect(display).toEqual({ brightness: 0.3, isKeptAwake: false });
});
