import type { Question } from '@foreword/domain/market';
import type { MarketView } from '../../market/hooks';

import Lock from 'lucide-react-native/icons/lock';

import { WhenDossiersReady } from '../../dossiers/WhenDossiersReady';
import { MarketState } from '../../market/parts/states';
import { strings } from '../../strings';
import { PageHeader } from '../../ui/headers';
import { Notice } from '../../ui/Notice';
import { Screen } from '../../ui/Screen';

/** Replaces the editor while the store or the question is missing, and for a settled question with nothing written. */
export function EditorUnavailable({ market }: { market: MarketView<Question> }) {
  return (
    <Screen>
      <PageHeader title={strings.editor.title} />
      <WhenDossiersReady>
        <MarketState of={market}>{() => <Notice icon={Lock} {...strings.editor.alreadySettled} />}</MarketState>
      </WhenDossiersReady>
    </Screen>
  );
}
