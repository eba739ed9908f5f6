import type { ImageStyle, TextStyle, ViewStyle } from 'react-native';
import type { Colours, Scheme } from './tokens';

import { createContext, use } from 'react';
import { StyleSheet } from 'react-native';
import { memoize } from 'es-toolkit';

import { palettes } from './tokens';

export const SchemeContext = createContext<Scheme>('dark');

export const useColours = (): Colours => palettes[use(SchemeContext)];

/** Makes a hook for a style sheet that is built once for each theme. */
export function themedStyles<const Styles extends Record<string, ViewStyle | TextStyle | ImageStyle>>(
  build: (colours: Colours) => Styles,
): () => Styles {
  const sheetFor = memoize((scheme: Scheme) => StyleSheet.create(build(palettes[scheme])) as Styles);
  return function useStyles() {
    return sheetFor(use(SchemeContext));
  };
}
