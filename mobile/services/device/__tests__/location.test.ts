import { getCurrentPositionAsync } from 'expo-location';
import { expect, it, vi } from 'vitest';
import { deviceLocation } from '../location';

vi.mock('expo-location', () => ({
  getCurrentPositionAsync: vi.fn(async () => ({ coords: { latitude: 37.5, longitude: 127.03 } })),
}));

it("reads the position without Android's location settings dialog", async () => {
  await deviceLocation.getCurrentPosition();

  expect(getCurrentPositionAsync).toHaveBeenCalledWith({ mayShowUserSettingsDialog: false });
});
