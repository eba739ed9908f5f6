import type { PropsWithChildren } from 'react';
import type { Glyph } from './Icon';
import type { TouchableProps } from './Touchable';

import { ScrollView, View } from 'react-native';
import ChevronDown from 'lucide-react-native/icons/chevron-down';

import { radius, size, space, themedStyles } from '../theme';
import { Icon } from './Icon';
import { Row } from './layout';
import { choose } from './sheets/choose';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface ChipProps extends Omit<TouchableProps, 'children' | 'style'> {
  label: string;
  isSelected?: boolean;
  trailingIcon?: Glyph;
}

export function Chip({ label, isSelected, trailingIcon, ...props }: ChipProps) {
  const styles = useStyles();
  const tone = isSelected ? 'background' : 'secondary';
  return (
    <Touchable style={styles.target} {...props}>
      <View style={[styles.chip, isSelected && styles.selected]}>
        <Text variant="control" tone={tone} numberOfLines={1} style={styles.label}>
          {label}
        </Text>
        {trailingIcon && <Icon glyph={trailingIcon} size="sm" tone={tone} />}
      </View>
    </Touchable>
  );
}

export interface ChoiceProps<Value> {
  /** Names the group for a screen reader. */
  label: string;
  options: readonly { value: Value; label: string }[];
  value: Value;
  onChange: (value: Value) => void;
}

/** One of a few, all in sight. */
export function ChoiceChips<Value>({ label, options, value, onChange }: ChoiceProps<Value>) {
  return (
    <Row role="radiogroup" aria-label={label}>
      {options.map((option) => (
        <Chip
          key={option.label}
          role="radio"
          aria-checked={option.value === value}
          label={option.label}
          isSelected={option.value === value}
          onPress={() => onChange(option.value)}
        />
      ))}
    </Row>
  );
}

/** One of many, chosen in a sheet. The first option is "no filter", and leaves the chip showing its own label. */
export function MenuChip<Value>({ label, options, value, onChange }: ChoiceProps<Value>) {
  const active = options.slice(1).find((option) => option.value === value);
  async function open() {
    const choice = await choose({ title: label, options, selected: active ?? options[0] });
    if (choice) onChange(choice.value);
  }
  return (
    <Chip
      label={active?.label ?? label}
      aria-label={active ? `${label}: ${active.label}` : label}
      isSelected={active !== undefined}
      trailingIcon={ChevronDown}
      onPress={() => void open()}
    />
  );
}

/** A line of chips that scrolls from edge to edge. */
export function ChipRail({ children }: PropsWithChildren) {
  const styles = useStyles();
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.rail}
      contentContainerStyle={styles.railContent}
    >
      {children}
    </ScrollView>
  );
}

const useStyles = themedStyles((colours) => ({
  target: { minHeight: size.touch, maxWidth: '100%', justifyContent: 'center' },
  chip: {
    minHeight: size.chip,
    minWidth: size.touch,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.xs,
    paddingHorizontal: space.md,
    borderWidth: size.hairline,
    borderColor: colours.line,
    borderRadius: radius.control,
  },
  selected: { borderColor: colours.text, backgroundColor: colours.text },
  label: { flexShrink: 1 },
  rail: { flexGrow: 0, flexShrink: 0 },
  railContent: { flexGrow: 1, alignItems: 'center', gap: space.sm, paddingHorizontal: space.lg },
}));
