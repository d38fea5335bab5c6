import {createHash} from 'node:crypto';

/** A sequence of random choices that depends only on the seed. */
export class Random {
  private readonly seed: number;
  private drawCount = 0;

  constructor(seed: number) {
    this.seed = seed;
  }

  /** Returns an integer from 0 to `limit - 1`. */
  pickInteger(limit: number) {
    const hash = createHash('sha256').update(`${this.seed}:${this.drawCount++}`);
    return hash.digest().readUInt32BE() % limit;
  }

  /** Returns undefined for an empty list. */
  pickItem<Item>(items: readonly Item[]) {
    return items[this.pickInteger(items.length)];
  }

  pickWeightedKey<Key extends string>(weights: Partial<Record<Key, number>>) {
    const keys = Object.keys(weights) as Key[];
    return this.pickItem(keys.flatMap(key => Array<Key>(weights[key] ?? 0).fill(key)));
  }
}
