import type { Ladder } from '@foreword/domain/ladder';
import type { SideNames } from '@foreword/domain/market';
import type { LevelSelection } from './selection';

import { StyleSheet } from 'react-native';
import Pointer from 'lucide-react-native/icons/pointer';
import X from 'lucide-react-native/icons/x';

import { findAdjacentLevel } from '@foreword/domain/ladder';
import { dotted, formatSide } from '../../format/question';
import { strings } from '../../strings';
import { size, space } from '../../theme';
import { Badge } from '../../ui/Badge';
import { IconButton } from '../../ui/Button';
import { Icon } from '../../ui/Icon';
import { Column, Row } from '../../ui/layout';
import { Text } from '../../ui/Text';
import { useSelectedLevel } from './selection';

const words = strings.depth;

/** The readout is pinned, so larger text would cover most of the ladder. */
const MAX_FONT_SCALE = 1.5;

const ACCESSIBILITY_ACTIONS = [{ name: 'increment' }, { name: 'decrement' }];
/** Direction along the Yes-price axis, by accessibility action or keyboard key. */
const DIRECTIONS: Record<string, 1 | -1> = { increment: 1, decrement: -1, ArrowRight: 1, ArrowLeft: -1 };

interface SelectionReadoutProps {
  ladder: Ladder;
  sideNames: SideNames | null;
  selection: LevelSelection;
}

/** The selected level's total and average. For screen readers and keyboards it is a slider that moves the selection. */
export function SelectionReadout({ ladder, sideNames, selection }: SelectionReadoutProps) {
  const level = useSelectedLevel(ladder, selection);
  const text = level && {
    side: level.side,
    heading: words.orBetter(formatSide(level.side, { sideNames }), level.price),
    figures: words.standing(level),
  };

  /** Returns whether `actionName` was handled. */
  function moveSelection(actionName: string): boolean {
    const direction = DIRECTIONS[actionName];
    const nextLevel = direction && findAdjacentLevel(ladder, level, direction);
    if (nextLevel) selection.set(nextLevel.key);
    return direction !== undefined;
  }

  return (
    <Row gap="none">
      <Column
        fill
        accessible
        role="slider"
        tabIndex={0}
        aria-label={words.selection}
        aria-valuemin={0}
        aria-valuemax={100}
        aria-valuenow={level?.yesPrice ?? 0}
        aria-valuetext={text ? dotted(text.heading, text.figures) : words.noSelection}
        accessibilityActions={ACCESSIBILITY_ACTIONS}
        onAccessibilityAction={({ nativeEvent }) => moveSelection(nativeEvent.actionName)}
        onKeyDown={(event) => moveSelection(event.nativeEvent.key) && event.preventDefault()}
        gap="xxs"
        style={styles.slider}
      >
        {text ? (
          <>
            <Badge label={text.heading} tone={text.side} />
            <Text variant="bodyStrong" maxFontSizeMultiplier={MAX_FONT_SCALE}>
              {text.figures}
            </Text>
          </>
        ) : (
          <Row style={styles.hint}>
            <Icon glyph={Pointer} tone="muted" />
            <Text variant="detail" tone="muted" fill maxFontSizeMultiplier={MAX_FONT_SCALE}>
              {words.selectionHint}
            </Text>
          </Row>
        )}
      </Column>
      {level && (
        <IconButton icon={X} label={words.clearSelection} onPress={() => selection.set(null)} style={styles.clear} />
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  slider: { minHeight: size.touch, alignItems: 'flex-start', justifyContent: 'center' },
  hint: { alignSelf: 'stretch' },
  clear: { marginRight: -space.md },
});
