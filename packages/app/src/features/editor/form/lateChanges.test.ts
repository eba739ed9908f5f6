import { describe, expect, it } from 'vitest';

import { anEntry, NOW } from '../../../../../../dev/record/builders';
import { createDateFormats } from '../../../format/dates';
import { describeLateChanges, moveLateChangesToThesis } from './lateChanges';

const dates = createDateFormats({ now: () => NOW, uses24Hours: true });
const savedEntry = anEntry();

describe('describeLateChanges', () => {
  it.each([
    [{ reading: '0' }, 'Reading 0'],
    [{ conviction: 5, weight: 'major' }, 'Conviction 5 of 5 · Major'],
    [{ horizon: '2027-06-01' }, 'Horizon 1 June 2027'],
    [{ reading: '90', counterpoint: 'A late doubt.' }, 'Reading 90\nCounterpoint: A late doubt.'],
  ])('describes %j', (changes, expected) => {
    expect(describeLateChanges(anEntry(changes), savedEntry, dates)).toBe(expected);
  });

  it.each([{ thesis: 'Notes stay editable.' }, { reading: ' 70 ' }, { counterpoint: '' }])('ignores %j', (changes) => {
    expect(describeLateChanges(anEntry(changes), savedEntry, dates)).toBe('');
  });

  it('ignores whitespace around an imported counterpoint', () => {
    const importedEntry = anEntry({ counterpoint: ' A strike.\n' });
    expect(describeLateChanges(importedEntry, importedEntry, dates)).toBe('');
  });
});

describe('moveLateChangesToThesis', () => {
  const entry = anEntry({ reading: '90', thesis: 'A new thesis.', tags: ['ferries'] });

  it('restores the saved forecast and keeps the notes', () => {
    expect(moveLateChangesToThesis(entry, savedEntry, dates)).toEqual({
      ...savedEntry,
      thesis: 'A new thesis.\n\nNot saved before the question settled:\nReading 90',
      tags: ['ferries'],
    });
  });

  it('adds the note once when a save is retried', () => {
    const movedEntry = moveLateChangesToThesis(entry, savedEntry, dates);
    expect(moveLateChangesToThesis(movedEntry, savedEntry, dates)).toEqual(movedEntry);
  });
});
