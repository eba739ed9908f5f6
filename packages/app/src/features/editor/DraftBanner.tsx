import type { Draft } from '@foreword/domain/dossier';
import type { EntryWriter } from './form/entryWriter';

import FileClock from 'lucide-react-native/icons/file-clock';

import { useServices } from '../../services/context';
import { strings } from '../../strings';
import { TextButton } from '../../ui/Button';
import { Banner } from '../../ui/Notice';
import { confirm } from '../../ui/sheets/confirm';

const labels = strings.editor.draft;

interface DraftBannerProps {
  draft: Draft;
  writer: EntryWriter;
  onDiscarded: () => void;
}

export function DraftBanner({ draft, writer, onDiscarded }: DraftBannerProps) {
  const { dates } = useServices();

  async function discardDraft() {
    if ((await confirm(labels.confirmDiscard)) && (await writer.discardChanges())) onDiscarded();
  }

  return (
    <Banner icon={FileClock} tone="you" message={labels.restored(dates.dayAndTime(draft.updatedAt))}>
      <TextButton tone="text" label={labels.discard} onPress={() => void discardDraft()} />
    </Banner>
  );
}
