import type { PressableProps, ViewProps } from 'react-native';

import { Pressable, StyleSheet } from 'react-native';

export type TouchableProps = Omit<PressableProps, 'style'> & Pick<ViewProps, 'style'>;

/** Anything that can be tapped: a button unless told otherwise, dimmed while it is pressed. */
export function Touchable({ style, role = 'button', ...props }: TouchableProps) {
  return (
    <Pressable
      role={role}
      style={({ pressed }) => [style, pressed && styles.pressed, props.disabled && styles.disabled]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  pressed: { opacity: 0.6 },
  disabled: { opacity: 0.4 },
});
