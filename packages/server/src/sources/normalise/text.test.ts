import { expect, test } from 'vitest';

import { plainLine, plainText } from './text';

test.each([
  ['Will the **high in Leeds** be >30°?', 'Will the high in Leeds be >30°?'],
  ['The *final* and __official__ `count`, _as published_.', 'The final and official count, as published.'],
  ['<p>First.</p><p>Second<br/>and <b class="x">third</b>.</p>', 'First.\n\nSecond\nand third.'],
  ['<ul><li>One</li><li>Two</li></ul>', 'One\nTwo'],
  ['Before<script>alert(1)</script> after<img src=x>', 'Before after'],
  [
    'See [the agency](https://agency.example/a_(b)) or <https://agency.example>.',
    'See the agency or https://agency.example.',
  ],
  ['## Terms\r\n\r\n\r\n\r\nS&amp;P&nbsp;500 ', 'Terms\n\nS&P 500'],
  ['  Too   many \t spaces \n here\u200b\u0000\u202e ', 'Too many spaces\nhere'],
])('%j is reduced to its words', (source, words) => {
  expect(plainText(source)).toBe(words);
});

test.each([
  'A move of <25 bps or >50 bps',
  'If A<B and C>D',
  '>92°',
  '#1 on the chart, ~5 to ~6 weeks',
  '2*3*4, or 2 * 3 * 4',
  'Will he say f**k or s**t?',
  'The field total_votes_cast',
  'AT&T; R&D',
  '1. First\n2. Second\n\n- A point',
  'The winner [sic](as announced)',
  'https://agency.example/a_b_c?x=1&copy=2',
  'Kalshi is not the league. Polymarket will clarify.',
  'It is decided by Kalshi.The decision is final.',
])('%j is not markup, and stays as it is', (text) => {
  expect(plainText(text)).toBe(text);
});

test.each([
  ['See https://kalshi.com/markets/rain.', 'See [link removed].'],
  ['(at xtracker.polymarket.com), daily', '(at [link removed]), daily'],
  ['Map: https://polymarket-upload.s3.example.com/a+b.jpg\nNext', 'Map: [link removed]\nNext'],
  ['Write to help@kalshi.com or visit WWW.KALSHI.COM!', 'Write to [link removed] or visit [link removed]!'],
  ['[Polymarket.com](https://polymarket.com/event/1)', '[link removed]'],
  ['https://kal\u200bshi&#46;com/x', '[link removed]'],
  ['https://agency.example/a,https://kalshi.com/b', '[link removed]'],
])("a venue's address is removed from %j", (source, text) => {
  expect(plainText(source)).toBe(text);
});

test('a title is one line', () => {
  expect(plainLine(' Who wins\n\nthe race? ')).toBe('Who wins the race?');
});

test('text far longer than any rule is cut short', () => {
  expect(plainText('word '.repeat(1_000_000))).toHaveLength(20_001);
});
