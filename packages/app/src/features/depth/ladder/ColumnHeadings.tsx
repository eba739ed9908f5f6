import type { SideNames } from '@foreword/domain/market';

import { strings } from '../../../strings';
import { size, space, themedStyles } from '../../../theme';
import { Column, Row } from '../../../ui/layout';
import { Text } from '../../../ui/Text';
import { SIDES } from '../labels';

/** Both labels must fit on one line of half a narrow screen. */
const MAX_FONT_SCALE = 1.4;

export function ColumnHeadings({ sideNames }: { sideNames: SideNames | null }) {
  const styles = useStyles();
  return (
    <Row inset gap="none" style={styles.headings}>
      {SIDES.map((side) => (
        <Column key={side} accessible fill style={styles.heading}>
          <Row spread gap="none" style={side === 'yes' && styles.mirrored}>
            <Text variant="overline" tone={side} maxFontSizeMultiplier={MAX_FONT_SCALE}>
              {strings.depth.bids(strings.common.side[side])}
            </Text>
            <Text variant="caption" tone="muted" maxFontSizeMultiplier={MAX_FONT_SCALE}>
              {strings.depth.size}
            </Text>
          </Row>
          {sideNames && (
            <Text
              variant="caption"
              tone="secondary"
              align={side === 'yes' ? 'right' : undefined}
              numberOfLines={2}
              maxFontSizeMultiplier={MAX_FONT_SCALE}
            >
              {sideNames[side]}
            </Text>
          )}
        </Column>
      ))}
    </Row>
  );
}

const useStyles = themedStyles((colours) => ({
  headings: {
    alignItems: 'flex-start',
    paddingTop: space.md,
    paddingBottom: space.xs,
    borderBottomWidth: size.hairline,
    borderBottomColor: colours.line,
    backgroundColor: colours.background,
  },
  heading: { paddingHorizontal: space.sm },
  mirrored: { flexDirection: 'row-reverse' },
}));
