interface Entry<Item> {
  item: Item;
  next: Entry<Item> | undefined;
}

/** A bucket spans 128 seconds of cost, which is less than any change and ride together. */
const BUCKET_SHIFT = 7;

/**
 * An approximate priority queue (Dial, 1969). It orders the buckets but not the items within one, and so takes constant
 * time where a binary heap would not.
 */
export class BucketQueue<Item> {
  private readonly buckets: (Entry<Item> | undefined)[] = [];
  /** Every bucket below this is empty. */
  private minBucket = 0;
  private size = 0;

  /** `cost` must be a non-negative integer. */
  push(item: Item, cost: number): void {
    const bucket = cost >> BUCKET_SHIFT;
    const { buckets } = this;
    if (bucket >= buckets.length) buckets.length = bucket * 2 + 1;
    buckets[bucket] = { item, next: buckets[bucket] };
    if (this.size++ === 0 || bucket < this.minBucket) this.minBucket = bucket;
  }

  /** Removes an item of the lowest bucket. Returns undefined if that bucket starts above `maxCost`. */
  pop(maxCost: number): Item | undefined {
    const { buckets } = this;
    const maxBucket = this.size > 0 ? maxCost >> BUCKET_SHIFT : -1;
    for (let bucket = this.minBucket; bucket <= maxBucket; bucket++) {
      const entry = buckets[bucket];
      if (!entry) continue;
      buckets[bucket] = entry.next;
      this.minBucket = bucket;
      this.size--;
      return entry.item;
    }
    return undefined;
  }
}
