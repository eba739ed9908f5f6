import FileClock from 'lucide-react-native/icons/file-clock';

import { useServices } from '../../services/context';
import { strings } from '../../strings';
import { TextButton } from '../../ui/Button';
import { Banner } from '../../ui/Notice';

const words = strings.editor.draft;

export function DraftBanner({ writtenAt, onDiscard }: { writtenAt: string; onDiscard: () => void }) {
  const { dates } = useServices();
  return (
    <Banner icon={FileClock} tone="you" message={words.restored(dates.dayAndTime(writtenAt))}>
      <TextButton tone="text" label={words.drop} onPress={onDiscard} />
    </Banner>
  );
}
