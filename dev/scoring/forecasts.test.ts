import { describe, expect, it } from 'vitest';

import { dossiersFromCsv } from './forecasts';
import { reportOn } from './report';

const CLEAN = `date,title,reading,market,result
2024-07-15,"Ferry sails, at last?",80,60,no
2024-07-16,Pier reopens?,30,,no
2024-09-15,Regatta held?,90,70,yes
2024-09-16,Tunnel approved?,55,50,void
`;
const report = (csv) => reportOn(dossiersFromCsv(csv));

describe('scoring a CSV file', () => {
  it('gives rows their weights and convictions in turn', () => {
    const { rows, overall, byConviction, byMonth, againstMarket } = report(CLEAN);
    expect(rows).toBe(4);
    expect(overall).toMatchObject({ scored: 3, weightSum: 3.5, averageError: expect.closeTo(0.9 / 3.5, 12) });
    expect(byConviction.map(({ scored }) => scored)).toEqual([1, 1, 1, 0, 0]);
    expect(byMonth.map(({ month }) => month)).toEqual(['2024-07', '2024-09']);
    expect(againstMarket).toMatchObject({ scored: 2, readerCloser: 1, marketCloser: 1 });
  });

  it('reads the file the same once a spreadsheet has saved it', () => {
    const saved = `\uFEFFMy forecasts;;;;\n\n${CLEAN.toUpperCase().replaceAll(',', ';').replace(';80;', '; 80% ;')};;;;\n`;
    expect(report(saved.replaceAll('\n', '\r\n'))).toEqual(report(CLEAN));
  });

  it.each([
    [CLEAN.replace(',80,', ',0.8,'), 'Row 1: reading is "0.8", and must be a whole number from 0 to 100.'],
    [CLEAN.replace(',30,', ',,'), 'Row 2: reading is ""'],
    [CLEAN.replace('2024-09-15', '01/02/2024'), 'Row 3: date is "01/02/2024"'],
    [CLEAN.replace('reading', 'forecast'), 'No row names the columns'],
    [CLEAN.replace('last?"', 'last?'), 'Quoted field unterminated'],
  ])('names what is wrong with a bad file (%#)', (csv, message) => {
    expect(() => report(csv)).toThrow(message);
  });
});
