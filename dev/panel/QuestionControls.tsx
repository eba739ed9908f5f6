import type { Question } from '@foreword/domain/market';
import type { QuestionCommand } from '../market/commands';
import type { Send } from './control';

import { dotted, outcomeName } from '../../packages/app/src/format/question';
import { Section } from './controls';

type Standing = 'open' | 'closed' | 'yes' | 'no' | 'void' | 'removed';

const STANDINGS: Record<Standing, { name: string; tone?: string }> = {
  open: { name: 'Open', tone: 'yes' },
  closed: { name: 'Closed' },
  yes: { name: 'Settled Yes', tone: 'yes' },
  no: { name: 'Settled No', tone: 'no' },
  void: { name: 'Void' },
  removed: { name: 'Removed' },
};

function standingOf(question: Question | null): Standing {
  if (!question) return 'removed';
  if (question.status !== 'settled') return question.status;
  return question.result === 'none' ? 'void' : question.result;
}

type WithoutId<Command> = Command extends unknown ? Omit<Command, 'id'> : never;

interface Action {
  label: string;
  command: WithoutId<QuestionCommand>;
  done: string;
  from: Standing[];
  tone?: string;
}

const UNSETTLED: Standing[] = ['open', 'closed'];
const ENDED: Standing[] = ['closed', 'yes', 'no', 'void'];

/** Each place in the grid shows the one of its actions that applies, or else its first, disabled. */
const PLACES: [Action, ...Action[]][] = [
  [
    {
      label: 'Settle Yes',
      command: { type: 'settle', result: 'yes' },
      done: 'Settled Yes.',
      from: UNSETTLED,
      tone: 'yes',
    },
  ],
  [{ label: 'Settle No', command: { type: 'settle', result: 'no' }, done: 'Settled No.', from: UNSETTLED, tone: 'no' }],
  [{ label: 'Settle void', command: { type: 'settle', result: 'void' }, done: 'Settled void.', from: UNSETTLED }],
  [
    { label: 'Close', command: { type: 'close' }, done: 'Closed, with no result yet.', from: ['open'] },
    { label: 'Reopen', command: { type: 'reopen' }, done: 'Open again.', from: ENDED },
  ],
  [{ label: 'Reverse', command: { type: 'reverse' }, done: 'The result is reversed.', from: ['yes', 'no'] }],
  [{ label: 'Reword', command: { type: 'reword' }, done: 'The rule has a new last sentence.', from: UNSETTLED }],
  [
    { label: 'Remove', command: { type: 'remove' }, done: 'The source no longer lists it.', from: ['open', ...ENDED] },
    { label: 'Relist', command: { type: 'relist' }, done: 'The source lists it again.', from: ['removed'] },
  ],
];

interface QuestionControlsProps {
  /** Of the question that the app is showing. */
  id: string | undefined;
  question: Question | null;
  send: Send;
}

export function QuestionControls({ id, question, send }: QuestionControlsProps) {
  const standing = standingOf(question);

  return (
    <Section title="This question">
      {id ? (
        <div className="subject">
          <p>{question ? dotted(question.title, outcomeName(question)) : id}</p>
          <span className="badge" data-tone={STANDINGS[standing].tone}>
            {STANDINGS[standing].name}
          </span>
        </div>
      ) : (
        <p className="subject empty">Open a question to settle it here.</p>
      )}
      <div className="actions">
        {PLACES.map((actions) => {
          const applicable = id ? actions.find(({ from }) => from.includes(standing)) : undefined;
          const { label, command, done, tone } = applicable ?? actions[0];
          return (
            <button
              key={actions[0].label}
              className="button"
              data-tone={tone}
              disabled={!applicable}
              onClick={() => id && send({ ...command, id }, done)}
            >
              {label}
            </button>
          );
        })}
      </div>
    </Section>
  );
}
