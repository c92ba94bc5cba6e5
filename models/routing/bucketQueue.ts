/** A bucket spans 256 seconds of cost, which is less than any change and ride together. */
const BUCKET_SHIFT = 8;

/**
 * An approximate priority queue (Dial, 1969). It orders the buckets but not the items within one, and so takes constant
 * time where a binary heap would not.
 */
export class BucketQueue<Item> {
  size = 0;
  private readonly buckets: (Item[] | undefined)[] = [];
  /** Every bucket below this is empty. */
  private minIndex = 0;

  /** `cost` must be a non-negative integer. */
  push(item: Item, cost: number): void {
    const index = cost >> BUCKET_SHIFT;
    const { buckets } = this;
    if (index >= buckets.length) buckets.length = index * 2 + 1;
    (buckets[index] ??= []).push(item);
    if (this.size++ === 0 || index < this.minIndex) this.minIndex = index;
  }

  /** Returns the cost at which the lowest bucket starts, or Infinity if the queue is empty. */
  peekCost(): number {
    if (this.size === 0) return Infinity;
    while (!this.buckets[this.minIndex]) this.minIndex++;
    return this.minIndex << BUCKET_SHIFT;
  }

  /** Removes the items of the lowest bucket. */
  popBucket(): Item[] {
    if (this.peekCost() === Infinity) return [];
    const items = this.buckets[this.minIndex]!;
    this.buckets[this.minIndex] = undefined;
    this.size -= items.length;
    return items;
  }
}
