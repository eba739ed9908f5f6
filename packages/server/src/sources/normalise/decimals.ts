import Big from 'big.js';

/** Kept as the source wrote it until it is rounded, since in binary 0.285 × 100 falls short of 28.5. */
export type Decimal = Big.BigSource;

/** Halves round away from zero. Adding 0 turns -0 into 0. */
export const toWhole = (amount: Decimal): number => Big(amount).round(0, Big.roundHalfUp).toNumber() + 0;

export const toPoints = (price: Decimal): number => toWhole(Big(price).times(100));

/** Sizes can be fractional, and what is there never rounds to nothing. */
export const toCount = (size: Decimal): number => Math.max(1, toWhole(size));

export const otherSide = (price: Decimal): Decimal => Big(1).minus(price);
