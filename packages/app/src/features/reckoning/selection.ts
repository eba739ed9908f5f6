import type { Dossier } from '@foreword/domain/dossier';
import type { Readings, Score } from '@foreword/domain/reckoning';

import { createContext, use } from 'react';
import { useNavigation } from '@react-navigation/native';
import { orderBy } from 'es-toolkit';

/** The dossiers behind one figure, in display order. */
export interface Selection {
  title: string;
  explanation: string;
  dossiers: Dossier[];
}

/** Which readings the figures on screen were computed from. */
export const ReadingsContext = createContext<Readings>('final');

export function useOpenSelection(): (selection: Selection) => void {
  const navigation = useNavigation();
  const readings = use(ReadingsContext);
  return ({ title, explanation, dossiers }) => {
    const questionIds = dossiers.map(({ question }) => question.id);
    navigation.navigate('DossierSelection', { title, explanation, questionIds, readings });
  };
}

export const listDescending = <Item extends Score>(scores: Item[], getKey: (score: Item) => number | string) =>
  orderBy(scores, [getKey], ['desc']).map(({ dossier }) => dossier);

export const listLatestFirst = (scores: Score[]) => listDescending(scores, ({ settledAt }) => settledAt);

export const listLargestErrorFirst = (scores: Score[]) => listDescending(scores, ({ error }) => error);
