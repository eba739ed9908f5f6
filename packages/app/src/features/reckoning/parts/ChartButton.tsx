import type { ViewProps } from 'react-native';

import { Pressable } from 'react-native';

import { radius, themedStyles } from '../../../theme';

interface ChartButtonProps extends Pick<ViewProps, 'style'> {
  label: string;
  onPress: () => void;
}

/** A transparent button laid over one bar or point, because shapes on a canvas take no touches or focus. */
export function ChartButton({ label, onPress, style }: ChartButtonProps) {
  const styles = useStyles();
  return (
    <Pressable
      role="button"
      aria-label={label}
      onPress={onPress}
      style={({ pressed }) => [style, pressed && styles.pressed]}
    />
  );
}

const useStyles = themedStyles((colours) => ({
  pressed: { borderRadius: radius.control, backgroundColor: colours.text, opacity: 0.1 },
}));
