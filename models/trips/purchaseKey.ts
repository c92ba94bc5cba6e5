import type { Purchase } from './records';

/** Equal for two purchases that differ at most in `isBought`. */
export function getPurchaseKey(purchase: Purchase): string {
  const item = purchase.kind === 'stopover_ticket' ? purchase.segmentIds.join() : purchase.productId;
  return `${purchase.startDate} ${item}`;
}
