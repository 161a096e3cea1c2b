export function OrderWatcher(): null {
  return null;
}
