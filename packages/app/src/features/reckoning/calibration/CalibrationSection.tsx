import type { CalibrationBin, Confidence } from '@foreword/domain/reckoning';

import { useState } from 'react';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';

import { formatPercent } from '../../../format/numbers';
import { strings } from '../../../strings';
import { TextButton } from '../../../ui/Button';
import { Column } from '../../../ui/layout';
import { Section } from '../parts/Section';
import { listLatestFirst, useOpenSelection } from '../selection';
import { CalibrationChart } from './CalibrationChart';
import { CalibrationTable } from './CalibrationTable';
import { ConfidenceSummary } from './ConfidenceSummary';

const words = strings.reckoning.calibration;

interface CalibrationSectionProps {
  bins: CalibrationBin[];
  confidence: Confidence;
  callsRight: number | null;
}

export function CalibrationSection({ bins, confidence, callsRight }: CalibrationSectionProps) {
  const openSelection = useOpenSelection();
  const [isTableVisible, setTableVisible] = useState(false);

  function openBin({ from, to, scores, yes, point }: CalibrationBin) {
    if (!point) return;
    const explanation = words.explanation({
      meanReading: Math.round(point.meanReading),
      yes,
      count: scores.length,
      rate: formatPercent(point.observedRate),
      low: formatPercent(point.low),
      high: formatPercent(point.high),
    });
    openSelection({ title: words.bin(from, to), explanation, dossiers: listLatestFirst(scores) });
  }

  return (
    <Section title={words.title} about={words.about} aside={words.aside}>
      <Column gap="md">
        <ConfidenceSummary confidence={confidence} callsRight={callsRight} />
        <CalibrationChart bins={bins} onSelect={openBin} />
      </Column>
      <TextButton
        icon={isTableVisible ? ChevronUp : ChevronDown}
        label={isTableVisible ? words.hideTable : words.showTable}
        aria-expanded={isTableVisible}
        onPress={() => setTableVisible(!isTableVisible)}
      />
      {isTableVisible && <CalibrationTable bins={bins} onSelect={openBin} />}
    </Section>
  );
}
