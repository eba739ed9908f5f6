import type { CalibrationBin } from '@foreword/domain/reckoning';

import { StyleSheet, View } from 'react-native';

import { Chart } from '../../../charts/Chart';
import { formatPercent } from '../../../format/numbers';
import { strings } from '../../../strings';
import { ChartButton } from '../parts/ChartButton';
import { CalibrationPlot, PLOT_INSETS } from './CalibrationPlot';

const words = strings.reckoning.calibration;

const CHART_HEIGHT = 272;

export interface BinsProps {
  bins: CalibrationBin[];
  onSelect: (bin: CalibrationBin) => void;
}

export function CalibrationChart({ bins, onSelect }: BinsProps) {
  return (
    <View>
      <Chart height={CHART_HEIGHT} summary={null}>
        <CalibrationPlot bins={bins} />
      </Chart>
      <View style={styles.buttons}>
        {bins.map((bin) => {
          const { from, to, point, scores } = bin;
          if (!point) return <View key={from} style={styles.bin} />;
          const label = words.spokenPoint(words.bin(from, to), formatPercent(point.observedRate), scores.length);
          return <ChartButton key={from} label={label} onPress={() => onSelect(bin)} style={styles.bin} />;
        })}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  buttons: { position: 'absolute', top: 0, bottom: 0, ...PLOT_INSETS, flexDirection: 'row' },
  bin: { flex: 1 },
});
