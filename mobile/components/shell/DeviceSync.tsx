export function DeviceSync(): null {
  return null;
}
