import type { Ladder, LadderLevel, LevelKey } from '@foreword/domain/ladder';
import type { SharedValue } from 'react-native-reanimated';

import { useEffect, useState } from 'react';
import { useAnimatedReaction, useSharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { resolveLevel } from '@foreword/domain/ladder';

/** The key of the selected level. The ladder and the curve both write and follow it on the UI thread. */
export type LevelSelection = SharedValue<LevelKey | null>;

/** Creates a selection that survives refreshes, moving to a neighbour if `ladder` loses the selected level. */
export function useLevelSelection(ladder: Ladder): LevelSelection {
  const selection = useSharedValue<LevelKey | null>(null);
  useEffect(() => {
    const key = selection.get();
    const resolvedKey = key === null ? null : (resolveLevel(ladder, key)?.key ?? null);
    if (resolvedKey !== key) selection.set(resolvedKey);
  }, [ladder, selection]);
  return selection;
}

/** Renders the calling component once per change of `selection`. */
export function useSelectedLevel(ladder: Ladder, selection: LevelSelection): LadderLevel | undefined {
  const [key, setKey] = useState<LevelKey | null>(null);
  useAnimatedReaction(
    () => selection.get(),
    (currentKey) => scheduleOnRN(setKey, currentKey),
  );
  return key === null ? undefined : resolveLevel(ladder, key);
}
