import type { CSSProperties } from 'react';
import type { Colour } from '../../packages/app/src/theme/tokens';

import { kebabCase } from 'es-toolkit';

import { duration, palettes, radius, space, typeScale } from '../../packages/app/src/theme/tokens';

const variables = <Token>(
  prefix: string,
  tokens: Record<string, Token>,
  toCss: (token: Token, name: string) => string,
) =>
  Object.fromEntries(
    Object.entries(tokens).map(([name, token]) => [`--${prefix}${kebabCase(name)}`, toCss(token, name)]),
  );

/** The app's tokens as CSS variables. Colours follow the page's colour scheme, which the app's theme setting sets. */
export const THEME_VARIABLES: CSSProperties = {
  ...variables('', palettes.dark, (dark, name) => `light-dark(${palettes.light[name as Colour]}, ${dark})`),
  ...variables('space-', space, (points) => `${points}px`),
  ...variables('radius-', radius, (points) => `${points}px`),
  ...variables('duration-', duration, (milliseconds) => `${milliseconds}ms`),
  ...variables('font-', typeScale, (face) => `${face.fontSize}px/${face.lineHeight}px ${face.fontFamily}`),
};
