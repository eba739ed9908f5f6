import { expect, it } from 'vitest';

import { outcomeName } from './question';

it.each([
  ['Fed decision in March?', 'Cut 25 bps', null, 'Cut 25 bps'],
  ['Will Norway win the relay?', 'Norway', null, undefined],
  ['Will turnout pass 65%?', '5%', null, '5%'],
  ['Denver at Pittsburgh', 'Denver', null, 'Denver'],
  ['Final: Leeds v York', 'York', { yes: 'York', no: 'Leeds' }, 'York'],
  ['Leeds v York: To Advance', 'York · To Advance', { yes: 'York', no: 'Leeds' }, 'York'],
  ['Leeds v York', 'York · To Advance', { yes: 'York', no: 'Leeds' }, 'York · To Advance'],
])('under %j names the outcome %j only if the title leaves it open', (title, outcomeLabel, sideNames, expected) => {
  expect(outcomeName({ title, outcomeLabel, sideNames })).toBe(expected);
});
