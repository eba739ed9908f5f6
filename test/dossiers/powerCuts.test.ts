import { isDeepStrictEqual } from 'node:util';

import { mapValues, omit } from 'es-toolkit';
import fc from 'fast-check';
import { expect, it, vi } from 'vitest';

import { entryOf } from '@foreword/domain/dossier';
import { DAY, MINUTE } from '@foreword/domain/time';
import { aDossier, anEntry, aQuestion, NOW, revised, settled } from '../../dev/record/builders';
import { pathOf } from '../../dev/record/memoryPorts';
import { filesOfClipping } from '../../packages/app/src/dossiers/storage/clippingFiles';
import { aPhone } from './phone';

const QUESTIONS = ['A', 'B'].map((name) => aQuestion({ id: `kalshi:${name}` }));

function entryFor(store, question) {
  const dossier = store.get(question.id);
  const names = dossier && store.tagsOf(dossier).map(({ name }) => name);
  return store.getDraft(question.id)?.entry ?? (dossier ? entryOf(dossier, names) : anEntry());
}

/** What a reader can do. `n` makes each deed's effect its own. */
const DEEDS = {
  save(store, question, n) {
    const forecast = store.get(question.id)?.counterpointLockedAt ? {} : { reading: String(n) };
    const notes = { thesis: `Thesis number ${n}`, tags: [`tag ${n % 3}`] };
    return store.save(question, { ...entryFor(store, question), ...forecast, ...notes }, question);
  },
  type: (store, question, n) =>
    store.saveDraft(question, { ...entryFor(store, question), thesis: `Draft number ${n}` }),
  photograph: (store, question, _n, phone) => store.addClipping(question, entryFor(store, question), phone.takePhoto()),
  removePhoto(store, question) {
    const entry = entryFor(store, question);
    return store.save(question, { ...entry, clippings: entry.clippings.slice(1) }, question);
  },
  discard: (store, question) => store.discardDraft(question.id),
  remove: (store, question) => store.remove([question.id]),
  settle: (store, question, n) =>
    store.update([question.id], (dossier) => settled(dossier, n % 2 ? 'yes' : 'no', { at: NOW + 9 * DAY })),
  restore(store, question, n, phone) {
    const clipping = { id: crypto.randomUUID(), width: n + 1, height: 1, caption: '', createdAt: question.fetchedAt };
    const dossier = revised(aDossier({ question, clippings: [clipping] }), { reading: n });
    return store.importDossiers({ dossiers: [dossier], tags: [], photos: new Map([[clipping.id, phone.takePhoto()]]) });
  },
};

const step = fc.record({
  deed: fc.constantFrom('save', 'photograph', 'photograph', ...Object.keys(DEEDS)),
  question: fc.constantFrom(...QUESTIONS),
  n: fc.integer({ min: 0, max: 100 }),
});

/** All that the reader has, without the random ids, so that two runs of one script compare. */
function contentsOf(store) {
  const anonymous = (clippings) => clippings.map((clipping) => omit(clipping, ['id']));
  return QUESTIONS.map(({ id }) => {
    const [dossier, draft] = [store.get(id), store.getDraft(id)];
    return {
      dossier: dossier && { ...omit(dossier, ['id', 'tagIds']), clippings: anonymous(dossier.clippings) },
      tags: dossier && store.tagsOf(dossier).map(({ name }) => name),
      draft: draft && { ...draft.entry, clippings: anonymous(draft.entry.clippings) },
    };
  });
}

/** Whether call number `call` takes effect and whether it answers, when the fault strikes at call number `at`. */
const FAULTS = {
  'power cut before the call': (call, at) => ({ lands: call < at, answers: call < at }),
  'power cut after the call': (call, at) => ({ lands: call <= at, answers: call < at }),
  'one failed call': (call, at) => ({ lands: call !== at, answers: call !== at }),
};

/** Plays the script until a deed fails. `history` holds the contents after each confirmed deed. */
async function play(script, fault) {
  const phone = aPhone();
  let calls = 0;
  let isArmed = false;
  const store = await phone.launch((port) =>
    mapValues(port, (operation) => async (...args) => {
      const { lands, answers } = isArmed ? fault(calls++) : { lands: true, answers: true };
      const result = lands && (await operation(...args));
      if (!answers) throw new Error('Cut off');
      return result;
    }),
  );
  isArmed = true;

  const history = [contentsOf(store)];
  try {
    for (const { deed, question, n } of script) {
      await DEEDS[deed](store, question, n, phone);
      history.push(contentsOf(store));
    }
  } catch (error) {
    if (error.message !== 'Cut off') throw error;
  }
  return { phone, history, calls, inMemory: contentsOf(store) };
}

function expectNothingHalfThere(phone, store) {
  const owners = [...store.$all.get(), ...store.$drafts.get().map(({ entry }) => entry)];
  const wanted = owners.flatMap(({ clippings }) => clippings.flatMap(({ id }) => Object.values(filesOfClipping(id))));
  expect(new Set(phone.clippingFiles())).toEqual(new Set(wanted.map(pathOf)));

  const records = [...owners, ...store.$all.get().flatMap(({ revisions }) => revisions), ...store.$tags.get()];
  expect([...phone.rows.keys()].filter((key) => key !== 'format')).toHaveLength(records.length);
  expect(store.countSetAside()).toBe(0);
}

// Thousands of replays can exceed the default timeout on a busy machine.
vi.setConfig({ testTimeout: 5 * MINUTE });

it('keeps every confirmed change whole, and no change by halves, wherever the disk fails', async () => {
  let cuts = 0;
  const property = fc.asyncProperty(fc.array(step, { minLength: 12, maxLength: 16 }), async (script) => {
    const unbroken = await play(script, () => ({ lands: true, answers: true }));

    for (const [name, fault] of Object.entries(FAULTS)) {
      for (let at = 0; at < unbroken.calls; at++, cuts++) {
        const { phone, history, inMemory } = await play(script, (call) => fault(call, at));
        const [confirmed, attempted] = unbroken.history.slice(history.length - 1);
        const store = await phone.launch();
        const found = contentsOf(store);

        expect(inMemory).toEqual(confirmed);
        const mayHaveLanded = name === 'power cut after the call' && isDeepStrictEqual(found, attempted);
        expect(found, `${name} ${at}`).toEqual(mayHaveLanded ? attempted : confirmed);
        expectNothingHalfThere(phone, store);
      }
    }
  });

  await fc.assert(property, { seed: 20270107, numRuns: 30 });
  expect(cuts).toBeGreaterThan(2000);
});
