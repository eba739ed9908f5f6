import type { Flag } from '@foreword/domain/dossier';

import { formatCount, plural } from '../format/numbers';

export const dossiers = {
  summary: (open: number, settled: number) => `${formatCount(open)} open · ${formatCount(settled)} settled`,
  private: 'Only on this device',
  count: (count: number) => plural(count, 'dossier'),
  search: 'Search your dossiers',
  show: 'Show',
  stages: { open: 'Open', settled: 'Settled' },
  tag: 'Tag',
  anyTag: 'Any tag',
  sortBy: 'Sort by',
  sortedBy: (order: string) => `Sort by: ${order}`,
  orders: { horizon: 'Horizon', updated: 'Updated' },

  empty: 'No dossiers yet. Open one from any question.',
  emptyHint: 'A dossier holds your forecast, your reasons and the case against them.',
  browse: 'Find a question',
  none: { open: 'No open dossiers', settled: 'No settled dossiers' },
  noneHint: { open: 'Open one from any question.', settled: 'A dossier moves here when its question resolves.' },
  noMatch: { open: 'No open dossier matches', settled: 'No settled dossier matches' },
  noMatchHint: 'Try fewer words, or another tag.',
  showOthers: {
    open: (count: number) => `Show ${formatCount(count)} open`,
    settled: (count: number) => `Show ${formatCount(count)} settled`,
  },

  conviction: (level: number) => `Conviction ${level}`,
  market: (price: string) => `Market ${price}`,
  error: (error: string) => `Error ${error}`,
  notScored: 'Not scored',
  afterClose: 'Written after the close',
  unseen: 'New',
  moreTags: (count: number) => `+${count}`,
  flags: {
    unlisted: 'No longer listed',
    resultCorrected: 'Result corrected',
    resultWithdrawn: 'Result withdrawn',
    ruleChanged: 'Rule changed',
    marketMoved: 'Market moved',
    pastHorizon: 'Past horizon',
  } satisfies Record<Flag, string>,

  actions: 'Dossier actions',
  openQuestion: 'Open the question',
  markVoid: 'Mark void',
  markedVoid: 'Marked void. It is now under Settled.',
  undoVoid: 'Undo void',
  delete: 'Delete',
  deleted: 'Dossier deleted',
  confirmDelete: (title: string) => ({
    title: 'Delete this dossier?',
    body: `Your readings, notes and clippings on “${title}” will be deleted from this device. This cannot be undone.`,
    action: 'Delete dossier',
  }),

  settledNews: (count: number) => `${plural(count, 'dossier has', 'dossiers have')} settled since you last looked.`,
  justSettled: (count: number) => `${plural(count, 'new result')} in your dossiers`,
  seeSettled: 'See how',
  draft: (title: string) => `Unsaved draft: ${title}`,
  resumeDraft: 'Resume',
  setAside: (count: number) =>
    `${plural(count, 'stored record')} could not be read and ${count === 1 ? 'has' : 'have'} been set aside, unchanged. Everything else is here.`,

  unopened: {
    failed: {
      title: 'Your dossiers could not be opened',
      body: 'Nothing has been changed or deleted. Try again, or restart the phone.',
    },
    newerFormat: {
      title: 'Your dossiers need a newer Foreword',
      body: 'A later version stored them, so this one leaves them untouched. Update the app to open them.',
    },
  },
  failures: {
    diskFull: 'This device is out of space, so nothing was changed. Free some and try again.',
    tooLarge: 'This is too long to store. Shorten it and try again.',
    locked: 'The question has settled, so the forecast can no longer change.',
    other: 'The device’s storage refused the change. Try again.',
  },
};
