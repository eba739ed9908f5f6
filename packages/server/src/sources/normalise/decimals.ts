import Big from 'big.js';

/** Kept as the source wrote it until it is rounded, since in binary 0.285 × 100 falls short of 28.5. */
export type Decimal = Big.BigSource;

const HUNDRED = Big(100);

/** Halves round away from zero. Adding 0 turns -0 into 0. */
export const toPoints = (price: Decimal): number => HUNDRED.times(price).round(0, Big.roundHalfUp).toNumber() + 0;

/** Halves are exact in binary, so a size needs no such care. */
export const toWhole = (size: Decimal): number => Math.round(Number(size));

/** Sizes can be fractional, and what is there never rounds to nothing. */
export const toCount = (size: Decimal): number => Math.max(1, toWhole(size));

export const otherSide = (price: Decimal): Decimal => Big(1).minus(price);
