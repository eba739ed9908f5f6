import type { Glyph } from '../Icon';

import { StyleSheet, View } from 'react-native';
import Check from 'lucide-react-native/icons/check';

import { size, space } from '../../theme';
import { Icon } from '../Icon';
import { Text } from '../Text';
import { Touchable } from '../Touchable';
import { present } from './present';
import { Sheet } from './Sheet';

interface MenuOption {
  label: string;
  icon?: Glyph;
  isDestructive?: boolean;
}

interface Menu<Option> {
  title: string;
  options: readonly Option[];
  /** Makes the menu a choice of one, with this one ticked. */
  selected?: Option;
}

/** Resolves with the option that the reader taps. */
export const choose = <const Option extends MenuOption>({ title, options, selected }: Menu<Option>) =>
  present<Option>((close) => (
    <Sheet title={title}>
      <View role={selected && 'radiogroup'}>
        {options.map((option, index) => (
          <Touchable
            key={index}
            role={selected ? 'radio' : 'button'}
            aria-checked={selected && option === selected}
            onPress={() => close(option)}
            style={styles.option}
          >
            {option.icon && <Icon glyph={option.icon} tone={option.isDestructive ? 'no' : 'secondary'} />}
            <Text variant="bodyStrong" tone={option.isDestructive ? 'no' : 'text'} fill>
              {option.label}
            </Text>
            {option === selected && <Icon glyph={Check} tone="you" />}
          </Touchable>
        ))}
      </View>
    </Sheet>
  ));

const styles = StyleSheet.create({
  option: { minHeight: size.button, flexDirection: 'row', alignItems: 'center', gap: space.md },
});
