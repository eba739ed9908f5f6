import type { ChoiceProps } from './Chips';

import { View } from 'react-native';

import { radius, size, space, themedStyles } from '../theme';
import { useSurfaces } from './layout';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface SegmentedProps<Value> extends ChoiceProps<Value> {
  options: readonly { value: Value; label: string; accessibilityLabel?: string }[];
}

export function Segmented<Value>({ label, options, value, onChange }: SegmentedProps<Value>) {
  const styles = useStyles();
  return (
    <View role="radiogroup" aria-label={label} style={[useSurfaces().control, styles.group]}>
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={option.label}
            role="radio"
            aria-label={option.accessibilityLabel}
            aria-checked={isSelected}
            onPress={() => onChange(option.value)}
            style={styles.target}
          >
            <View style={[styles.segment, isSelected && styles.selected]}>
              <Text variant="bodyStrong" tone={isSelected ? 'you' : 'secondary'} align="center">
                {option.label}
              </Text>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = themedStyles((colours) => ({
  group: { flexDirection: 'row', flexWrap: 'wrap' },
  target: { flexGrow: 1, minHeight: size.touch, padding: space.xxs },
  segment: { flexGrow: 1, justifyContent: 'center', padding: space.xs, borderRadius: radius.control - space.xxs },
  selected: { backgroundColor: colours.youTint },
}));
