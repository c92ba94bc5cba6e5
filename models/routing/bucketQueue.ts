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
    for (; this.size > 0 && this.minBucket <= maxCost >> BUCKET_SHIFT; this.minBucket++) {
      const entry = this.buckets[this.minBucket];
      if (!entry) continue;
      this.buckets[this.minBucket] = entry.next;
      this.size--;
      return entry.item;
    }
    return undefined;
  }
}
