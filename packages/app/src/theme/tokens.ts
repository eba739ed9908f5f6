const dark = {
  background: '#16171a',
  raised: '#1d1e22',
  line: '#2a2b30',
  grid: '#202124',
  text: '#eceef1',
  secondary: '#adb1b8',
  muted: '#8b9098',
  yes: '#0ecb81',
  no: '#f6576c',
  /** Blue is always the market. */
  market: '#0ba7da',
  /** Amber is always the reader. */
  you: '#f2b04b',
  primary: '#f2b04b',
  onPrimary: '#16171a',
  // Tints are solid, so that their own colour keeps a contrast of 4.5 on them wherever they stand.
  yesTint: '#152f27',
  noTint: '#341f25',
  marketTint: '#142a33',
  youTint: '#3a3022',
  scrim: '#000000a6',
};

export type Colours = typeof dark;
export type Colour = keyof Colours;

const light: Colours = {
  background: '#ffffff',
  raised: '#f6f6f7',
  line: '#e4e4e7',
  grid: '#ededef',
  text: '#18181b',
  secondary: '#52525b',
  muted: '#6b6b74',
  yes: '#0a7d55',
  no: '#cc2a46',
  market: '#0877a0',
  you: '#9a5b00',
  primary: '#f2b04b',
  onPrimary: '#16171a',
  yesTint: '#e6f4ee',
  noTint: '#fcebee',
  marketTint: '#e9f5fa',
  youTint: '#f7ecdb',
  scrim: '#18181b73',
};

export const palettes = { dark, light };
export type Scheme = keyof typeof palettes;

export const space = { none: 0, xxs: 2, xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 } as const;
export type Space = keyof typeof space;

export const radius = { badge: 4, control: 8, card: 12, sheet: 16, round: 999 } as const;

export const size = {
  hairline: 1,
  touch: 44,
  button: 48,
  chip: 34,
  /** On a tablet the page stays a column that can be read. */
  column: 640,
} as const;

export const iconSize = { sm: 13, md: 18, lg: 22, xl: 28 } as const;

export const duration = { fade: 120, slide: 200, tint: 1200, toast: 5000 } as const;

/** PostScript names, which are also the files' names: iOS finds a font by one and Android by the other. */
export const fonts = {
  regular: 'Inter-Regular',
  medium: 'Inter-Medium',
  semiBold: 'Inter-SemiBold',
  serif: 'Newsreader-Regular',
  serifMedium: 'Newsreader-Medium',
} as const;

const face = (fontFamily: string, fontSize: number, lineHeight: number) => ({ fontFamily, fontSize, lineHeight });

export const typeScale = {
  display: face(fonts.serifMedium, 34, 40),
  title: face(fonts.serifMedium, 25, 30),
  cardTitle: face(fonts.serifMedium, 18, 22),
  prose: face(fonts.serif, 17, 23),
  heading: face(fonts.semiBold, 15, 20),
  body: face(fonts.regular, 14, 20),
  bodyStrong: face(fonts.medium, 14, 20),
  control: face(fonts.medium, 13, 18),
  detail: face(fonts.regular, 13, 18),
  caption: face(fonts.regular, 12, 16),
  captionStrong: face(fonts.semiBold, 12, 16),
  badge: face(fonts.semiBold, 11, 14),
  tab: face(fonts.medium, 11, 14),
  overline: { ...face(fonts.semiBold, 11, 16), letterSpacing: 0.6, textTransform: 'uppercase' },
  figure: face(fonts.semiBold, 22, 26),
  figureLarge: face(fonts.semiBold, 28, 34),
  figureHuge: face(fonts.semiBold, 38, 44),
} as const;
export type TypeVariant = keyof typeof typeScale;
