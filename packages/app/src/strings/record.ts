import { formatBytes, formatCount, plural } from '../format/numbers';

const formatDossierCount = (count: number) => plural(count, 'dossier');

export const record = {
  section: {
    title: 'Your record',
    note: 'Dossiers are kept only on this device, and out of its cloud backup. A backup saved elsewhere is your only spare copy.',
    unavailable: ({ title, body }: { title: string; body: string }) => `${title}. ${body}`,
  },

  stages: {
    writing: 'Writing dossiers',
    packing: 'Packing the backup',
    saving: 'Saving the file',
    opening: 'Opening the file',
    checking: 'Checking the file',
    comparing: 'Comparing it with this device',
    reviewing: 'Waiting for your choice',
    unpacking: 'Unpacking photos',
    storing: 'Storing dossiers',
    deleting: 'Deleting dossiers, drafts and photos',
  },
  starting: 'Getting ready',

  backup: {
    label: 'Back up',
    never: 'No backup yet',
    last: (when: string) => `Last backup: ${when}`,
    changedSince: (count: number) => `${formatDossierCount(count)} saved since`,
    task: { title: 'Backing up', failureTitle: 'No backup was made' },
    saved: (dossiers: number, photos: number) =>
      `Backed up ${formatDossierCount(dossiers)}${photos > 0 ? ` and ${plural(photos, 'photo')}` : ''}.`,
    missingPhotos: (count: number) => `${plural(count, 'photo is', 'photos are')} no longer on this device.`,
    unreadableRecords: (count: number) =>
      `${plural(count, 'record')} that could not be read ${count === 1 ? 'is' : 'are'} not in it.`,
    offer: 'A month’s work has no backup.',
    dismissOffer: 'Not now',
  },

  export: {
    json: { label: 'Export as JSON', detail: 'Everything but the photos' },
    csv: { label: 'Export as CSV', detail: 'For a spreadsheet' },
    task: { title: 'Exporting', failureTitle: 'Nothing was exported' },
  },

  restore: {
    label: 'Restore',
    detail: 'From a backup or a JSON export',
    task: { title: 'Restoring', failureTitle: 'Nothing was restored' },
    source: (isBackup: boolean, date: string) => `${isBackup ? 'Backup' : 'Export'} of ${date}`,
    counts: { additions: 'New', conflicts: 'Different', unchanged: 'Already here' },
    alsoAdds: (photos: number, tags: number) =>
      `Also adds ${[photos > 0 && plural(photos, 'photo'), tags > 0 && plural(tags, 'tag')].filter(Boolean).join(' and ')}.`,
    othersKept: 'Dossiers that are only on this device stay as they are.',
    noPhotos: {
      title: 'A JSON export has no photos',
      body: (count: number) =>
        count > 0
          ? `${plural(count, 'clipping')} will be left out. Restore from a backup to bring back photos too.`
          : 'None of these dossiers needs a photo that is not already here.',
    },
    missingPhotos: {
      title: 'Some photos are missing from this backup',
      body: (count: number) => `${plural(count, 'clipping')} will be left out. Everything else can be restored.`,
    },
    nothingNew: {
      title: 'Nothing to restore',
      body: 'Everything in this file is already on this device.',
    },
    conflicts: {
      title: 'Choose which to keep',
      hint: 'This device and the file have different dossiers on these questions. The one that you choose is kept whole.',
      forAll: 'Keep for every question',
      keepAll: { phone: 'All from device', file: 'All from file' },
      sides: { phone: 'This device', file: 'The file' },
      saved: (when: string) => `Saved ${when}`,
      newer: 'Newer',
      none: 'None',
      fields: {
        reading: 'Reading',
        conviction: 'Conviction',
        weight: 'Weight',
        horizon: 'Horizon',
        thesis: 'Thesis',
        counterpoint: 'Counterpoint',
        citations: 'Citations',
        tags: 'Tags',
        clippings: 'Clippings',
        revisions: 'History',
        state: 'Result',
      },
      revisionCount: (count: number) => plural(count, 'revision'),
    },
    additionsTitle: 'New to this device',
    submit(added: number, replaced: number, tags: number) {
      if (added > 0 && replaced > 0) return `Add ${formatCount(added)} and replace ${formatCount(replaced)}`;
      if (replaced > 0) return `Replace ${formatDossierCount(replaced)}`;
      return `Add ${added > 0 ? formatDossierCount(added) : plural(tags, 'tag')}`;
    },
    keepEverything: 'Leave everything as it is',
    restored: (dossiers: number, tags: number) =>
      `Restored ${dossiers > 0 ? formatDossierCount(dossiers) : plural(tags, 'tag')}.`,
    interrupted: {
      title: 'The restore stopped part of the way',
      diskFull: 'This device ran out of space. Nothing was lost. Free some space, then restore again to add the rest.',
      other: 'The device’s storage refused a change. Nothing was lost. Restore again to add the rest.',
    },
  },

  problems: {
    empty: 'This file is empty. If it is in cloud storage, let it download and choose it again.',
    foreign:
      'This is not a Foreword backup or JSON export. Their names begin with “foreword” and end in .zip or .json.',
    csv: 'A CSV export holds only part of each dossier, so it cannot be restored. Choose a backup or a JSON export.',
    notUtf8: 'This JSON is not in UTF-8, or was cut short. If you edited it, save it as UTF-8 and choose it again.',
    damagedJson:
      'This file is not valid JSON: it was cut short, or an edit broke it. Copy it to the device again, or choose another.',
    newerVersion: 'A newer version of Foreword made this file. Update the app, then restore it.',
    dossierTooLarge: 'One dossier in this file has more text than Foreword can store.',
    damagedZip:
      'This zip is cut short, damaged or locked with a password. Copy it to the device again, or choose an earlier backup.',
    foreignZip:
      'This zip is not a Foreword backup: it has no dossiers.json. If a backup or export is inside, unzip it and choose that.',
    multipleBackups: 'This zip holds more than one backup. Zip only the one that you want, and choose that.',
    invalidValue: (path: string, detail: string) =>
      `In this file, ${path} cannot be used. ${detail}. Correct it, or choose a copy that has not been edited.`,
    duplicateValue: (path: string) =>
      `In this file, ${path} repeats an earlier one. Remove one of the two, or choose a copy that has not been edited.`,
    tooLarge: (bytes: number, limit: number) =>
      `That is ${formatBytes(bytes)} of text, and the most that Foreword can restore is ${formatBytes(limit)}.`,
    tooManyDossiers: (count: number, limit: number) =>
      `That is ${formatDossierCount(count)}, and the most that Foreword can restore is ${formatCount(limit)}.`,
    insufficientSpace: (needed: number, free: number) =>
      `This needs ${formatBytes(needed)} of space, and the device has ${formatBytes(free)} free. Free some and try again.`,
    diskFull: 'This device is out of space. Free some and try again.',
    other: 'The device could not read or write a file. Try again.',
  },

  deleteAll: {
    label: 'Delete all dossiers',
    title: 'Delete all dossiers?',
    body(dossiers: number, drafts: number) {
      const records = [dossiers > 0 && formatDossierCount(dossiers), drafts > 0 && plural(drafts, 'unsaved draft')];
      return `${records.filter(Boolean).join(' and ')} will be deleted from this device, with every photo. Your tags stay. This cannot be undone.`;
    },
    draftsNotBackedUp: 'A backup does not hold unsaved drafts.',
    unreadableKept: (count: number) =>
      `${plural(count, 'record')} that could not be read will stay set aside, with any photos.`,
    backUpFirst: 'Back up first',
    task: { title: 'Deleting', failureTitle: 'Not everything was deleted' },
    deleted: 'All dossiers deleted',
  },

  tags: {
    title: 'Tags',
    search: 'Search your tags',
    empty: { title: 'No tags yet', body: 'Add tags to a dossier as you write it. They are renamed and removed here.' },
    noMatch: { title: 'No tag matches', body: 'Try fewer letters.' },
    usage: (count: number) => (count > 0 ? formatDossierCount(count) : 'Not in use'),
    selection: (name: string) => `Every dossier tagged “${name}”.`,
    renameLabel: (name: string) => `Rename ${name}`,
    renameTitle: 'Rename tag',
    name: 'Tag name',
    rename: 'Rename',
    nameTaken: 'You already have a tag with that name.',
    removeLabel: (name: string) => `Remove ${name}`,
    confirmRemove: (name: string, count: number) => ({
      title: `Remove “${name}”?`,
      body:
        count > 0
          ? `The tag comes off ${formatDossierCount(count)}. No dossier is deleted.`
          : 'No dossier has this tag, so nothing else changes.',
      action: 'Remove tag',
    }),
    removeUnused: (count: number) => `Remove ${plural(count, 'unused tag')}`,
    confirmRemoveUnused: (count: number) => ({
      title: `Remove ${plural(count, 'unused tag')}?`,
      body: 'No dossier has these tags, so nothing else changes.',
      action: 'Remove tags',
    }),
    removed: (count: number) => (count === 1 ? 'Tag removed' : `${formatCount(count)} tags removed`),
  },
};
