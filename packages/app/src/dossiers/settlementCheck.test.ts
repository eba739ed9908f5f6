import { focusManager } from '@tanstack/react-query';
import { noop, range } from 'es-toolkit';
import { afterAll, beforeEach, expect, it, onTestFinished, vi } from 'vitest';

import { stateOf } from '@foreword/domain/dossier';
import { QUESTIONS } from '../../../../dev/market/samples';
import { startStandIn } from '../../../../dev/market/standIn';
import { aDossier } from '../../../../dev/record/builders';
import { memoryFiles, memoryStorage } from '../../../../dev/record/memoryPorts';
import { connectOverHttp } from '../market/httpClient';
import { createMarketService } from '../market/service';
import { createPreferenceStore } from '../preferences/store';
import { watchSettlements } from './settlementCheck';
import { createDossierStore } from './store';

const standIn = await startStandIn();
afterAll(() => standIn.close());
beforeEach(() => standIn.command({ type: 'reset' }));

/** Opens the app's stores on dossiers for these questions, in front of the real server. */
async function openApp(questionIds) {
  const client = vi.fn(connectOverHttp(standIn.serverUrl));
  const [files, clock] = [memoryFiles(), Date];
  const dossiers = createDossierStore({ storage: memoryStorage(), files, clock });
  await dossiers.importDossiers({
    dossiers: questionIds.map((id) => aDossier({ question: { id }, at: 0 })),
    tags: [],
    photos: new Map(),
  });

  const market = createMarketService(
    {
      marketServer: { connect: () => client },
      connectivity: { watch: () => noop },
      storage: { marketCache: memoryStorage() },
      files,
      clock,
    },
    createPreferenceStore(memoryStorage()),
    () => true,
  );
  const { queryClient } = market;
  queryClient.mount();
  watchSettlements(dossiers, market);
  onTestFinished(() => {
    queryClient.unmount();
    queryClient.clear();
  });

  const checked = () => queryClient.getQueryCache().find({ queryKey: ['settlement'] }).promise;
  await checked();
  return { dossiers, market, checked, lookups: () => client.mock.calls.map(([, { ids }]) => ids.split(',')) };
}

it('settles on opening, even a question that only the archive has, and then stops asking about it', async () => {
  const { dossiers, market, lookups } = await openApp([QUESTIONS.archived, QUESTIONS.fedCut, QUESTIONS.settledVoid]);
  expect(dossiers.$all.get().map(stateOf)).toEqual(['settled', 'open', 'void']);
  await market.refresh();
  expect(lookups()[1]).toEqual([QUESTIONS.fedCut, QUESTIONS.settledVoid]);
});

it.each([QUESTIONS.fedCut, QUESTIONS.tradeDeal])(
  'follows %s through a result, a reversal and a withdrawal',
  async (id) => {
    const { dossiers, market } = await openApp([id]);
    const after = async (command) => {
      await standIn.command({ id, ...command });
      await market.refresh();
      return [dossiers.get(id).settlement?.result, dossiers.get(id).resultChange];
    };
    expect(await after({ type: 'settle', result: 'yes' })).toEqual(['yes', null]);
    expect(await after({ type: 'reverse' })).toEqual(['no', 'corrected']);
    expect(await after({ type: 'withdraw' })).toEqual([undefined, 'withdrawn']);
  },
);

it('checks again on return to the foreground', async () => {
  const { dossiers } = await openApp([QUESTIONS.fedCut]);
  focusManager.setFocused(false);
  await standIn.command({ type: 'settle', id: QUESTIONS.fedCut, result: 'no' });
  const changed = new Promise((resolve) => dossiers.$edition.listen(resolve));
  focusManager.setFocused(true);
  await changed;
  expect(dossiers.get(QUESTIONS.fedCut).settlement.result).toBe('no');
});

it('asks a hundred at a time', async () => {
  const { dossiers, lookups } = await openApp([
    ...range(120).map((index) => `kalshi:A-${index}`),
    QUESTIONS.settledYes,
  ]);
  expect(lookups().map((ids) => ids.length)).toEqual([100, 21]);
  expect(stateOf(dossiers.get(QUESTIONS.settledYes))).toBe('settled');
});

it('marks a question unlisted on the source’s word, never for an outage, and clears that when it returns', async () => {
  const id = QUESTIONS.fedCut;
  const { dossiers, market } = await openApp([id]);
  const isUnlistedAfter = async (command) => {
    await standIn.command(command);
    await market.refresh();
    return dossiers.get(id).unlisted;
  };
  expect(await isUnlistedAfter({ type: 'fault', at: 'exchange', fault: '5xx' })).toBe(false);
  expect(await isUnlistedAfter({ type: 'remove', id })).toBe(false);
  expect(await isUnlistedAfter({ type: 'clearFault' })).toBe(true);
  expect(await isUnlistedAfter({ type: 'relist', id })).toBe(false);
});
