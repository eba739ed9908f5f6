import { noop } from 'es-toolkit';
import { unzipSync } from 'fflate';
import Papa from 'papaparse';
import { describe, expect, it, vi } from 'vitest';

import { DAY, toCalendarDate, toInstant } from '@foreword/domain/time';
import { aDossier, anEntry, NOW, revised, settled } from '../../dev/record/builders';
import { generateRecord } from '../../dev/record/generate';
import { saveBackup } from '../../packages/app/src/features/record/export/saveBackup';
import { DiskFull } from '../../packages/app/src/ports/storage';
import { createSampleRecord, createTag, launchWith } from './recordFixtures';

const record = createSampleRecord();
const { ferry, bridge, tags } = record;
const clippingId = ferry.clippings[0].id;

const listScratch = ({ disk }) => [...disk.keys()].filter((path) => path.startsWith('scratch/'));
const exportJson = async (device) => JSON.parse((await device.exportAs('json')).bytes);

async function exportCsvRows(contents) {
  const { bytes } = await (await launchWith(contents)).exportAs('csv');
  const { data, errors } = Papa.parse(bytes.toString(), { header: true, skipEmptyLines: true, newline: '\r\n' });
  expect(errors).toEqual([]);
  return data;
}

describe('the JSON export', () => {
  it('states its format, version and time', async () => {
    expect(await exportJson(await launchWith({ dossiers: [], tags }))).toEqual({
      format: 'foreword-dossiers',
      version: 1,
      exportedAt: '2027-01-07T12:00:00.000Z',
      tags,
      dossiers: [],
    });
  });

  it('gives the latest revision and the result at the top level of a dossier', async () => {
    const { dossiers } = await exportJson(await launchWith(record));
    expect(dossiers[1]).toMatchObject({
      id: bridge.id,
      questionId: 'kalshi:BRIDGE',
      source: 'primary',
      questionTitleSnapshot: 'Will the bridge open?',
      reading: 20,
      conviction: 3,
      horizon: bridge.horizon,
      weight: 'standard',
      thesis: 'Sea trials finished a month early.',
      counterpoint: 'The berth has not been dredged.',
      marketPriceAtSave: 62,
      createdAt: '2027-01-07T12:00:00.001Z',
      updatedAt: '2027-01-08T12:00:00.001Z',
      counterpointLockedAt: '2027-01-09T12:00:00.001Z',
      state: 'settled',
      result: 'no',
      scoredAt: '2027-01-09T12:00:00.001Z',
      earlierRevisions: [{ reading: 70 }],
    });
  });

  it('links citations, tags and clippings to their dossier', async () => {
    const { dossiers } = await exportJson(await launchWith(record));
    expect(dossiers[0]).toMatchObject({
      citations: [{ ...ferry.citations[0], dossierId: ferry.id }],
      dossierTags: [{ dossierId: ferry.id, tagId: tags[0].id }],
      clippings: [{ ...ferry.clippings[0], dossierId: ferry.id, fileUri: `${clippingId}.jpg` }],
    });
  });

  it('has no link to a removed tag', async () => {
    const device = await launchWith(record);
    await device.store.removeTags([tags[0].id]);
    expect((await exportJson(device)).dossiers[0].dossierTags).toEqual([]);
  });

  it('lists every dossier of a large record, oldest first', async () => {
    const largeRecord = generateRecord(250, 1, NOW);
    const { dossiers } = await exportJson(await launchWith(largeRecord));
    const getCreatedAt = ({ createdAt }) => createdAt;
    expect(dossiers.map(getCreatedAt)).toEqual(largeRecord.dossiers.map(getCreatedAt).sort());
  });
});

