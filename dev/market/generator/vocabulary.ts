import type { Dice } from '../dice';

import { capitalize, range } from 'es-toolkit';

const words = (list: string) => list.trim().split(/,\s+/);

const SYLLABLES = words(`al, an, ar, bel, bor, bra, cal, cor, da, del, dor, el, en, fal, fen, gar, gil, ha, hol, is, ja,
  kar, kel, la, lin, lo, mar, mel, mon, na, nor, o, pel, per, quin, ra, ren, ros, sa, sel, ta, tor, ul, val, ven, wen, za`);

const GIVEN_NAMES = words(`Ada, Amir, Anouk, Bea, Bruno, Chidi, Clara, Dev, Edith, Elias, Farah, Felix, Greta, Hugo,
  Imani, Inés, Jonas, Kenji, Leila, Lucas, Maeve, Mateo, Nadia, Noah, Olu, Pia, Rafael, Rosa, Søren, Tess, Wei, Zofia`);

const LISTS = {
  mascot: words('Albion, Athletic, City, Comets, Falcons, Foxes, Mariners, Rangers, Rovers, United, Wanderers, Wolves'),
  trade: words('Airways, Bank, Biotech, Energy, Foods, Freight, Labs, Mining, Motors, Networks, Robotics, Systems'),
  office: words('attorney general, chancellor, governor, mayor, party leader, premier, senator, speaker, treasurer'),
  policy: words(`carbon tax, childcare, data protection, electoral reform, fisheries, housing, immigration, land reform,
    minimum wage, pensions, rail, school funding, tariff, water rights`),
  statistic: words(`car sales, consumer confidence, core inflation, exports, factory orders, house prices, job openings,
    productivity, rents, retail sales, unemployment, wage growth`),
  weather: words('Highest temperature, Lowest temperature, Peak wind speed, Rainfall, Snowfall, Sunshine'),
  invention: words(`driverless taxi, folding phone, humanoid robot, language model, lunar lander, quantum computer,
    reusable rocket, solid-state battery, space telescope, tidal turbine`),
  illness: words('asthma, dengue, diabetes, influenza, malaria, measles, migraine, norovirus, whooping cough'),
  prize: words('Album, Animation, Debut, Director, Documentary, Drama, Novel, Screenplay, Series, Song'),
  adjective: words('Broken, Distant, Gilded, Hidden, Hollow, Last, Northern, Paper, Quiet, Restless, Silver, Wild'),
  noun: words('Atlas, Crossing, Garden, Harbour, Kingdom, Lantern, Letter, Orchard, River, Season, Signal, Tide'),
  sport: words('baseball, basketball, cricket, cycling, football, golf, hockey, rugby, snooker, tennis, volleyball'),
  transport: words('airport, ferry, metro, rail, tram'),
};

/** Tens of thousands of different words, as people and places give a real catalogue. */
const coinName = (dice: Dice) =>
  capitalize(
    range(dice.whole(2, 3))
      .map(() => dice.pick(SYLLABLES))
      .join(''),
  );

/** Fills `{name}`, `{person}` and the lists' own names, and leaves any other gap for later. */
export function fillWords(template: string, dice: Dice): string {
  return template.replace(/\{(\w+)\}/g, (gap, kind: string) => {
    if (kind === 'name') return coinName(dice);
    if (kind === 'person') return `${dice.pick(GIVEN_NAMES)} ${coinName(dice)}`;
    return kind in LISTS ? dice.pick(LISTS[kind as keyof typeof LISTS]) : gap;
  });
}

export const RULE_CLAUSES = [
  'The source is the first official publication by the {name} Institute, and later revisions are not taken into account.',
  'If that source is unavailable for more than seven days, a consensus of credible reporting is used in its place.',
  'If the event is postponed by up to two weeks, the question stays open until it has taken place.',
  'If it is cancelled, or postponed for longer, every outcome that is still open resolves at a fair price.',
  'Figures are compared at the precision at which they are published, and no further rounding is applied.',
  'In a tie, the outcome named first in the official record resolves Yes and the others resolve No.',
  'Leaks, projections and statements by unnamed officials do not count, however widely they are reported.',
  'The question closes early once the result is beyond doubt, and settles on the next working day.',
  'All times are local to {name} unless stated otherwise, and a day ends at one minute before midnight.',
  'An appeal or recount that begins after the result has been certified has no effect on the resolution.',
  'Employees of the source agency, and anyone who holds its figures before they are published, may not take part.',
  'Where the title and this rule disagree, the rule decides, and any clarification is added to it with its date.',
];
