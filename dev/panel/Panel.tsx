import type { Services } from '../../packages/app/src/services/services';
import type { Command, DataOrigin } from '../market/commands';

import { useCallback, useSyncExternalStore } from 'react';
import { keepPreviousData, useMutation, useQuery } from '@tanstack/react-query';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import Scale from 'lucide-react-native/icons/scale';

import { readControlState, sendCommand } from './control';
import { Glyph } from './controls';
import { FaultControls } from './FaultControls';
import { PhoneSwitches } from './PhoneSwitches';
import { QuestionControls } from './QuestionControls';
import { addTrackRecord, resetEverything } from './tasks';

import './panel.css';

const ORIGINS: Record<DataOrigin, { name: string; about: string; hasSamples: boolean }> = {
  sample: {
    name: 'Sample data',
    about: 'This is the real app on its real server, but every question, price and trade is made up.',
    hasSamples: true,
  },
  generated: {
    name: 'Generated data',
    about: 'Every question is made up. After each change the server reads them all again, which can take a while.',
    hasSamples: true,
  },
  recorded: {
    name: 'Recorded data',
    about: 'Real responses, with their times moved up to now. A book, tape or chart that was not recorded is made up.',
    hasSamples: false,
  },
  live: {
    name: 'Live data',
    about: 'These are the real sources, so their questions cannot be settled or changed from here.',
    hasSamples: false,
  },
};

function useQuestionOnScreen({ navigation }: Services): string | undefined {
  const subscribe = useCallback((onChange: () => void) => navigation.addListener('state', onChange), [navigation]);
  return useSyncExternalStore(subscribe, () => {
    const params = navigation.isReady() ? navigation.getCurrentRoute()?.params : undefined;
    return params && 'questionId' in params ? String(params.questionId) : undefined;
  });
}

export function Panel({ services }: { services: Services }) {
  const questionId = useQuestionOnScreen(services);
  const state = useQuery({
    queryKey: [questionId],
    queryFn: () => readControlState(questionId),
    placeholderData: keepPreviousData,
  });

  // A task gives the words that say what it did. Tasks take turns, and the app looks again after each.
  const task = useMutation({
    scope: { id: 'panel' },
    mutationFn: (work: () => Promise<string>) => work(),
    onSettled: () => {
      void services.market.refresh();
      return state.refetch();
    },
  });
  const send = (command: Command, done: string) => task.mutate(() => sendCommand(command).then(() => done));

  const origin = state.data && ORIGINS[state.data.origin];
  const isLive = state.data?.origin === 'live';
  const failure = task.error ?? state.error;

  return (
    <div className="panel" aria-busy={task.isPending}>
      <div className="introduction">
        <div className="masthead">
          <h1>Foreword</h1>
          {origin && (
            <span className="badge" data-tone="market">
              {origin.name}
            </span>
          )}
        </div>
        <p>{origin?.about}</p>
      </div>

      {state.data && (
        <>
          <div className="lead">
            <button
              className="button primary"
              disabled={!origin?.hasSamples}
              onClick={() => task.mutate(() => addTrackRecord(services))}
            >
              <Glyph of={Scale} />
              Load a sample track record
            </button>
            <p className="hint">
              {origin?.hasSamples
                ? 'A year of made-up dossiers. Your own are left as they are.'
                : 'It needs the sample questions: start npm run dev with no flag.'}
            </p>
          </div>
          {!isLive && (
            <QuestionControls
              id={state.isPlaceholderData ? undefined : questionId}
              question={state.data.question}
              send={send}
            />
          )}
          <PhoneSwitches />
          <FaultControls injected={state.data.fault} canReachSource={!isLive} send={send} />
        </>
      )}

      <div className="foot">
        <p role="status" className={failure ? 'failure' : undefined}>
          {task.isPending ? 'Working…' : (failure?.message ?? task.data)}
        </p>
        <button className="button" onClick={() => task.mutate(() => resetEverything(services))}>
          <Glyph of={RotateCcw} size="sm" />
          Reset
        </button>
      </div>
    </div>
  );
}
