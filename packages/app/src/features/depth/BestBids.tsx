import type { Ladder } from '@foreword/domain/ladder';
import type { Side } from '@foreword/domain/market';
import type { TextProps } from '../../ui/Text';

import { StyleSheet } from 'react-native';

import { getSpread } from '@foreword/domain/ladder';
import { formatPrice } from '../../format/numbers';
import { strings } from '../../strings';
import { Column, Row } from '../../ui/layout';
import { Text } from '../../ui/Text';
import { formatSpread } from './labels';

export function BestBids({ ladder }: { ladder: Ladder }) {
  const spread = getSpread(ladder);
  return (
    <Row style={styles.figures}>
      <BestBid side="yes" ladder={ladder} />
      <Figure
        label={strings.depth.spread}
        value={formatSpread(spread)}
        tone={spread === null ? 'muted' : 'text'}
        align="center"
      />
      <BestBid side="no" ladder={ladder} />
    </Row>
  );
}

function BestBid({ side, ladder }: { side: Side; ladder: Ladder }) {
  const price = ladder[side][0]?.price ?? null;
  return (
    <Figure
      fill
      label={strings.depth.bestBid(strings.common.side[side])}
      value={formatPrice(price)}
      tone={price === null ? 'muted' : side}
      align={side === 'no' ? 'right' : undefined}
    />
  );
}

interface FigureProps extends Pick<TextProps, 'tone' | 'align' | 'fill'> {
  label: string;
  value: string;
}

function Figure({ label, value, tone, align, fill }: FigureProps) {
  return (
    <Column accessible role="group" aria-label={`${label} ${value}`} fill={fill}>
      <Text variant="caption" tone="muted" align={align}>
        {label}
      </Text>
      <Text variant="figureLarge" tone={tone} align={align}>
        {value}
      </Text>
    </Column>
  );
}

const styles = StyleSheet.create({ figures: { alignItems: 'flex-end' } });
