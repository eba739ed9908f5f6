import type { ScrollViewInstance, ViewInstance } from 'react-native';

import { useState } from 'react';

import { space } from '../../../theme';

/** The fields that can be at fault, from the top of the page down. */
export const FIELDS_IN_ORDER = [
  'reading',
  'horizon',
  'thesis',
  'counterpoint',
  'citations',
  'tags',
  'clippings',
] as const;

type Place = (typeof FIELDS_IN_ORDER)[number] | 'rule' | 'page';

function createAnchors() {
  const views: Partial<Record<Place, ViewInstance | null>> = {};
  let scroller: ScrollViewInstance | null = null;
  return {
    attachScroller: (view: ScrollViewInstance | null) => void (scroller = view),
    at: (place: Place) => (view: ViewInstance | null) => void (views[place] = view),
    /** Jumps rather than glides: focusing a field, which may follow, would cut a glide short. */
    reveal: (place: Place) => {
      if (!views.page) return;
      views[place]?.measureLayout(views.page, (_x, y) => scroller?.scrollTo({ y: y - space.lg, animated: false }));
    },
  };
}

export type Anchors = ReturnType<typeof createAnchors>;

/** Named places in the page that can be scrolled to. */
export const useAnchors = (): Anchors => useState(createAnchors)[0];
