import type { LucideIcon } from 'lucide-react-native';
import type { Colour } from '../theme';

import { View } from 'react-native';

import { iconSize, useColours } from '../theme';

export type Glyph = LucideIcon;

interface IconProps {
  glyph: Glyph;
  size?: keyof typeof iconSize;
  tone?: Colour;
}

/** Decoration only: the words beside it, or its button's label, carry the meaning. */
export function Icon({ glyph: Shape, size = 'md', tone = 'secondary' }: IconProps) {
  return (
    <View aria-hidden>
      <Shape size={iconSize[size]} color={useColours()[tone]} strokeWidth={1.8} />
    </View>
  );
}
