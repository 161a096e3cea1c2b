export function PendingPurchaseRecovery(): null {
  return null;
}
