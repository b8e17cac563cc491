import { createHash } from 'node:crypto';

export class SeededRandom {
  private drawCount = 0;

  constructor(private readonly seed) {}

  /** Uniform in [0, 1). */
  getNumber() {
    return createHash('sha256').update(`${this.seed} ${this.drawCount++}`).digest().readUInt32BE() / 2 ** 32;
  }

  getBoolean(probability) {
    return this.getNumber() < probability;
  }

  /** Returns undefined for an empty list. */
  pickItem(items) {
    return items[Math.floor(this.getNumber() * items.length)];
  }

  /** Picks a key of `weights` in proportion to its integer value. */
  pickKey(weights) {
    return this.pickItem(Object.entries(weights).flatMap(([key, weight]) => Array(weight).fill(key)));
  }
}
