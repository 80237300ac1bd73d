export interface Random {
  between(low: number, high: number): number;
  chance(probability: number): boolean;
  /** Bell-shaped around 0, with this standard deviation. */
  noise(deviation: number): number;
}

/** The same seed gives the same numbers on every platform: a Weyl sequence through MurmurHash3's finaliser. */
export function seededRandom(seed: number): Random {
  let state = Math.imul(seed, 0x2545f491);
  const bits = () => {
    state = (state + 0x9e3779b9) | 0;
    let mixed = Math.imul(state ^ (state >>> 16), 0x85ebca6b);
    mixed = Math.imul(mixed ^ (mixed >>> 13), 0xc2b2ae35);
    return (mixed ^ (mixed >>> 16)) >>> 0;
  };
  return {
    between: (low, high) => low + ((high - low) * bits()) / 2 ** 32,
    chance: (probability) => bits() / 2 ** 32 < probability,
    noise(deviation) {
      // The sum of four random bytes has mean 510 and deviation 147.8, and costs one draw.
      const word = bits();
      const sum = (word & 255) + ((word >>> 8) & 255) + ((word >>> 16) & 255) + (word >>> 24);
      return ((sum - 510) / 147.8) * deviation;
    },
  };
}
