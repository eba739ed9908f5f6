import type { Confidence } from '@foreword/domain/reckoning';

import { StyleSheet } from 'react-native';

import { strings } from '../../../strings';
import { size } from '../../../theme';
import { Text } from '../../../ui/Text';
import { Touchable } from '../../../ui/Touchable';
import { listDescending, useOpenSelection } from '../selection';
import { describeConfidence } from './wording';

const words = strings.reckoning.confidence;

export function ConfidenceSummary({ confidence, callsRight }: { confidence: Confidence; callsRight: number | null }) {
  const openSelection = useOpenSelection();
  const summary = describeConfidence(confidence, callsRight);
  if (!summary) return null;

  function openCalls() {
    const dossiers = listDescending(confidence.calls, ({ reading }) => Math.abs(reading - 50));
    openSelection({ title: words.title, explanation: words.explanation, dossiers });
  }

  return (
    <Touchable onPress={openCalls} style={styles.summary}>
      <Text variant="prose">{summary}</Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({ summary: { minHeight: size.touch } });