describe('the CSV export', () => {
  it('has a byte-order mark and Windows line ends, as Excel expects', async () => {
    const { bytes } = await (await launchWith(record)).exportAs('csv');
    expect(bytes.toString()).toMatch(/^\uFEFFquestionTitleSnapshot,(.*\r\n){3}$/);
  });

  it('has a row for each dossier of a large record', async () => {
    expect(await exportCsvRows(generateRecord(250, 1, NOW))).toHaveLength(250);
  });

  it('leaves the result and error of an open dossier blank', async () => {
    const [row] = await exportCsvRows(record);
    expect(row).toMatchObject({ state: 'open', result: '', error: '', settledAtUtc: '' });
  });

  it('gives the reading that is scored, not one saved after the close', async () => {
    const lateRevision = revised(aDossier({ reading: 70 }), { reading: 100, at: NOW + 2 * DAY });
    const dossier = settled(lateRevision, 'yes', { closedAt: NOW + DAY, at: NOW + 3 * DAY });
    const [row] = await exportCsvRows({ dossiers: [dossier] });
    expect(row).toMatchObject({ reading: '70', result: 'yes', error: '0.3', settledAtUtc: '2027-01-10 12:00:00' });
  });

  it('preserves commas, quotes, line breaks and emoji', async () => {
    const thesis = 'One, "two"; three\nfour 🚢';
    expect(await exportCsvRows({ dossiers: [aDossier({ thesis })] })).toMatchObject([{ thesis }]);
  });

  it.each(['=1+1', '+1+1', '-1+1', '@SUM(A1)', ' =1+1', '\t=1+1', '=1+1\nand a second line', '＝1+1'])(
    'keeps %j as text in every text column',
    async (text) => {
      const tag = createTag(text);
      const dossier = aDossier({
        question: { title: text, outcomeLabel: text },
        thesis: text,
        counterpoint: text,
        tagIds: [tag.id],
        citations: [{ id: crypto.randomUUID(), title: text, url: null, note: '' }],
      });
      const [row] = await exportCsvRows({ dossiers: [dossier], tags: [tag] });
      expect(Object.values(row).filter((cell) => cell.includes(text))).toEqual(Array(6).fill(`'${text}`));
    },
  );

  it('shortens citations that would overflow a spreadsheet cell', async () => {
    const createCitation = () => ({ id: crypto.randomUUID(), title: 'Report', url: null, note: 'x'.repeat(2000) });
    const dossier = aDossier({ citations: Array.from({ length: 20 }, createCitation) });
    const [{ citations }] = await exportCsvRows({ dossiers: [dossier] });
    expect(citations).toMatch(/^Report[^]{31000,32700}…$/);
  });
});

describe('a backup', () => {
  const getLastBackupAt = ({ services }) => services.preferences.$values.get().lastBackupAt;

  it('is a dated zip of the JSON export and both sizes of each photo', async () => {
    const device = await launchWith(record);
    const { name, bytes } = await device.backUp();
    const entries = unzipSync(bytes);
    expect(name).toBe(`foreword-backup-${toCalendarDate(NOW)}.zip`);
    expect(Object.keys(entries)).toEqual(['dossiers.json', `${clippingId}.jpg`, `${clippingId}.small.jpg`]);
    expect(Buffer.from(entries['dossiers.json'])).toEqual((await device.exportAs('json')).bytes);
  });

  it('records its time once it is saved', async () => {
    const device = await launchWith(record);
    await device.backUp();
    expect(getLastBackupAt(device)).toBe(toInstant(NOW));
  });

  it('records no time if the reader cancels the picker', async () => {
    const device = await launchWith(record);
    vi.spyOn(device.services.filePicker, 'save').mockResolvedValue('cancelled');
    await device.backUp();
    expect(getLastBackupAt(device)).toBeNull();
  });

  it('is not saved once the task has been cancelled', async () => {
    const device = await launchWith(record);
    const save = vi.spyOn(device.services.filePicker, 'save');
    const cancelAfterPacking = (stage) => (stage === 'saving' ? expect.fail('Cancelled') : noop);
    await expect(device.backUp(cancelAfterPacking)).rejects.toThrow('Cancelled');
    expect(save).not.toHaveBeenCalled();
  });

  it('skips and counts a photo that is missing from the phone', async () => {
    const device = await launchWith(record);
    device.disk.delete(`clippings/${clippingId}.jpg`);
    const summary = await saveBackup(device.services, () => noop);
    expect(summary).toEqual({ dossierCount: 2, photoCount: 0, missingPhotoCount: 1 });
  });

  it('is refused if the photos exceed the free space', async () => {
    const device = await launchWith(record);
    vi.spyOn(device.services.files, 'freeBytes').mockResolvedValue(10);
    await expect(device.backUp()).rejects.toMatchObject({ problem: { reason: 'insufficientSpace' } });
  });
});

describe.each([
  ['a JSON export', (device) => device.exportAs('json')],
  ['a CSV export', (device) => device.exportAs('csv')],
  ['a backup', (device) => device.backUp()],
])('the temporary files of %s', (_description, runExport) => {
  it('are removed after it succeeds', async () => {
    const device = await launchWith(record);
    await runExport(device);
    expect(listScratch(device)).toEqual([]);
  });

  it('are removed after it fails', async () => {
    const device = await launchWith(record);
    vi.spyOn(device.services.shareSheet, 'share').mockRejectedValue(new DiskFull());
    vi.spyOn(device.services.filePicker, 'save').mockRejectedValue(new DiskFull());
    await expect(runExport(device)).rejects.toThrow(DiskFull);
    expect(listScratch(device)).toEqual([]);
  });
});

it('deleting all dossiers leaves only the tags: no draft, photo or temporary file', async () => {
  const device = await launchWith(record);
  await device.store.saveDraft(bridge.question, anEntry());
  device.disk.set('scratch/shared-export.json', Buffer.from('{}'));

  await device.deleteAll();
  expect([...device.rows.keys()].map((key) => key.split(':')[0])).toEqual(['format', 'tag', 'tag']);
  expect(device.disk.size).toBe(0);
});
