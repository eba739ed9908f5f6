import type { Ref } from 'react';
import type { TextProps as NativeTextProps, TextInstance } from 'react-native';
import type { Colour, TypeVariant } from '../theme';

import { Text as NativeText, StyleSheet } from 'react-native';
import { mapValues } from 'es-toolkit';

import { themedStyles, typeScale } from '../theme';

export interface TextProps extends NativeTextProps {
  variant?: TypeVariant;
  tone?: Colour;
  align?: 'center' | 'right';
  /** Takes the room that is left in a row, and wraps within it. */
  fill?: boolean;
  /** For titles: Inter's tabular figures, the default, also widen every hyphen. */
  proportional?: boolean;
  ref?: Ref<TextInstance>;
}

export function Text({ variant = 'body', tone = 'text', align, fill, proportional, style, ...props }: TextProps) {
  const tones = useTones();
  return (
    <NativeText
      maxFontSizeMultiplier={2}
      style={[
        !proportional && styles.tabular,
        variants[variant],
        tones[tone],
        align && styles[align],
        fill && styles.fill,
        style,
      ]}
      {...props}
    />
  );
}

/** Part of a `Text` in another colour. */
export function Span({ tone, style, ...props }: NativeTextProps & { tone: Colour }) {
  return <NativeText style={[useTones()[tone], style]} {...props} />;
}

const variants = StyleSheet.create(typeScale);
const useTones = themedStyles((colours) => mapValues(colours, (color) => ({ color })));

const styles = StyleSheet.create({
  tabular: { fontVariant: ['tabular-nums'] },
  center: { textAlign: 'center' },
  right: { textAlign: 'right' },
  fill: { flex: 1 },
});
