/** Xorshift. The search draws millions of numbers a second, and needs them only to repeat for a seed. */
export class Random {
  constructor(seed) {
    this.state = Int32Array.of(Math.imul(seed + 1, 0x9e3779b1) | 1);
  }

  /** Above 0 and below 1. */
  fraction() {
    let bits = this.state[0];
    bits ^= bits << 13;
    bits ^= bits >>> 17;
    bits ^= bits << 5;
    this.state[0] = bits;
    return ((bits >>> 2) + 0.5) / 2 ** 30;
  }

  /** A whole number from 0 to `count` - 1. */
  below(count) {
    return (this.fraction() * count) | 0;
  }
}
