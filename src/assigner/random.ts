/** Gives the next number of a repeatable stream, at least 0 and below 1. */
export type Random = () => number;

const MODULUS = 2 ** 31 - 1;
const MULTIPLIER = 48271;

/** Lehmer's generator. Its products stay below 2^53, so every engine gives the same stream. */
export function seededRandom(seed: number): Random {
  let state = (Math.abs(Math.trunc(seed)) % (MODULUS - 1)) + 1;
  const next = () => {
    state = (state * MULTIPLIER) % MODULUS;
    return state / MODULUS;
  };
  // Neighbouring seeds start with nearly the same number.
  next();
  return next;
}
