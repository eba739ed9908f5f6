import type { Dossier, Flag } from '@foreword/domain/dossier';

import Ban from 'lucide-react-native/icons/ban';
import FileDiff from 'lucide-react-native/icons/file-diff';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import SearchX from 'lucide-react-native/icons/search-x';

import { canMarkVoid, markVoid, undoVoid } from '@foreword/domain/dossier';
import { describeStoreFailure } from '../../../dossiers/describeStoreFailure';
import { useServices } from '../../../services/context';
import { strings } from '../../../strings';
import { Callout } from '../../../ui/Callout';
import { showToast } from '../../../ui/Toast';

const words = strings.editor.news;

/** What has happened to a dossier's question since it was opened. */
export function News({ dossier, onCompareRules }: { dossier: Dossier; onCompareRules: () => void }) {
  const { dossiers } = useServices();

  const about = (flag: Flag & keyof typeof words) => ({
    title: strings.dossiers.flags[flag],
    body: words[flag](strings.common.source[dossier.question.source]),
  });

  const applying = (rule: typeof markVoid, label: string) => ({
    label,
    onPress: () =>
      void dossiers.update([dossier.question.id], rule).catch((error) => showToast(describeStoreFailure(error))),
  });

  return (
    <>
      {canMarkVoid(dossier) && (
        <Callout icon={SearchX} {...about('unlisted')} action={applying(markVoid, strings.dossiers.markVoid)} />
      )}
      {dossier.voidedByReader && (
        <Callout icon={Ban} {...words.voided} action={applying(undoVoid, strings.dossiers.undoVoid)} />
      )}
      {dossier.resultChange === 'corrected' && <Callout icon={RotateCcw} {...about('resultCorrected')} />}
      {dossier.resultChange === 'withdrawn' && <Callout icon={RotateCcw} {...about('resultWithdrawn')} />}
      {dossier.changedRulesText !== null && (
        <Callout
          icon={FileDiff}
          {...about('ruleChanged')}
          action={{ label: words.compareRules, onPress: onCompareRules }}
        />
      )}
    </>
  );
}
