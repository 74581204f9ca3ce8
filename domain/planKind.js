/** unknown, lapsed, subscribed, trial, or included when there is nothing to buy. */
export function planKind(entitlement) {
  if (!entitlement) return 'unknown';
  if (!entitlement.active) return 'lapsed';
  if (entitlement.productId) return 'subscribed';
  return entitlement.expiresAt ? 'trial' : 'included';
}
