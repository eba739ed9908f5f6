import { uniformFloat64 } from 'pure-rand/distribution/uniformFloat64';
import { xoroshiro128plus } from 'pure-rand/generator/xoroshiro128plus';

export type Dice = ReturnType<typeof createDice>;

/** Chance that repeats: the same seed gives the same throws on every machine. */
export function createDice(...seed: (string | number)[]) {
  const hash = [...seed.join('/')].reduce((sum, letter) => Math.imul(sum ^ letter.charCodeAt(0), 16_777_619), 1);
  const generator = xoroshiro128plus(hash);
  // The first throws from neighbouring seeds are alike.
  generator.jump();

  const between = (low: number, high: number) => low + uniformFloat64(generator) * (high - low);
  const whole = (low: number, high: number) => Math.floor(between(low, high + 1));
  const normal = () => Math.sqrt(-2 * Math.log(1 - between(0, 1))) * Math.cos(between(0, 2 * Math.PI));

  return {
    between,
    whole,
    normal,
    chance: (probability: number) => between(0, 1) < probability,
    pick: <Item>(items: readonly Item[]) => items[whole(0, items.length - 1)] as Item,
    /** Mostly near `median`, now and then many times it, as sizes and volumes are. */
    skewed: (median: number, spread: number) => median * Math.exp(normal() * spread),
  };
}
