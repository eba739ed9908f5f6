import { useCallback, useState } from 'react';
import { useFocusEffect } from '@react-navigation/native';
import { noop } from 'es-toolkit';

import { markResultSeen } from '@foreword/domain/dossier';
import { useServices } from '../../services/context';

/** The questions that settled since the reader last looked. Looking marks them seen; they stay new until the reader leaves. */
export function useNewResults(): ReadonlySet<string> {
  const { dossiers } = useServices();
  const [newIds, setNewIds] = useState<ReadonlySet<string>>(new Set());

  useFocusEffect(
    useCallback(() => {
      let met = new Set<string>();
      setNewIds(met);
      return dossiers.$unseenResults.subscribe((unseen) => {
        const ids = unseen.map(({ question }) => question.id).filter((id) => !met.has(id));
        if (ids.length === 0) return;
        met = new Set([...met, ...ids]);
        setNewIds(met);
        // If this cannot be stored they are simply new again next time.
        dossiers.update(ids, markResultSeen).catch(noop);
      });
    }, [dossiers]),
  );

  return newIds;
}
