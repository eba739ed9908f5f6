import type { LevelSelection } from '../selection';
import type { LadderGrid } from './ladderGeometry';

import Animated, { useAnimatedStyle } from 'react-native-reanimated';

import { radius, size, themedStyles } from '../../../theme';
import { findCellOrigin } from './ladderGeometry';

export function SelectionOutline({ grid, selection }: { grid: LadderGrid; selection: LevelSelection }) {
  const positionStyle = useAnimatedStyle(() => {
    const origin = findCellOrigin(grid, selection.get());
    return { opacity: origin ? 1 : 0, transform: [{ translateX: origin?.x ?? 0 }, { translateY: origin?.y ?? 0 }] };
  });
  const sizeStyle = { width: grid.columnWidth, height: grid.rowHeight - size.hairline };
  return <Animated.View testID="selection-outline" style={[useStyles().outline, sizeStyle, positionStyle]} />;
}

const useStyles = themedStyles((colours) => ({
  outline: {
    position: 'absolute',
    top: 0,
    left: 0,
    borderWidth: size.hairline,
    borderColor: colours.secondary,
    borderRadius: radius.badge,
  },
}));
