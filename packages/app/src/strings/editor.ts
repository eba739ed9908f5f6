import type { Fault } from '@foreword/domain/dossier';

import { LIMITS } from '@foreword/domain/dossier';
import { formatCount, plural } from '../format/numbers';

const tooLong = (limit: number) => `This is over ${formatCount(limit)} characters. Shorten it to save.`;

const faults: Record<Fault, string> = {
  readingMissing: 'Give a reading from 0 to 100.',
  readingNotWhole: 'Use a whole number from 0 to 100, such as 70.',
  readingOutOfRange: 'A reading runs from 0 to 100.',
  horizonPast: 'Choose today or a later day.',
  thesisTooShort: `Say why you think so, in at least ${LIMITS.shortestThesis} characters.`,
  counterpointMissing: 'Write the case against your reading before you save.',
  proseTooLong: tooLong(LIMITS.prose),
  noteTooLong: tooLong(LIMITS.note),
  titleMissing: 'Give this citation a title.',
  titleTooLong: tooLong(LIMITS.citationTitle),
  addressNotWeb: 'Use a web address (http or https), such as example.org/page.',
  tagMissing: 'Give the tag a name.',
  tagTooLong: `A tag takes at most ${LIMITS.tagName} characters.`,
  tooManyCitations: `A dossier holds at most ${LIMITS.citations} citations.`,
  tooManyTags: `A dossier holds at most ${LIMITS.tags} tags.`,
  tooManyClippings: `A dossier holds at most ${LIMITS.clippings} clippings.`,
};

