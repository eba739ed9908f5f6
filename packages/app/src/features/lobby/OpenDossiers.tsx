import { memo, useMemo } from 'react';
import { useStore } from '@nanostores/react';
import { useNavigation } from '@react-navigation/native';
import { sortBy } from 'es-toolkit';

import { stateOf } from '@foreword/domain/dossier';
import { useAllDossiers } from '../../dossiers/hooks';
import { useServices } from '../../services/context';
import { DossierRow } from './rows';
import { RowSection } from './sections';

/** Nearest horizon first. The dossiers load after the first paint, and this section comes with them. */
export const OpenDossiers = memo(function OpenDossiers({ hasMarketData }: { hasMarketData: boolean }) {
  const navigation = useNavigation();
  const status = useStore(useServices().dossiers.$status);
  const all = useAllDossiers();
  const open = useMemo(
    () =>
      sortBy(
        all.filter((dossier) => stateOf(dossier) === 'open'),
        ['horizon'],
      ),
    [all],
  );

  // The empty section invites the reader to choose a question, which needs market data.
  if (status !== 'ready' || (open.length === 0 && !hasMarketData)) return null;
  return (
    <RowSection name="openDossiers" items={open} onOverflow={() => navigation.navigate('Tabs', { screen: 'Dossiers' })}>
      {(dossier) => <DossierRow key={dossier.id} dossier={dossier} />}
    </RowSection>
  );
});
