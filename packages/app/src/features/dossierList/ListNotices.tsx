import type { Dossier } from '@foreword/domain/dossier';

import { useStore } from '@nanostores/react';
import { useNavigation } from '@react-navigation/native';
import PencilLine from 'lucide-react-native/icons/pencil-line';
import Scale from 'lucide-react-native/icons/scale';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';

import { useDrafts } from '../../dossiers/hooks';
import { useCachedQuestion } from '../../market/hooks';
import { FreshnessBanner } from '../../market/parts/states';
import { useServices } from '../../services/context';
import { strings } from '../../strings';
import { TextButton } from '../../ui/Button';
import { Banner } from '../../ui/Notice';
import { BackupOffer } from '../record/BackupOffer';

/** What needs the reader before the list does: unreadable records, new results and unsaved drafts. */
export function ListNotices({ newCount, onSeeNew }: { newCount: number; onSeeNew: () => void }) {
  const { dossiers } = useServices();
  const navigation = useNavigation();
  const drafts = useDrafts();
  const setAside = dossiers.countSetAside();
  const words = strings.dossiers;

  return (
    <>
      {setAside > 0 && <Banner icon={TriangleAlert} tone="no" message={words.setAside(setAside)} />}
      {newCount > 0 && (
        <Banner icon={Scale} tone="you" message={words.settledNews(newCount)}>
          <TextButton tone="you" label={words.seeSettled} onPress={onSeeNew} />
        </Banner>
      )}
      {drafts.map(({ question }) => (
        <Banner key={question.id} icon={PencilLine} tone="you" message={words.draft(question.title)}>
          <TextButton
            tone="you"
            label={words.resumeDraft}
            onPress={() => navigation.navigate('Dossier', { questionId: question.id })}
          />
        </Banner>
      ))}
      <BackupOffer />
    </>
  );
}

/** Offline, says how old the rows' prices are. They are checked together, so one speaks for all. */
export function PricesBanner({ open }: { open: Dossier[] }) {
  const isOnline = useStore(useServices().market.$isOnline);
  const listed = open.find(({ unlisted }) => !unlisted);
  return isOnline || !listed ? null : <OfflineSince questionId={listed.question.id} />;
}

function OfflineSince({ questionId }: { questionId: string }) {
  const data = useCachedQuestion(questionId);
  return <FreshnessBanner of={{ data, fetchedAt: data?.fetchedAt, trouble: 'offline' }} />;
}