export const editor = {
  title: 'Dossier',
  menu: 'Dossier options',
  countOf: (count: number, limit: number) => `${formatCount(count)} of ${formatCount(limit)}`,
  faults,

  save: 'Save',
  saveNotes: 'Save notes',
  saved: 'Dossier saved',
  notesSaved: 'Notes saved',
  diskFull: 'This device is out of space. Your changes are still here: free some space, then save.',

  draft: {
    restored: (when: string) => `Unsaved draft from ${when}`,
    keep: 'Keep as a draft',
    kept: 'Draft kept. It is waiting in Dossiers.',
    discard: 'Discard',
    confirmDiscard: {
      title: 'Discard this draft?',
      body: 'Everything that you have not saved will be deleted, photos included.',
      action: 'Discard draft',
    },
  },
  leaving: {
    title: 'Discard your changes?',
    body: 'They are not saved yet. A draft keeps them for later, but is not scored.',
    discard: 'Discard changes',
    stay: 'Keep editing',
  },

  reading: {
    title: 'Your reading',
    field: 'Reading',
    lower: 'Lower the reading',
    raise: 'Raise the reading',
    lowEnd: '0 · No',
    middle: '50 · no call',
    highEnd: 'Yes · 100',
    accessibilityValue: (reading: number, side: string | undefined) =>
      `${reading}, ${side ? `calls ${side}` : 'no call'}`,
    youCall: 'You call ',
    noCall: 'You make no call',
    againstMarket(gap: number | null) {
      if (gap === null) return '.';
      return gap === 0 ? ', level with the market.' : `, ${Math.abs(gap)} ${gap > 0 ? 'above' : 'below'} the market.`;
    },
    stakes: (ifYes: string, ifNo: string) =>
      ifYes === ifNo ? `Error ${ifYes} either way.` : `Error ${ifYes} if it resolves Yes, ${ifNo} if No.`,
    changeSinceSave: (change: number, savedReading: number) =>
      `${change > 0 ? 'Up' : 'Down'} ${Math.abs(change)} from your saved reading of ${savedReading}.`,
  },
  market: {
    now: 'Market now',
    lastSeen: 'Last price',
    atSave: 'Market at save',
    nowPrice: (price: number) => `now ${price}`,
    wasPrice: (price: number) => `was ${price}`,
    age: (span: string) => `${span} old`,
    staleNow: (age: string) => `This price is ${age}, so a reading saved now is not compared with it.`,
    noneNow: 'There is no price, so a reading saved now is not compared with the market.',
    staleThen: (age: string) => `The price was ${age} at the time, so this reading is not compared with it.`,
    noneThen: 'There was no price at the time, so this reading is not compared with the market.',
  },
  conviction: {
    title: 'Conviction',
    words: { 1: 'A hunch', 2: 'Leaning', 3: 'Considered', 4: 'Firm', 5: 'Convinced' },
  },
  weight: {
    title: 'Weight',
    factors: { minor: '×½', standard: '×1', major: '×2' },
    effects: {
      minor: 'Counts half in your Reckoning',
      standard: 'Counts once in your Reckoning',
      major: 'Counts double in your Reckoning',
    },
  },
  horizon: {
    title: 'Horizon',
    hint: 'When you expect to know',
    named: (date: string) => `Horizon ${date}`,
    distance: (days: number) => (days > 0 ? `in ${plural(days, 'day')}` : `${plural(-days, 'day')} ago`),
  },
  thesis: { title: 'Thesis', placeholder: 'What do you expect, and why?', afterLock: 'Still yours to annotate' },
  counterpoint: {
    title: 'Counterpoint',
    placeholder: 'Suppose you turn out wrong. What happened?',
    locks: 'Locks when the question settles',
  },
  citations: {
    title: 'Citations',
    add: 'Add citation',
    fields: { title: 'Title', url: 'Web address', note: 'Note' },
    placeholders: { title: 'What is the source?', url: 'example.org/page', note: 'What does it tell you?' },
    optional: 'Optional',
    options: (title: string) => `Options for ${title}`,
    open: 'Open the page',
    edit: 'Edit citation',
    remove: 'Remove citation',
    removeTitle: 'Remove this citation?',
    removeBody: 'Its address and note go with it.',
  },
  page: {
    loading: 'Loading the page',
    failed: 'This page would not open',
    failedBody: 'Check the address and your connection.',
    insecureBody: 'Foreword opens only secure (https) pages, and this site may not offer one.',
  },
  tags: {
    title: 'Tags',
    chip: 'Tag',
    start: 'Add a tag',
    field: 'Tag name',
    add: 'Add',
    suggestion: (name: string) => `Add the tag ${name}`,
    remove: (name: string) => `Remove the tag ${name}`,
  },

  forecast: {
    reading: (reading: number | string) => `Reading ${reading}`,
    conviction: (conviction: number) => `Conviction ${conviction} of 5`,
    locked: (when: string) => `Locked ${when}`,
  },
  verdict: {
    right: 'You called it',
    wrong: 'It went the other way',
    noCall: 'You made no call',
    noCallBody: 'A reading of 50 counts towards your error, but not towards calls right.',
    yourReading: 'Your reading',
    marketThen: 'Market then',
    yourError: 'Your error',
    marketError: 'Market error',
    /** `lead` is the market's error minus the reader's, in points. */
    againstMarket(lead: number) {
      if (lead === 0) return 'You were level with the market.';
      const gap = plural(Math.abs(lead), 'point');
      return lead > 0 ? `You were ${gap} closer than the market.` : `The market was ${gap} closer.`;
    },
  },
  revisions: {
    title: 'Readings',
    market: (price: string) => `market ${price}`,
    scored: 'Scored',
    first: 'First',
    latest: 'Latest',
    afterClose: 'After the close',
    newCounterpoint: 'Counterpoint changed',
    stalePrice: (age: string) => `Price ${age}`,
    showEarlier: 'Show earlier readings',
    savedAt: (when: string) => `Saved ${when}`,
    afterCloseBody: 'This was saved after the close, so it is kept but not scored.',
  },
  rule: { before: 'Rule when you opened this dossier', after: 'Rule now' },

  unscored: {
    void: 'The question ended without a Yes or a No, so it is left out of your Reckoning.',
    afterClose: (when: string) => `The question closed on ${when}, before your first reading was saved.`,
  },
  news: {
    closed: {
      title: 'This question has closed',
      body: 'A forecast saved now is kept and marked “after the close”. It is not scored unless the question reopens.',
    },
    draftOnly: {
      title: 'Settled before you saved',
      body: 'A settled question takes no new dossier. Everything you wrote stays here as a draft until you discard it.',
    },
    voided: {
      title: 'You marked this void',
      body: 'It is left out of your Reckoning, unless the question returns and resolves.',
    },
    unlisted: (source: string) =>
      `${source} has dropped this question. The dossier stays open in case it returns, unless you mark it void.`,
    resultCorrected: (source: string) => `${source} changed its result. Your Reckoning follows the new one.`,
    resultWithdrawn: (source: string) =>
      `${source} took its result back. Your forecast stays locked, and is not scored until there is another.`,
    ruleChanged: (source: string) => `${source} reworded the rule after you opened this dossier.`,
    compareRules: 'Compare the rules',
  },
  late: {
    title: 'Settled before you saved',
    body: 'These changes came too late for the forecast. Saving adds them to the end of your thesis as a note.',
    leaveOut: { title: 'Leave these changes out?', body: 'They will not be kept anywhere.', action: 'Leave them out' },
    noteHeading: 'Not saved before the question settled:',
  },
  alreadySettled: { title: 'This question has settled', body: 'A settled question takes no new dossier.' },
};
