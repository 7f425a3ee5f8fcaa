export interface Random {
  /** Returns a uniform value in [min, max), by default [0, 1). */
  getUniform(min?: number, max?: number): number;
  /** Returns a normally distributed value with a mean of 0. */
  getGaussian(standardDeviation?: number): number;
}

/** Creates a generator that yields the same sequence for the same integer seed. */
export function createRandom(seed: number): Random {
  let counter = seed | 0;

  // A golden-ratio counter passed through the MurmurHash3 finalizer, so adjacent seeds diverge.
  function getUniform(min = 0, max = 1): number {
    counter = (counter + 0x9e3779b9) | 0;
    let bits = Math.imul(counter ^ (counter >>> 16), 0x85ebca6b);
    bits = Math.imul(bits ^ (bits >>> 13), 0xc2b2ae35);
    return min + (((bits ^ (bits >>> 16)) >>> 0) / 2 ** 32) * (max - min);
  }

  // The Box-Muller transform.
  function getGaussian(standardDeviation = 1): number {
    const radius = Math.sqrt(-2 * Math.log(1 - getUniform()));
    return standardDeviation * radius * Math.cos(getUniform(0, 2 * Math.PI));
  }

  return { getUniform, getGaussian };
}
