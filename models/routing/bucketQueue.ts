import { INFINITE_COST } from './costs';
import { NONE } from './stateGraph';

/** A bucket spans 256 seconds of cost. */
const BUCKET_SHIFT = 8;

/**
 * An approximate priority queue of states (Dial, 1969). It orders the buckets but not the states within one, and so
 * takes constant time where a binary heap would not.
 */
export class BucketQueue {
  /** Each bucket is a linked list of entries. */
  private readonly firstEntries = new Int32Array((INFINITE_COST >> BUCKET_SHIFT) + 1).fill(NONE);
  private readonly nextEntries: number[] = [];
  private readonly entryStates: number[] = [];
  private entryCount = 0;
  /** Every bucket outside this inclusive range is empty. */
  private minBucket = this.firstEntries.length;
  private maxBucket = 0;

  clear(): void {
    this.firstEntries.fill(NONE, this.minBucket, this.maxBucket + 1);
    this.entryCount = 0;
    this.minBucket = this.firstEntries.length;
    this.maxBucket = 0;
  }

  /** `cost` must be between 0 and INFINITE_COST. */
  push(state: number, cost: number): void {
    const bucket = cost >> BUCKET_SHIFT;
    const entry = this.entryCount++;
    this.entryStates[entry] = state;
    this.nextEntries[entry] = this.firstEntries[bucket]!;
    this.firstEntries[bucket] = entry;
    if (bucket < this.minBucket) this.minBucket = bucket;
    if (bucket > this.maxBucket) this.maxBucket = bucket;
  }

  /** Removes a state of the lowest bucket. Returns NONE if no bucket that holds a state starts at or below `maxCost`. */
  pop(maxCost: number): number {
    const { firstEntries } = this;
    const lastBucket = Math.min(this.maxBucket, maxCost >> BUCKET_SHIFT);
    for (let bucket = this.minBucket; bucket <= lastBucket; bucket++) {
      const entry = firstEntries[bucket]!;
      if (entry === NONE) continue;
      firstEntries[bucket] = this.nextEntries[entry]!;
      this.minBucket = bucket;
      return this.entryStates[entry]!;
    }
    return NONE;
  }
}
