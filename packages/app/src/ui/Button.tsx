import type { Colour } from '../theme';
import type { Glyph } from './Icon';
import type { TouchableProps } from './Touchable';

import { radius, size, space, themedStyles } from '../theme';
import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

const LABEL_TONES = { primary: 'onPrimary', secondary: 'text', danger: 'no' } as const;

interface LabelledProps extends Omit<TouchableProps, 'children'> {
  label: string;
  icon?: Glyph;
}

export function Button({
  label,
  icon,
  kind = 'primary',
  style,
  ...props
}: LabelledProps & { kind?: keyof typeof LABEL_TONES }) {
  const styles = useStyles();
  return (
    <Touchable style={[styles.button, styles[kind], style]} {...props}>
      {icon && <Icon glyph={icon} tone={LABEL_TONES[kind]} />}
      <Text variant="heading" tone={LABEL_TONES[kind]} align="center" style={styles.label}>
        {label}
      </Text>
    </Touchable>
  );
}

/** A button that is only its words. */
export function TextButton({ label, icon, tone = 'secondary', style, ...props }: LabelledProps & { tone?: Colour }) {
  const styles = useStyles();
  return (
    <Touchable style={[styles.textButton, style]} {...props}>
      {icon && <Icon glyph={icon} tone={tone} />}
      <Text variant="control" tone={tone} style={styles.label}>
        {label}
      </Text>
    </Touchable>
  );
}

/** Its label is spoken, not shown. */
export function IconButton({ label, icon, tone, style, ...props }: LabelledProps & { icon: Glyph; tone?: Colour }) {
  const styles = useStyles();
  return (
    <Touchable aria-label={label} style={[styles.iconButton, style]} {...props}>
      <Icon glyph={icon} size="lg" tone={tone} />
    </Touchable>
  );
}

const useStyles = themedStyles((colours) => ({
  button: {
    minHeight: size.button,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.sm,
    paddingHorizontal: space.lg,
    paddingVertical: space.sm,
    borderRadius: radius.control,
  },
  primary: { backgroundColor: colours.primary },
  secondary: { borderWidth: size.hairline, borderColor: colours.line, backgroundColor: colours.raised },
  danger: { backgroundColor: colours.noTint },
  label: { flexShrink: 1 },
  textButton: {
    minHeight: size.touch,
    minWidth: size.touch,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.xs,
  },
  iconButton: { width: size.touch, height: size.touch, alignItems: 'center', justifyContent: 'center' },
}));
