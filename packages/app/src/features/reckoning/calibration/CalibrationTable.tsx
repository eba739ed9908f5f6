import type { FigureRow } from '../parts/FigureTable';
import type { BinsProps } from './CalibrationChart';

import { formatCount, formatPercent } from '../../../format/numbers';
import { strings } from '../../../strings';
import { Text } from '../../../ui/Text';
import { FigureTable } from '../parts/FigureTable';

const words = strings.reckoning.calibration;

/** The chart's data as text. Its rows are full-size touch targets, which ten bins across a phone are not. */
export function CalibrationTable({ bins, onSelect }: BinsProps) {
  const rows = bins.map((bin): FigureRow => {
    const { from, to, point, scores } = bin;
    return {
      name: words.bin(from, to),
      header: <Text>{words.range(from, to)}</Text>,
      cells: [
        formatCount(scores.length),
        formatPercent(point?.observedRate ?? null),
        point ? words.range(Math.round(point.low * 100), formatPercent(point.high)) : strings.common.noFigure,
      ],
      onPress: point ? () => onSelect(bin) : undefined,
    };
  });
  return <FigureTable columns={words.columns} rows={rows} />;
}
