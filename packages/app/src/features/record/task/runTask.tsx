import type { Progress } from './ProgressSheet';
import type { StartStage } from './stages';

import { Mutex, noop } from 'es-toolkit';
import { map } from 'nanostores';

import { strings } from '../../../strings';
import { Button } from '../../../ui/Button';
import { present } from '../../../ui/sheets/present';
import { Sheet } from '../../../ui/sheets/Sheet';
import { Text } from '../../../ui/Text';
import { useAnnouncement } from '../../../ui/useAnnouncement';
import { describeTaskFailure } from './describeTaskFailure';
import { ProgressSheet } from './ProgressSheet';

class TaskCancelledError extends Error {}

/** A cancelled task runs until its current stage ends, and the next one may use the same temporary file names. */
const taskMutex = new Mutex();

function FailureSheet({ title, body, onClose }: { title: string; body: string; onClose: () => void }) {
  useAnnouncement(title);
  return (
    <Sheet title={title} actions={<Button kind="secondary" label={strings.common.done} onPress={onClose} />}>
      <Text tone="secondary">{body}</Text>
    </Sheet>
  );
}

/** Dismissing the sheet makes the next call to `startStage` throw. */
function showProgressSheet(title: string): { startStage: StartStage; closeSheet: () => void } {
  const $progress = map<Progress>({});
  let isDismissed = false;
  let closeSheet = noop;
  void present((close) => {
    closeSheet = () => close();
    return <ProgressSheet title={title} $progress={$progress} onCancel={closeSheet} />;
  }).then(() => (isDismissed = true));

  const startStage: StartStage = (stage) => {
    if (isDismissed) throw new TaskCancelledError(`The task was cancelled before stage "${stage}".`);
    $progress.set({ stage });
    // Whole percentages limit a stage to about a hundred renders.
    return (fraction) => $progress.setKey('percent', Math.round(fraction * 100));
  };
  return { startStage, closeSheet };
}

/** Runs `task` behind a progress sheet. Resolves with undefined if it is cancelled, or fails and shows why. */
export async function runTask<Result>(
  { title, failureTitle }: { title: string; failureTitle: string },
  task: (startStage: StartStage) => Promise<Result>,
): Promise<Result | undefined> {
  const { startStage, closeSheet } = showProgressSheet(title);
  await taskMutex.acquire();
  try {
    return await task(startStage);
  } catch (error) {
    if (!(error instanceof TaskCancelledError)) {
      void present((close) => <FailureSheet {...describeTaskFailure(error, failureTitle)} onClose={() => close()} />);
    }
    return undefined;
  } finally {
    taskMutex.release();
    closeSheet();
  }
}
